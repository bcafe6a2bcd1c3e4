import { fonts } from '#ui/theme/tokens.ts';
import { useTheme } from '#ui/theme/useTheme.ts';
import type { RunwayEnd } from '@checkride/core/airports';
import { normalizeDegrees } from '@checkride/core/geo';
import { describeWind, type Metar } from '@checkride/core/weather';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Line, Path, Text } from 'react-native-svg';

const HALF = 140;
const RADIUS = { strip: 64, label: 79, ring: 116, north: 129 };
/** Runways closer in heading than this are drawn as one. */
const PARALLEL_DEGREES = 12;
/** Points from the rim toward the middle, for a wind from the north. */
const ARROW = 'M0 -95l11 -18h-7v-24h-8v24h-7z';

interface Props {
  ends: RunwayEnd[];
  favored: RunwayEnd | undefined;
  metar: Metar | undefined;
}

/** The runways' directions and the wind, with true north up. It is not a map of the field. */
export function RunwayDiagram({ ends, favored, metar }: Props): ReactNode {
  const { colors } = useTheme();
  const directions = ends.filter((end) => ends.find((other) => isParallel(end, other)) === end);
  const wind = metar && (metar.windKt || metar.gustKt) ? metar : undefined;
  const lettering = { fontFamily: fonts.mono, fontSize: 14, textAnchor: 'middle' } as const;
  return (
    <View
      accessible
      role="img"
      aria-label={`Runway diagram. Wind ${(metar && describeWind(metar)) ?? 'unknown'}.`}
      style={styles.frame}
    >
      <Svg
        aria-hidden
        width="100%"
        height="100%"
        viewBox={`${-HALF} ${-HALF} ${2 * HALF} ${2 * HALF}`}
      >
        <Circle r={RADIUS.ring} fill={colors.background} stroke={colors.hairline} />
        <Path d={COMPASS_TICKS} stroke={colors.outline} />
        <Text {...lettering} y={5 - RADIUS.north} fill={colors.muted}>
          N
        </Text>
        {directions.map((end) => {
          const [x, y] = pointAt(end.trueHeading + 180, RADIUS.strip);
          return (
            <Line
              key={end.trueHeading}
              x1={x}
              y1={y}
              x2={-x}
              y2={-y}
              stroke={colors.muted}
              strokeWidth={14}
            />
          );
        })}
        {directions.map((end) => {
          // A runway's number is painted where the landing starts, behind its heading.
          const [x, y] = pointAt(end.trueHeading + 180, RADIUS.label);
          const isFavored = favored !== undefined && isParallel(end, favored);
          return (
            <G key={end.trueHeading}>
              <Path
                d={radial(end.trueHeading + 180, 4, RADIUS.strip - 4)}
                stroke={colors.card}
                strokeDasharray="8 8"
              />
              {isFavored && <Circle cx={x} cy={y} r={13} fill={colors.action} />}
              <Text {...lettering} x={x} y={y + 5} fill={isFavored ? colors.card : colors.text}>
                {/^\d\d/.exec(end.ident)?.[0] ?? end.ident}
              </Text>
            </G>
          );
        })}
        {wind?.windDir === null && (
          <Circle
            r={RADIUS.ring}
            fill="none"
            stroke={colors.action}
            strokeWidth={4}
            strokeDasharray="6 6"
          />
        )}
        {wind?.windRange && (
          <Path d={arc(...wind.windRange)} fill="none" stroke={colors.action} strokeWidth={4} />
        )}
        {typeof wind?.windDir === 'number' && (
          <Path
            d={ARROW}
            transform={`rotate(${wind.windDir})`}
            fill={colors.action}
            stroke={colors.card}
          />
        )}
      </Svg>
    </View>
  );
}

function isParallel(a: RunwayEnd, b: RunwayEnd): boolean {
  return normalizeDegrees(a.trueHeading - b.trueHeading + PARALLEL_DEGREES) < 2 * PARALLEL_DEGREES;
}

function pointAt(degrees: number, radius: number): [x: number, y: number] {
  const radians = (degrees * Math.PI) / 180;
  return [radius * Math.sin(radians), -radius * Math.cos(radians)];
}

function radial(degrees: number, from: number, to: number): string {
  return `M${pointAt(degrees, from).join()}L${pointAt(degrees, to).join()}`;
}

function arc(from: number, to: number): string {
  const { ring } = RADIUS;
  const long = normalizeDegrees(to - from) > 180 ? 1 : 0;
  return `M${pointAt(from, ring).join()}A${ring} ${ring} 0 ${long} 1 ${pointAt(to, ring).join()}`;
}

const COMPASS_TICKS = Array.from({ length: 36 }, (_, ten) =>
  radial(ten * 10, RADIUS.ring - (ten % 3 === 0 ? 9 : 4), RADIUS.ring),
).join('');

const styles = StyleSheet.create({
  frame: { width: '100%', maxWidth: 2 * HALF, aspectRatio: 1, alignSelf: 'center' },
});
