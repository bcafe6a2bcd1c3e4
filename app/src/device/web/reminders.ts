import type { Reminders } from '#ports/Reminders.ts';

export const reminders: Reminders = {};
