import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: { alias: { '@/': fileURLToPath(new URL('./mobile/', import.meta.url)) } },
  test: {
    include: ['domain/test/**/*.test.ts', 'server/test/**/*.test.ts', 'e2e/{sync,hermes}/**/*.test.ts'],
    testTimeout: 120_000,
    // The default leaves one core idle, which on two cores is half the machine.
    maxWorkers: '100%',
    // Far from India, so that code which leans on the machine's zone fails.
    env: { TZ: 'America/Los_Angeles' },
  },
});
