import { CategoryShape } from '#ui/airports/CategoryShape.tsx';
import { lookOf } from '#ui/airports/lookOf.ts';
import { Stack } from '#ui/Stack.tsx';
import { Text } from '#ui/Text.tsx';
import { makeStyles } from '#ui/theme/makeStyles.ts';
import { space } from '#ui/theme/tokens.ts';
import { useTheme } from '#ui/theme/useTheme.ts';
import { formatZulu, HOUR } from '@checkride/core/time';
import {
  FLIGHT_CATEGORIES,
  formatReportTime,
  type TimelineEntry,
  type TimelineSpan,
  type TimeSpan,
} from '@checkride/core/weather';
import type { ReactNode } from 'react';
import { View } from 'react-native';

const LANE_HEIGHT = 26;
const TICK_WIDTH = 40;
const TICK_HOURS = [1, 3, 6, 12, 24];
const MOST_TICKS = 5;
/** How much of the width, in percent, a bar needs to hold its letters. */
const ROOM_FOR_LETTERS = 22;

interface Props {
  valid: TimeSpan;
  entries: TimelineEntry[];
  now: number;
}

/** The forecast's flight category over time, with a lane for each kind of passing change. */
export function Timeline({ valid, entries, now }: Props): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const percent = (time: number): number => (100 * (time - valid.from)) / (valid.to - valid.from);
  const lanes = [...new Set(entries.map(laneOf))];

  const bar = ({ from, to, category }: TimelineSpan, index: number): ReactNode => {
    const width = percent(to) - percent(from);
    const place = { left: `${percent(from)}%`, width: `${width}%` } as const;
    // Where two changes overlap, the worse lies on top.
    const zIndex = FLIGHT_CATEGORIES.length - (category ? FLIGHT_CATEGORIES.indexOf(category) : 2);
    return (
      <View
        key={index}
        style={[styles.bar, place, { zIndex, backgroundColor: colors[lookOf(category).tone] }]}
      >
        <CategoryShape category={category} size={9} />
        {width >= ROOM_FOR_LETTERS && (
          <Text variant="tab" tone="card" maxFontSizeMultiplier={1}>
            {category ?? '?'}
          </Text>
        )}
      </View>
    );
  };

  return (
    <Stack gap="xs">
      <Stack
        gap="xs"
        accessible
        role="img"
        aria-label="Timeline of flight categories. Each period is listed below."
      >
        {lanes.map((lane) => (
          <View key={lane}>
            <Text variant="tab" tone="muted">
              {lane}
            </Text>
            <View style={styles.lane}>
              {joinEqual(
                entries.flatMap((entry) => (laneOf(entry) === lane ? entry.spans : [])),
              ).map(bar)}
              {now >= valid.from && now < valid.to && (
                <View style={[styles.now, { left: `${percent(now)}%` }]} />
              )}
            </View>
          </View>
        ))}
        <View style={styles.axis}>
          {ticksOf(valid).map((time) => (
            <View key={time} style={[styles.tick, { left: `${percent(time)}%` }]}>
              <View style={styles.tickMark} />
              <Text mono variant="tab" tone="muted" maxFontSizeMultiplier={1.3}>
                {formatZulu(time, 'HH')}
              </Text>
            </View>
          ))}
        </View>
      </Stack>
      <Text variant="caption" tone="muted">
        Valid until {formatReportTime(valid.to, now)}.
        {now >= valid.from && now < valid.to && ' The line marks now.'}
      </Text>
    </Stack>
  );
}

function laneOf({ passing, period }: TimelineEntry): string {
  if (!passing) return 'Prevailing';
  return period.probability === null ? 'TEMPO' : `PROB${period.probability}`;
}

function joinEqual(spans: TimelineSpan[]): TimelineSpan[] {
  return spans.reduce<TimelineSpan[]>((joined, span) => {
    const last = joined.at(-1);
    const continues = last?.to === span.from && last.category === span.category;
    return continues ? [...joined.slice(0, -1), { ...last, to: span.to }] : [...joined, span];
  }, []);
}

function ticksOf({ from, to }: TimeSpan): number[] {
  const step = TICK_HOURS.map((hours) => hours * HOUR).find((ms) => ms * MOST_TICKS >= to - from);
  if (!step) return [];
  const first = Math.ceil(from / step) * step;
  return Array.from({ length: Math.floor((to - first) / step) + 1 }, (_, n) => first + n * step);
}

const useStyles = makeStyles((colors) => ({
  lane: {
    height: LANE_HEIGHT,
    marginTop: 3,
    borderRadius: space.xs,
    backgroundColor: colors.background,
  },
  bar: {
    position: 'absolute',
    height: LANE_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 3,
    overflow: 'hidden',
    borderRadius: space.xs,
    borderRightWidth: 1,
    borderColor: colors.card,
  },
  now: {
    position: 'absolute',
    zIndex: FLIGHT_CATEGORIES.length + 1,
    top: -3,
    bottom: -3,
    width: 4,
    marginLeft: -2,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.card,
    backgroundColor: colors.text,
  },
  axis: { height: space.xl },
  tick: {
    position: 'absolute',
    width: TICK_WIDTH,
    marginLeft: -TICK_WIDTH / 2,
    alignItems: 'center',
  },
  tickMark: { width: 1, height: space.xs, backgroundColor: colors.outline },
}));
