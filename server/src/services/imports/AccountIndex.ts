import { plainText } from '@lawn/domain/services/plainText';
import type { ImportRow } from '@lawn/domain/types/customerImport';
import type { KnownAccount, StoredYard } from '../../types/customerImport.ts';
import { addressKey } from './addressKey.ts';
import { isSamePerson } from './isSamePerson.ts';

const keyOf = (name: string, detail: string) => `${plainText(name)}\n${detail}`;

const namesOf = ({ name, history }: KnownAccount) => new Set([name, ...history.map(({ said }) => said.name)]);

/** A yard's address now, and as each earlier file had it. */
export const keysOf = ({ history }: KnownAccount, yard: StoredYard) =>
  [yard.address, ...history.flatMap(({ yardId, said }) => (yardId === yard.id && said.address) || [])].map(
    addressKey,
  );

export function yardAt(account: KnownAccount, { address }: ImportRow) {
  const key = address && addressKey(address);
  return account.yards.find((yard) => key && keysOf(account, yard).includes(key));
}

/** Finds whom a row means: by email and name, or else by name together with the address or the phone. */
export class AccountIndex {
  readonly #byEmail = new Map<string, KnownAccount>();
  readonly #byName = new Map<string, KnownAccount>();

  /** Call it again when the account gains a yard. */
  add(account: KnownAccount) {
    if (account.email) this.#byEmail.set(account.email, account);
    if (account.role !== 'homeowner') return;
    const earlier = account.history.map(({ said }) => said);
    const details = account.yards.flatMap((yard) => keysOf(account, yard));
    // Anyone can sign up with someone else's name and number, so those alone never pick an account that they made.
    if (account.phone && !account.usesApp) details.push(account.phone);
    details.push(...earlier.flatMap(({ email, phone }) => [email ?? [], phone ?? []].flat()));
    if ([account, ...earlier].some(({ email, phone }) => !email && !phone) && account.yards.length === 0)
      details.push('');
    for (const key of [...namesOf(account)].flatMap((name) => details.map((detail) => keyOf(name, detail))))
      if (!this.#byName.has(key)) this.#byName.set(key, account);
  }

  holderOf(email: string) {
    return this.#byEmail.get(email);
  }

  /** The holder of the row's email, if the name or the yard shows that the row is theirs. */
  byEmail(row: ImportRow) {
    const holder = this.#byEmail.get(row.email ?? '');
    if (holder?.role !== 'homeowner') return undefined;
    const isTheirs = [...namesOf(holder)].some((name) => isSamePerson(name, row.name)) || yardAt(holder, row);
    return isTheirs ? holder : undefined;
  }

  find(row: ImportRow) {
    const { name, email, phone, address } = row;
    const withDetail = (detail: string | null) =>
      detail === null ? undefined : this.#byName.get(keyOf(name, detail));
    const found = this.byEmail(row) ?? withDetail(address && addressKey(address)) ?? withDetail(email);
    if (found) return found;
    const namesake = withDetail(phone ?? (email ? null : ''));
    return email && namesake?.email ? undefined : namesake;
  }
}
