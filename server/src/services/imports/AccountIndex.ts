import { plainText } from '@lawn/domain/services/plainText';
import type { ImportRow } from '@lawn/domain/types/customerImport';
import type { KnownAccount } from '../../types/customerImport.ts';
import { addressKey } from './addressKey.ts';

const keyOf = (name: string, detail: string) => `${plainText(name)}\n${detail}`;

/** Finds whom a row means: by email, or else by name together with the address or the phone. */
export class AccountIndex {
  readonly #accounts = new Map<string, KnownAccount>();

  /** Call it again when the account gains a yard. */
  add(account: KnownAccount) {
    const keys = account.yards.map((yard) => keyOf(account.name, yard.addressKey));
    if (account.email) keys.push(account.email);
    // Anyone can sign up with someone else's name and number, so those alone never pick an account in use.
    if (account.phone && !account.usesApp) keys.push(keyOf(account.name, account.phone));
    for (const key of keys) if (!this.#accounts.has(key)) this.#accounts.set(key, account);
  }

  find({ name, email, phone, address }: ImportRow) {
    const found = this.#accounts.get(email ?? '') ?? this.#accounts.get(keyOf(name, addressKey(address)));
    if (found || !phone) return found;
    const namesake = this.#accounts.get(keyOf(name, phone));
    return email && namesake?.email ? undefined : namesake;
  }
}
