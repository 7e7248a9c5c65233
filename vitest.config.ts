import { defineConfig } from 'vitest/config';

const server = {
  include: ['server/**/*.test.ts'],
  // These need no database or bring their own, so once is enough.
  exclude: ['server/**/*.once.test.ts'],
};

export default defineConfig({
  test: {
    testTimeout: 60_000,
    hookTimeout: 120_000,
    env: { METADATA_SERVER_DETECTION: 'none' },
    projects: [
      { extends: true, test: { name: 'domain', include: ['domain/**/*.test.ts'] } },
      {
        extends: true,
        test: { name: 'server', include: ['server/**/*.once.test.ts', 'bench/**/*.test.ts'] },
      },
      {
        extends: true,
        test: { name: 'server-pglite', ...server, globalSetup: 'server/test/setUpPglite.ts' },
      },
      {
        extends: true,
        test: { name: 'server-postgres', ...server, globalSetup: 'server/test/setUpPostgres.ts' },
      },
    ],
  },
});
