export interface Reminder {
  at: number;
  title: string;
  body: string;
}

/** Notifications that the phone itself schedules. No server takes part. */
export interface ReminderScheduler {
  /** Asks the user if it may, and gives whether notifications are allowed. */
  requestPermission: () => Promise<boolean>;
  replaceAll: (reminders: readonly Reminder[]) => Promise<void>;
}

/** Null where the platform has no such thing. */
export type Reminders = ReminderScheduler | null;
