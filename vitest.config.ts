import { defineConfig } from 'vitest/config';

/** A server test runs on both databases, unless its name says that it needs none or needs PostgreSQL. */
const [all, once, postgresOnly] = ['', '.once', '.postgres'].map((mark) => `server/**/*${mark}.test.ts`);

const projects = [
  { name: 'domain', include: ['domain/**/*.test.ts'], isolate: true },
  { name: 'app', include: ['app/checks/*.test.ts'], isolate: true },
  { name: 'server', include: [once, '{bench,scripts}/**/*.test.ts'] },
  {
    name: 'server-pglite',
    include: [all, 'e2e/firestore/*.test.ts'],
    exclude: [once, postgresOnly],
    globalSetup: 'server/test/setUpPglite.ts',
  },
  { name: 'server-postgres', include: [all], exclude: [once], globalSetup: 'server/test/setUpPostgres.ts' },
];

export default defineConfig({
  test: {
    // Loading the server afresh for each file would take longer than most files' tests.
    isolate: false,
    testTimeout: 60_000,
    hookTimeout: 120_000,
    env: { METADATA_SERVER_DETECTION: 'none' },
    projects: projects.map((test) => ({ extends: true, test })),
  },
});
