import { dayAt } from '@lawn/domain/services/days';
import type { Queryable } from '../../types/database.ts';
import { readCompany } from '../company/readCompany.ts';

/** The office's own today. Whether a job may still be moved goes by the day at its yard instead. */
export async function companyDay(db: Queryable, now: Date) {
  const company = await readCompany(db);
  return { ...company, today: dayAt(now, company.timeZone) };
}
