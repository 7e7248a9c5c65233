import type { BraintreeGateway, TransactionSearchFn } from 'braintree';
import { promisify } from 'node:util';
import { z } from 'zod';
import type { Lookup } from '../../types/processor.ts';
import { readTransaction } from './replies.ts';

/** What the SDK has and its published types leave out. */
type FullGateway = {
  transaction: {
    search(criteria: TransactionSearchFn, done: (error: unknown, found: unknown) => void): void;
  };
  config: { baseMerchantPath(): string };
  http: { post(path: string, body: object): Promise<unknown> };
};

const matchesSchema = z.object({ ids: z.array(z.string()), pageSize: z.int().positive() });
const rowSchema = z.looseObject({ id: z.string(), createdAt: z.string() });
const pageSchema = z.object({
  creditCardTransactions: z.object({ transaction: z.union([z.array(rowSchema), rowSchema]).default([]) }),
});

/** The SDK's own paging waits for ever when a page has fewer rows than ids. Here a missing row is fetched by itself. */
async function readPage(gateway: BraintreeGateway, ids: string[]) {
  const { http, config } = gateway as unknown as FullGateway;
  const page = await http.post(`${config.baseMerchantPath()}/transactions/advanced_search`, {
    search: { ids },
  });
  const rows = [pageSchema.parse(page).creditCardTransactions.transaction].flat();
  return Array.fromAsync(
    ids,
    async (id) => rows.find((row) => row.id === id) ?? rowSchema.parse(await gateway.transaction.find(id)),
  );
}

export async function searchFor(gateway: BraintreeGateway, criteria: TransactionSearchFn): Promise<Lookup> {
  const { transaction } = gateway as unknown as FullGateway;
  const { ids, pageSize } = matchesSchema.parse(
    await promisify(transaction.search.bind(transaction))(criteria),
  );
  const found = [];
  for (let start = 0; start < ids.length; start += pageSize) {
    const rows = await readPage(gateway, ids.slice(start, start + pageSize));
    found.push(...rows.map((row) => ({ at: Date.parse(row.createdAt), transaction: readTransaction(row) })));
  }
  // Times are in whole seconds, and among equals the gateway lists the newest first.
  found.reverse().sort((a, b) => a.at - b.at);
  return { outcome: 'found', transactions: found.map((each) => each.transaction) };
}
