import { createQueue } from '@checkride/core/work';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { Reminder, ReminderScheduler } from '#ports/Reminders.ts';

const CHANNEL = 'study-reminders';

/** Android shows its permission prompt only to an app that has a channel. */
async function createChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL, {
    name: 'Study reminders',
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

async function schedule(list: readonly Reminder[]): Promise<void> {
  await Notifications.cancelAllScheduledNotificationsAsync();
  if (list.length > 0) await createChannel();
  for (const { at, ...content } of list) {
    await Notifications.scheduleNotificationAsync({
      content,
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: at,
        channelId: CHANNEL,
      },
    });
  }
}

/** Two replacements at once would interleave, and leave both sets scheduled. */
const inTurn = createQueue();

export const reminders: ReminderScheduler = {
  async requestPermission() {
    await createChannel();
    const { granted } = await Notifications.requestPermissionsAsync({ ios: { allowAlert: true } });
    return granted;
  },
  replaceAll: (list) => inTurn(() => schedule(list)),
};
