import {availableParallelism} from 'node:os';
import {defineConfig} from 'vitest/config';

export default defineConfig({
  test: {
    include: ['src/{core,backend}/**/*.test.ts'],
    globalSetup: ['scripts/beforeServerTests.js'],
    setupFiles: ['src/core/testing/seedProperties.ts'],
    // Each worker holds a database or two, at about half a gigabyte each.
    maxWorkers: Math.min(availableParallelism(), 4),
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
