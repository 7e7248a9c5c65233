import { sql } from 'drizzle-orm';

/**
 * Names the time since the database last started or its orders were last loaded. Any restore, by whatever tool,
 * begins a new life. So does a plain restart, which cannot be told from a restored disk.
 */
export const databaseLife = sql<string>`database_life()`;
