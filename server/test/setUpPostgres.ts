import type { TestProject } from 'vitest/node';
import { openPostgres } from '../src/providers/database/openPostgres.ts';
import { createLog } from '../src/providers/log/createLog.ts';
import { createTestDatabase } from './createTestDatabase.ts';
import { prepareTemplate } from './prepareTemplate.ts';
import { startPostgres } from './startPostgres.ts';

export default async function setUpPostgres(project: TestProject) {
  await using made = new AsyncDisposableStack();
  const url =
    process.env.TEST_DATABASE_URL ||
    made.adopt(await startPostgres({ fsync: 'off', max_connections: 200 }), (it) => it.stop()).url;
  const template = made.adopt(await createTestDatabase(url), (it) => it.drop());
  const database = await openPostgres({ url: template.url, poolSize: 2, log: createLog('error') });
  await prepareTemplate(database).finally(database.close);

  project.provide('postgresUrl', url);
  project.provide('template', template.name);
  const kept = made.move();
  return () => kept.disposeAsync();
}
