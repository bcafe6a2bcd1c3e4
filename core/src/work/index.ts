export { createQueue, type Enqueue } from './createQueue.ts';
export { InputError } from './InputError.ts';
export { finish, finishPaced, stage, type Pace, type Work } from './steps.ts';
