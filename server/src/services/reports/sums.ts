import { sql, type Column, type SQL } from 'drizzle-orm';

// PostgreSQL's driver hands over large integers as text.
export const sumOf = (value: Column | SQL, where: SQL = sql`true`) =>
  sql`coalesce(sum(${value}) filter (where ${where}), 0)`.mapWith(Number);

export const countWhere = (where: SQL) => sql`count(*) filter (where ${where})`.mapWith(Number);
