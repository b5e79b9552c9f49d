import { defineConfig } from 'vitest/config';

export default defineConfig({
  // Starting a database takes seconds on a busy machine.
  test: { include: ['tests/**/*.test.ts'], testTimeout: 120_000, hookTimeout: 120_000 },
});
