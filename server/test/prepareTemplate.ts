import { openJobQueue } from '../src/providers/jobs/openJobQueue.ts';
import { createLog } from '../src/providers/log/createLog.ts';
import type { Database } from '../src/types/database.ts';

/** Gives a new database our tables and the job queue's, so that its copies start with them. */
export async function prepareTemplate(database: Database) {
  await database.migrate();
  await (await openJobQueue(database, createLog('error'))).stop();
}
