import { CommandError } from '../../types/commandError.ts';
import type { Queryable } from '../../types/database.ts';
import { installation, type InstallationKind } from '../../types/tables/installation.ts';

const refusals: Record<InstallationKind, string> = {
  demo: 'This is a production database, and the demo would fill it with made-up people and payments. Unset DATABASE_URL, or point it at another database.',
  production:
    "This is a demo's database, with made-up people and payments, and cannot be used in production. Point DATABASE_URL at a new, empty database.",
};

/** Null for a database that nothing has used yet. */
export async function kindOfDatabase(db: Queryable): Promise<InstallationKind | null> {
  const [row] = await db.select({ kind: installation.kind }).from(installation);
  return row?.kind ?? null;
}

/** A database is a demo's or production's for life, as its first use decides. */
export async function claimDatabase(db: Queryable, kind: InstallationKind): Promise<void> {
  await db.insert(installation).values({ kind }).onConflictDoNothing();
  if ((await kindOfDatabase(db)) !== kind) throw new CommandError(refusals[kind]);
}
