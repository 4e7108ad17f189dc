import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

const ALL = ['domain/test/**/*.test.ts', 'server/test/**/*.test.ts', 'e2e/{sync,hermes}/**/*.test.ts'];
/** These replace parts of modules, so each needs a fresh copy of them. The others load the product once in each worker. */
const PATCHING = ['server/test/writes.test.ts', 'e2e/sync/simulation*.test.ts'];

const project = (test: object) => ({
  resolve: { alias: { '@/': fileURLToPath(new URL('./mobile/', import.meta.url)) } },
  // The zone is far from India, so that code which leans on the machine's fails.
  test: { testTimeout: 120_000, env: { TZ: 'America/Los_Angeles' }, ...test },
});

export default defineConfig({
  test: {
    projects: [
      project({ name: 'shared', include: ALL, exclude: PATCHING, isolate: false }),
      project({ name: 'apart', include: PATCHING }),
    ],
    // The default leaves one core idle, which on two cores is half the machine.
    maxWorkers: '100%',
  },
});
