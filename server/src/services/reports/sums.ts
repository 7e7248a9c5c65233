import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';

// PostgreSQL's driver hands over large integers as text.
export const sumOf = (value: SQLWrapper) => sql`coalesce(sum(${value}), 0)`.mapWith(Number);

export const countWhere = (where: SQL) => sql`count(*) filter (where ${where})`.mapWith(Number);
