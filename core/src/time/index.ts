export { addDays, dayOf, daysBetween, instantOf, timeOfDay } from './calendar.ts';
export { DAY, HOUR, MINUTE, SECOND } from './durations.ts';
export { formatDate, formatElapsed, formatZulu } from './formats.ts';
