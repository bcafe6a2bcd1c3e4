import type { Airport } from '@checkride/core/airports';
import { withoutOverlaps, type MapFrame, type Size } from '@checkride/core/plot';
import type { ReactNode } from 'react';
import { Circle, G, Path } from 'react-native-svg';
import { space } from '#ui/theme/tokens.ts';
import { useTheme } from '#ui/theme/useTheme.ts';
import { useNumberFormat } from '../useNumberFormat.ts';
import { PlotCanvas } from './PlotCanvas.tsx';
import { PlotLabel } from './PlotLabel.tsx';

/** Room around the line for airport codes, the scale bar and the north arrow. */
export const MAP_MARGIN = 44;
const LABEL = { width: 44, height: 30 };

/** Labels near the bottom hang below their airport, away from the line, if they have room there. */
function labelBaseline(y: number, height: number): number {
  const hangs = y > 0.7 * height && height - y > space.xxl;
  return hangs ? y + 20 : y - space.md;
}

interface Props {
  label: string;
  size: Size;
  frame: MapFrame;
  /** Most important first: where two labels would collide, the later airport is left out. */
  airports: readonly Airport[];
  children: ReactNode;
}

/** A north-up map with a scale bar and airports, around the lines drawn by its children. */
export function MapPlot({ label, size, frame, airports, children }: Props): ReactNode {
  const { colors } = useTheme();
  const format = useNumberFormat();
  const { width, height } = size;
  const inView = airports
    .map((airport) => ({ code: airport.code, ...frame.project(airport) }))
    .filter(({ x, y }) => Math.min(x, y, width - x, height - y) >= LABEL.width / 2);

  return (
    <PlotCanvas label={label} {...size}>
      {children}
      {withoutOverlaps(inView, LABEL).map(({ code, x, y }) => (
        <G key={code}>
          <Circle cx={x} cy={y} r={4} fill={colors.card} stroke={colors.text} strokeWidth={1.5} />
          <PlotLabel x={x} y={labelBaseline(y, height)} text={code} tone="text" />
        </G>
      ))}
      <Path d={`M${width - space.lg} ${space.md}l5 14l-5 -4l-5 4z`} fill={colors.muted} />
      <PlotLabel x={width - space.lg} y={MAP_MARGIN} text="N" />
      {frame.scaleBar && (
        <>
          <Path
            d={`M${space.md} ${height - space.md - 6}v6h${frame.scaleBar.length}v-6`}
            fill="none"
            stroke={colors.muted}
            strokeWidth={1.5}
          />
          <PlotLabel
            x={space.md + frame.scaleBar.length + space.sm}
            y={height - space.md}
            text={`${format.plain(frame.scaleBar.nm)} NM`}
            anchor="start"
          />
        </>
      )}
    </PlotCanvas>
  );
}
