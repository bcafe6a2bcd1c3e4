import { defineConfig } from 'vitest/config';

// Screens are *.test.tsx and run under jest-expo instead: see app/jest.config.js.
export default defineConfig({
  test: {
    include: ['{core,content,app,server,dev,bench,scripts}/**/*.test.ts'],
    setupFiles: ['./vitest.setup.ts'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
