import { sql } from 'drizzle-orm';

/**
 * An id that changes whenever the database restarts or its orders are reloaded (a new "life"). It detects a restore by
 * any tool. A plain restart changes it too, because that cannot be told from a restored disk.
 */
export const databaseLife = sql<string>`database_life()`;
