import type { Reminders } from '#ports/Reminders.ts';

/** A closed page can be woken only through a push service, and the app talks to none. */
export const reminders: Reminders = null;
