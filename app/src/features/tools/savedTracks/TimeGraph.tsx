import { axisFor } from '@checkride/core/plot';
import { formatZulu } from '@checkride/core/time';
import { splitAtGaps, type TrackPoint } from '@checkride/core/track';
import type { ReactNode } from 'react';
import { G, Line } from 'react-native-svg';
import { Section } from '#ui/Section.tsx';
import { Text } from '#ui/Text.tsx';
import { space } from '#ui/theme/tokens.ts';
import { useTheme } from '#ui/theme/useTheme.ts';
import { PlotCanvas, usePlotWidth } from '../plot/PlotCanvas.tsx';
import { PlotLabel } from '../plot/PlotLabel.tsx';
import { PlotLine } from '../plot/PlotLine.tsx';
import { useNumberFormat } from '../useNumberFormat.ts';

const HEIGHT = 160;
const [LEFT, TOP, BOTTOM] = [52, space.lg, HEIGHT - space.xxl];

interface Props {
  title: string;
  unit: string;
  field: 'altFt' | 'gsKt';
  points: readonly TrackPoint[];
}

export function TimeGraph({ title, unit, field, points }: Props): ReactNode {
  const { colors } = useTheme();
  const format = useNumberFormat();
  const width = usePlotWidth();
  const samples = points.flatMap(({ t, [field]: value }) => (value === null ? [] : { t, value }));
  const [first, last] = [points[0], points.at(-1)];
  if (!first || !last || samples.length === 0) {
    return (
      <Section title={title}>
        <Text tone="muted">The device did not report it on this flight.</Text>
      </Section>
    );
  }

  const highest = samples.reduce((most, { value }) => Math.max(most, value), -Infinity);
  const peak = `Highest: ${format.plain(highest, 0)} ${unit}`;
  const axis = axisFor(samples.map(({ value }) => value));
  const right = width - space.lg;
  const x = (t: number) => LEFT + ((right - LEFT) * (t - first.t)) / Math.max(1, last.t - first.t);
  const y = (value: number) =>
    BOTTOM - ((BOTTOM - TOP) * (value - axis.min)) / (axis.max - axis.min);
  const runs = splitAtGaps(samples).map((run) =>
    run.map(({ t, value }) => ({ x: x(t), y: y(value) })),
  );

  return (
    <Section title={title}>
      <PlotCanvas label={`${title} over time`} width={width} height={HEIGHT}>
        {axis.ticks.map((tick) => (
          <G key={tick}>
            <Line x1={LEFT} x2={right} y1={y(tick)} y2={y(tick)} stroke={colors.hairline} />
            <PlotLabel
              x={LEFT - space.sm}
              y={y(tick) + space.xs}
              text={format.plain(tick)}
              anchor="end"
            />
          </G>
        ))}
        <PlotLine runs={runs} />
        <PlotLabel x={LEFT} y={HEIGHT - space.md} text={formatZulu(first.t)} anchor="start" />
        <PlotLabel x={right} y={HEIGHT - space.md} text={formatZulu(last.t)} anchor="end" />
      </PlotCanvas>
      <Text variant="caption" tone="muted">
        {peak}
      </Text>
    </Section>
  );
}
