import type { Tally } from '@checkride/core/study';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '#ui/Icon.tsx';
import { Row } from '#ui/Stack.tsx';
import { Text } from '#ui/Text.tsx';
import { makeStyles } from '#ui/theme/makeStyles.ts';
import { radius } from '#ui/theme/tokens.ts';

import { MARKS } from './marks.ts';

/** A tally whose total may be unknown, because its cards are not loaded. */
export type Progress = Omit<Tally, 'total'> & Partial<Tally>;

/** What a screen reader says in place of a `TallyBar`. */
export function describeProgress({ known, review }: Progress): string {
  return `${known} known, ${review} to review`;
}

export function TallyBar({ progress }: { progress: Progress }): ReactNode {
  const styles = useStyles();
  const { known, review, total } = progress;
  return (
    <Row role="img" aria-label={describeProgress(progress)} wrap>
      {(['known', 'review'] as const).map((mark) => {
        const tone = progress[mark] > 0 ? MARKS[mark].tone : 'muted';
        return (
          <Row key={mark} style={styles.count}>
            <Icon icon={MARKS[mark].icon} tone={tone} size={13} />
            <Text variant="caption" tone={tone}>
              {progress[mark]}
            </Text>
          </Row>
        );
      })}
      {total ? (
        <View style={styles.track}>
          <View style={[styles.known, { width: `${(100 * known) / total}%` }]} />
          <View style={[styles.review, { width: `${(100 * review) / total}%` }]} />
        </View>
      ) : null}
    </Row>
  );
}

const useStyles = makeStyles((colors) => ({
  count: { gap: 3 },
  track: {
    flex: 1,
    flexDirection: 'row',
    height: 4,
    overflow: 'hidden',
    borderRadius: radius.pill,
    backgroundColor: colors.hairline,
  },
  known: { backgroundColor: colors[MARKS.known.tone] },
  review: { backgroundColor: colors[MARKS.review.tone] },
}));
