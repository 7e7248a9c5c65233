import type { Page, PageQuery } from '@lawn/domain/types/fields';
import type { z } from 'zod';
import { badField } from './failures.ts';

const badCursor = () =>
  badField('bad_input', 'cursor', {
    en: 'Use the nextCursor of the page before',
    es: 'Usa el nextCursor de la página anterior',
  });

export const writeCursor = (position: unknown) => Buffer.from(JSON.stringify(position)).toString('base64url');

/** The position that `toPage` wrote, or undefined for the first page. */
export function readCursor<T>(query: PageQuery, positionSchema: z.ZodType<T>): T | undefined {
  if (!query.cursor) return undefined;
  try {
    return positionSchema.parse(JSON.parse(Buffer.from(query.cursor, 'base64url').toString()));
  } catch {
    throw badCursor();
  }
}

/** Takes up to `limit + 1` rows: the extra one only shows that there is more. */
export function toPage<T>(rows: T[], query: PageQuery, positionOf: (row: T) => unknown): Page<T> {
  const items = rows.slice(0, query.limit);
  const last = items.at(-1);
  return { items, nextCursor: rows.length > query.limit && last ? writeCursor(positionOf(last)) : null };
}
