import { MAX_MINUTES, type StudyGoal, type TimeLeft } from '@checkride/core/goal';

import type { Tone } from '#ui/theme/themes.ts';

/** The note on the Today card. Each fits two lines on the narrowest phone. */
export function describeToday(
  goal: StudyGoal,
  { days, secondsPerDay, secondsToday }: TimeLeft,
  minutesNeeded: number | null,
): { text: string; tone: Tone } {
  const minutes = Math.ceil(secondsToday / 60);
  const muted = (text: string) => ({ text, tone: 'muted' as const });

  if (days === 0) {
    return muted(
      secondsToday > 0
        ? 'Warm up on your weakest cards, then go fly.'
        : 'You are warmed up. Have a good flight.',
    );
  }
  if (days === null && goal.examDate !== null) {
    return muted('Your date has passed. Keep sharp, or set a new one in Plan.');
  }
  if (minutesNeeded !== null) {
    const text =
      minutesNeeded > MAX_MINUTES
        ? `To see everything in time would take ${Math.round(minutesNeeded / 60)} hours a day.`
        : `To see everything in time, you need ${minutesNeeded} minutes a day.`;
    return { text, tone: 'caution' };
  }
  if (secondsToday === 0) {
    return {
      text: 'Done for today. Tomorrow’s cards will follow from your answers.',
      tone: 'success',
    };
  }
  if (secondsToday < secondsPerDay) {
    return muted(
      `${minutes} of ${secondsPerDay / 60} minutes to go. Decks, quizzes and drills count too.`,
    );
  }
  return muted(
    days === null
      ? `${minutes} minutes of cards and drills. Set your checkride date in Plan.`
      : `${minutes} minutes of the cards and drills that will help most on the day.`,
  );
}
