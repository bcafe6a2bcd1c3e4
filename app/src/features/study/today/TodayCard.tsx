import { describeCountdown, EXTRA_MINUTES, timeLeft, type TimeLeft } from '@checkride/core/goal';
import { dayOf, MINUTE } from '@checkride/core/time';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChartBar from 'lucide-react-native/icons/chart-bar';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useNow } from '#ports/useNow.ts';
import { watchStudyDay } from '#store/reviews/studyDay.ts';
import { useLiveQuery } from '#store/useLiveQuery.ts';
import { Button } from '#ui/Button.tsx';
import { Card } from '#ui/Card.tsx';
import { Row } from '#ui/Stack.tsx';
import { Text } from '#ui/Text.tsx';
import { space, typeScale } from '#ui/theme/tokens.ts';
import { useFontScale } from '#ui/theme/useFontScale.ts';
import { useAppNavigation } from '#ui/useAppNavigation.ts';

import { describeToday } from './describeToday.ts';
import { useMinutesNeeded } from './useMinutesNeeded.ts';
import { useRenewedReminders } from './useRenewedReminders.ts';

const MAX_SCALE = 1.3;

/** The top of the Study menu. It works at once, and keeps its size while its text arrives. */
export function TodayCard(): ReactNode {
  const navigation = useAppNavigation();
  const now = useNow(MINUTE);
  const day = dayOf(now);
  const today = useLiveQuery(watchStudyDay, day);
  const goal = today.data?.goal;
  const time = today.data && timeLeft(today.data.goal, today.data.secondsStudied, now);
  const done = time?.secondsToday === 0;
  const minutesNeeded = useMinutesNeeded(goal, time?.days ?? null);
  useRenewedReminders(goal, now, done);

  const note = goal && time && describeToday(goal, time, minutesNeeded);
  // From the eve of the checkride, the papers matter more than the plan.
  const isExamNear = time?.days === 0 || time?.days === 1;
  const scale = Math.min(MAX_SCALE, useFontScale());
  const noteLines = scale > 1 ? 3 : 2;

  return (
    <Card testID="today-card" style={styles.card}>
      <Row spread>
        <Text role="heading" aria-level={2} variant="question" maxFontSizeMultiplier={1}>
          Today
        </Text>
        <Text
          variant="caption"
          strong
          tone="action"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_SCALE}
        >
          {time?.days == null ? '' : describeCountdown(time.days)}
        </Text>
      </Row>
      <Text
        variant="small"
        tone={note?.tone ?? 'danger'}
        maxFontSizeMultiplier={MAX_SCALE}
        style={{ minHeight: noteLines * typeScale.small.lineHeight * scale }}
      >
        {today.status === 'error' ? 'Your plan could not be read.' : note?.text}
      </Text>
      <Button
        label={startLabel(time)}
        aria-label={done ? undefined : `${startLabel(time)} today’s study`}
        icon={Play}
        variant={done ? 'outlined' : 'filled'}
        onPress={() => navigation.navigate('Today')}
      />
      <Row gap="none" wrap style={styles.links}>
        <Button
          label="Readiness"
          icon={ChartBar}
          variant="plain"
          grow
          onPress={() => navigation.navigate('Readiness')}
        />
        {isExamNear ? (
          <Button
            label="Exam Day"
            icon={ClipboardCheck}
            variant="plain"
            grow
            onPress={() => navigation.navigate('ExamDay')}
          />
        ) : (
          <Button
            label="Plan"
            icon={CalendarDays}
            variant="plain"
            grow
            onPress={() => navigation.navigate('StudyPlan')}
          />
        )}
      </Row>
    </Card>
  );
}

function startLabel(time: TimeLeft | undefined): string {
  if (!time || time.secondsToday === time.secondsPerDay) return 'Start';
  return time.secondsToday > 0 ? 'Continue' : `${EXTRA_MINUTES} min more`;
}

const styles = StyleSheet.create({
  card: { gap: space.sm, paddingTop: space.md, paddingBottom: space.xs },
  links: { marginTop: -space.xs, marginHorizontal: -space.sm },
});
