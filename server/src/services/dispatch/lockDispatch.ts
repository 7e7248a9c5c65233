import type { Tx } from '../../types/database.ts';

/** Lets one transaction at a time hand out work, so that two cannot fill the same gap. Take it before any order. */
export async function lockDispatch(tx: Tx) {
  await tx.executeSql("select pg_advisory_xact_lock(hashtext('dispatch'))");
}
