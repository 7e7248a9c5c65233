import { join } from 'node:path';
import { DatabaseSync } from 'node:sqlite';
import { CommandError } from '../../types/commandError.ts';

const SQLITE_BUSY = 5;

/**
 * Keeps other processes out of the folder until the returned function is called. SQLite is Node's only
 * way to the operating system's file locks, which end with their process and so are never stale.
 */
export function lockFolder(folder: string): () => void {
  const lock = new DatabaseSync(join(folder, 'lock'));
  try {
    lock.exec('pragma journal_mode = off; begin exclusive');
  } catch (error) {
    lock.close();
    if ((error as { errcode?: number }).errcode !== SQLITE_BUSY) throw error;
    throw new CommandError(
      `Another lawn process is already using ${folder}. Stop it first, or set DATA_DIR to another folder.`,
    );
  }
  return () => lock.close();
}
