import type { Company, CompanyInput } from '@lawn/domain/types/company';
import type { Caller } from '../../types/caller.ts';
import type { Queryable } from '../../types/database.ts';
import type { Deps } from '../../types/deps.ts';
import { company } from '../../types/tables/pricing.ts';
import { audit } from '../http/audit.ts';

const defaults: Company = {
  name: 'On Demand Lawn Care',
  phone: null,
  timeZone: 'America/Chicago',
  workingWeekdays: [1, 2, 3, 4, 5, 6],
};

/** The company's details, or the defaults until the office saves its own. */
export async function readCompany(db: Queryable): Promise<Company> {
  const { name, phone, timeZone, workingWeekdays } = company;
  const [saved] = await db.select({ name, phone, timeZone, workingWeekdays }).from(company);
  return saved ?? defaults;
}

/** A field that is left out keeps its value. */
export const setCompany = ({ db, clock }: Deps, caller: Caller, input: CompanyInput) =>
  db.transaction(async (tx) => {
    await tx
      .insert(company)
      .values({ ...input, workingWeekdays: input.workingWeekdays ?? defaults.workingWeekdays })
      .onConflictDoUpdate({ target: company.only, set: input });
    const saved = await readCompany(tx);
    const details = { timeZone: saved.timeZone, workingWeekdays: saved.workingWeekdays.join() };
    await audit(tx, caller, clock.now(), { action: 'company_changed', details });
    return saved;
  });
