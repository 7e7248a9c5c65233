import { openDatabase } from './openDatabase.ts';
import { restoreBackup } from './providers/database/backup/restoreBackup.ts';
import { writeBackup } from './providers/database/backup/writeBackup.ts';
import { openJobQueue } from './providers/jobs/openJobQueue.ts';
import { createLog } from './providers/log/createLog.ts';
import { readStorage } from './readStorage.ts';

const log = createLog('warn');

/** Says each table as it begins, and how far a long one has got once a second. */
function showProgress() {
  let [total, lastTable, shownAt] = [0, '', 0];
  const summary = () => `${total.toLocaleString('en')} row${total === 1 ? '' : 's'}`;
  function progress(table: string, rows: number) {
    total += rows;
    if (table === lastTable && performance.now() - shownAt < 1000) return;
    console.error(`${table.padEnd(28)}${summary()} in all so far`);
    [lastTable, shownAt] = [table, performance.now()];
  }
  return { progress, summary };
}

export async function runBackup(file: string): Promise<void> {
  // A backup taken ahead of an upgrade must not be what upgrades the database.
  await using database = await openDatabase(readStorage(), log, { migrate: false });
  const { progress, summary } = showProgress();
  await writeBackup(database.db, file, progress);
  console.log(`Backed up ${summary()} to ${file}`);
}

export async function runRestore(file: string): Promise<void> {
  await using database = await openDatabase(readStorage(), log);
  const jobs = await openJobQueue(database, log);
  const { progress, summary } = showProgress();
  await restoreBackup({ db: database.db, jobs }, file, progress).finally(jobs.stop);
  console.log(`Restored ${summary()} from ${file}`);
  console.error('Once a server is running, `lawn reconcile` lists the payments made since the backup.');
}
