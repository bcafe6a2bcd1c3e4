import { configureGlobal } from 'fast-check';

// One seed for every property test, so that a failure repeats. Set SEED to explore further.
configureGlobal({ seed: Number(process.env.SEED ?? 162) });
