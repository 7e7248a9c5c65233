import { gt } from 'drizzle-orm';
import type { StoredCustomer } from '../../types/customerImport.ts';
import type { Queryable } from '../../types/database.ts';
import { users } from '../../types/tables/auth.ts';
import { isLiveCustomer } from '../auth/lockCustomer.ts';
import { readCatalog } from '../catalog/readCatalog.ts';
import { asRow, livePlans, selectStored } from './storedRows.ts';
import { headingLine, writeRows } from './writeRows.ts';

const customersAtOnce = 500;
const beforeAnyId = '00000000-0000-0000-0000-000000000000';

/** Without this mark Excel reads the file as Windows text, and garbles accents. */
const byteOrderMark = '\uFEFF';

/** A row for each plan, for each yard that has none, and for a customer with no yard. */
function rowsOf(customer: StoredCustomer) {
  const yards = customer.yards.filter(({ isDeleted }) => !isDeleted);
  if (yards.length === 0) return asRow(customer);
  return yards.flatMap((yard) => {
    const plans = livePlans(yard);
    return plans.length > 0 ? plans.map((plan) => asRow(customer, yard, plan)) : asRow(customer, yard);
  });
}

/** The file, a piece at a time. */
export async function* exportCustomers(db: Queryable) {
  const { services } = await readCatalog(db);
  yield byteOrderMark + headingLine;
  for (let after: string | undefined = beforeAnyId; after;) {
    const customers: StoredCustomer[] = await selectStored(db)
      .where(isLiveCustomer(gt(users.id, after)))
      .orderBy(users.id)
      .limit(customersAtOnce);
    yield writeRows(customers.flatMap(rowsOf), services);
    after = customers[customersAtOnce - 1]?.id;
  }
}
