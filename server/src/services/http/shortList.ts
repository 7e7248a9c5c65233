import { type Page, type PageQuery } from '@lawn/domain/types/fields';
import { z } from 'zod';
import { readCursor, toPage } from './paging.ts';

/** Pages a list that has a small cap, and so is read whole. */
export function pageOfShortList<T>(all: T[], query: PageQuery): Page<T> {
  const start = readCursor(query, z.int().min(0)) ?? 0;
  return toPage(all.slice(start), query, () => start + query.limit);
}
