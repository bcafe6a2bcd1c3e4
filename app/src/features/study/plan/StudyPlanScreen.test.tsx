import { beforeEach, expect, jest, test } from '@jest/globals';
import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { aircraftCards } from '#catalog/aircraftDecks.ts';
import { reminders } from '#device/native/reminders.ts';
import { recordAttempt } from '#store/attempts/recordAttempt.ts';
import { recordReviews } from '#store/reviews/recordReviews.ts';
import { loadStudyPlan, saveStudyPlan } from '#store/reviews/studyPlan.ts';
import { press } from '#testing/gestures.ts';
import { renderApp } from '#testing/renderApp.tsx';

const mockScheduled = [];
jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationChannelAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  cancelAllScheduledNotificationsAsync: async () => mockScheduled.splice(0),
  scheduleNotificationAsync: async (request) => mockScheduled.push(request),
}));
jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');

const ports = { reminders, clock: { now: () => new Date(2027, 0, 7, 12).getTime() } };
const PLAN = {
  certificate: 'sport',
  examDate: '2027-01-09',
  minutesPerDay: 5,
  reminderTime: '20:30',
};
const titles = () => mockScheduled.map(({ content }) => content.title);

async function pick(label, mode, date) {
  await press(label);
  await fireEvent(screen.getByTestId(`${mode}-picker`), 'valueChange', {}, date);
}

beforeEach(() => void mockScheduled.splice(0));

test('a saved plan schedules a reminder for each day before the checkride', async () => {
  Notifications.requestPermissionsAsync.mockResolvedValue({ granted: true });
  const { store } = await renderApp('/study/plan', { ports });
  await press('Sport', 'radio');
  await pick('Checkride date', 'date', new Date(2027, 0, 9));
  await userEvent.type(screen.getByLabelText('Minutes a day'), '5');
  await screen.findByText('Not enough time');
  await press(/Daily reminder/, 'checkbox');
  await pick('Reminder time', 'time', new Date(2020, 0, 15, 20, 30));
  await press('Save');

  expect(await screen.findByText('Checkride in 2 days')).toBeOnTheScreen();
  expect(await loadStudyPlan(store)).toEqual(PLAN);
  expect(mockScheduled).toMatchObject([
    {
      content: { title: 'Checkride in 2 days' },
      trigger: { type: 'date', date: +new Date(2027, 0, 7, 20, 30) },
    },
    {
      content: { title: 'Checkride tomorrow' },
      trigger: { type: 'date', date: +new Date(2027, 0, 8, 20, 30) },
    },
  ]);
  expect(Notifications.setNotificationChannelAsync.mock.calls.length > 0).toBe(
    Platform.OS === 'android',
  );
});

test('a refused permission leaves the reminder off, and leads to Settings', async () => {
  Notifications.requestPermissionsAsync.mockResolvedValue({ granted: false });
  const app = await renderApp('/study/plan', { ports });
  await press(/Daily reminder/, 'checkbox');
  await press('Open settings');

  expect(screen.getByRole('checkbox', { name: /Daily reminder/ })).not.toBeChecked();
  expect(app.ports.system.openSettings).toHaveBeenCalled();
});

test('finishing the day’s run drops its reminder, and shows in Readiness', async () => {
  await renderApp('/study', {
    ports,
    async seed(store) {
      await saveStudyPlan(store, reminders, PLAN);
      await recordReviews(store, Array(14).fill({ itemId: 'gone', kind: 'recall', correct: true }));
    },
  });
  await press(/^Continue/);
  await userEvent.press(await screen.findByTestId('flashcard'));
  await press('Known');
  await press('See readiness');

  expect(await screen.findByText('Expected recall on Jan 9, 2027')).toBeOnTheScreen();
  expect(screen.getByText('Weakest cards')).toBeOnTheScreen();
  await waitFor(() => expect(titles()).toEqual(['Checkride tomorrow']));
});

test('Readiness lists past quizzes, which open their results', async () => {
  const quiz = { kind: 'quiz', subject: '', categoryIds: ['limitations'], total: 5, startedAt: 0 };
  const { id, question } = aircraftCards[0];
  await renderApp('/study/readiness', {
    seed: (store) => recordAttempt(store, { ...quiz, correct: 4, missedIds: [id] }),
  });
  await press(/4 of 5 right.*80%/);

  expect(await screen.findByText(question)).toBeOnTheScreen();
});

test('two replacements at once leave only the second', async () => {
  const list = (title) => [1, 2].map((at) => ({ at, title, body: '' }));
  await Promise.all([reminders.replaceAll(list('old')), reminders.replaceAll(list('new'))]);
  expect(titles()).toEqual(['new', 'new']);
});
