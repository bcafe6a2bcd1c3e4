export { excerpt } from './excerpt.ts';
export { formatSentAt } from './formatSentAt.ts';
export { mergeBoard, mergeResults, mergeThread, type Conversation } from './mergeLive.ts';
export { isPostOf } from './isPostOf.ts';
