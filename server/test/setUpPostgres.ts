import type { TestProject } from 'vitest/node';
import { startPostgres } from './startPostgres.ts';

export default async function setUpPostgres(project: TestProject) {
  const given = process.env.TEST_DATABASE_URL;
  const started = given ? undefined : await startPostgres({ fsync: 'off', max_connections: 200 });
  project.provide('postgresUrl', given ?? started!.url);
  return started?.stop;
}
