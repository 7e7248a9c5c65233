import type { Account, AccountNames } from '@lawn/domain/types/books';
import { sql } from 'drizzle-orm';
import type { Caller } from '../../../types/caller.ts';
import type { Queryable } from '../../../types/database.ts';
import type { Deps } from '../../../types/deps.ts';
import { accountNames } from '../../../types/tables/books.ts';
import { audit } from '../../audit/audit.ts';

const usualNames: AccountNames = {
  processor: 'Braintree Clearing',
  sales: 'Services',
  tax: 'Sales Tax Payable',
  tips: 'Tips Payable',
  refunds: 'Refunds',
  disputes: 'Chargebacks',
};

export async function readAccountNames(db: Queryable): Promise<AccountNames> {
  const renamed = await db.select().from(accountNames);
  return { ...usualNames, ...Object.fromEntries(renamed.map(({ account, name }) => [account, name])) };
}

export const renameAccounts = ({ db, clock }: Deps, caller: Caller, names: Partial<AccountNames>) =>
  db.transaction(async (tx) => {
    const rows = Object.entries(names).map(([account, name]) => ({ account: account as Account, name }));
    if (rows.length > 0) {
      await tx
        .insert(accountNames)
        .values(rows)
        .onConflictDoUpdate({ target: accountNames.account, set: { name: sql`excluded.name` } });
      await audit(tx, caller, clock.now(), { action: 'accounts_renamed' });
    }
    return readAccountNames(tx);
  });
