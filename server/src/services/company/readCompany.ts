import type { Company } from '@lawn/domain/types/company';
import type { Queryable } from '../../types/database.ts';
import { company } from '../../types/tables/pricing.ts';
import { prepared } from '../sql/prepared.ts';

export const defaultCompany: Company = {
  name: 'On Demand Lawn Care',
  phone: null,
  timeZone: 'America/Chicago',
  workingWeekdays: [1, 2, 3, 4, 5, 6],
};

const selectCompany = prepared('select_company_details', (db) => {
  const { name, phone, timeZone, workingWeekdays } = company;
  return db.select({ name, phone, timeZone, workingWeekdays }).from(company);
});

/** The company's details, which nearly every area needs, or the defaults until the office saves its own. */
export async function readCompany(db: Queryable): Promise<Company> {
  const [saved] = await selectCompany(db);
  return saved ?? defaultCompany;
}
