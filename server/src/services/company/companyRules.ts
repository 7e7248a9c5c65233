import { usualLeadDays } from '@lawn/domain/services/serviceWindow';
import type { CompanyRules } from '@lawn/domain/types/companyRules';
import type { Caller } from '../../types/caller.ts';
import type { Queryable } from '../../types/database.ts';
import type { Deps } from '../../types/deps.ts';
import { companyRules } from '../../types/tables/companyRules.ts';
import { audit } from '../audit/audit.ts';
import { columnsOf } from '../sql/sqlJson.ts';

const defaultRules: CompanyRules = { overgrownPercent: 50, quoteDays: 14, agentsBookSoon: false };

export async function readCompanyRules(db: Queryable): Promise<CompanyRules> {
  const [saved] = await db
    .select(columnsOf(companyRules, 'overgrownPercent', 'quoteDays', 'agentsBookSoon'))
    .from(companyRules);
  return saved ?? defaultRules;
}

/** A rule that is left out keeps its value. */
export const changeCompanyRules = ({ db, clock }: Deps, caller: Caller, change: Partial<CompanyRules>) =>
  db.transaction(async (tx) => {
    await tx
      .insert(companyRules)
      .values({ ...defaultRules, ...change })
      .onConflictDoUpdate({ target: companyRules.only, set: { only: true, ...change } });
    const saved = await readCompanyRules(tx);
    const details = { ...saved, agentsBookSoon: Number(saved.agentsBookSoon) };
    await audit(tx, caller, clock.now(), { action: 'rules_changed', details });
    return saved;
  });

/** How many days ahead this caller's earliest service-by date is. */
export const leadDaysFor = async (db: Queryable, { role }: Caller) =>
  role === 'agent' && (await readCompanyRules(db)).agentsBookSoon ? 0 : usualLeadDays;
