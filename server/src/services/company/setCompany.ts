import type { CompanyChange } from '@lawn/domain/types/company';
import type { Caller } from '../../types/caller.ts';
import type { Deps } from '../../types/deps.ts';
import { company } from '../../types/tables/pricing.ts';
import { audit } from '../audit/audit.ts';
import { defaultCompany, readCompany } from './readCompany.ts';

/** A field that is left out keeps its value. */
export const setCompany = ({ db, clock, jobs }: Deps, caller: Caller, change: CompanyChange) =>
  db.transaction(async (tx) => {
    const before = await readCompany(tx);
    await tx
      .insert(company)
      .values({ ...defaultCompany, ...change })
      .onConflictDoUpdate({ target: company.only, set: { only: true, ...change } });
    const saved = await readCompany(tx);
    const weekdays = before.workingWeekdays.filter((weekday) => !saved.workingWeekdays.includes(weekday));
    if (weekdays.length > 0) await jobs.enqueue(tx, { name: 'dropWeekdays', payload: { weekdays } });
    const details = { timeZone: saved.timeZone, workingWeekdays: saved.workingWeekdays.join() };
    await audit(tx, caller, clock.now(), { action: 'company_changed', details });
    return saved;
  });
