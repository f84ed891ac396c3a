import {defineConfig} from 'vitest/config';

export default defineConfig({
  test: {
    include: ['src/{core,backend}/**/*.test.ts'],
    globalSetup: ['scripts/beforeServerTests.js'],
    setupFiles: ['src/core/testing/seedProperties.ts'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
