import type { ImportRemark, ImportRow } from '@lawn/domain/types/customerImport';
import type { Role } from '@lawn/domain/types/user';
import type { Wording } from '@lawn/domain/types/wording';

/** A remark that is not yet put into one language. */
export type Remark = Omit<ImportRemark, 'message'> & { wording: Wording };

export type CustomerFile = { rows: ImportRow[]; remarks: Remark[]; hasUnreadLetters: boolean };

/** A cell's value, with a note where it was repaired, or else what to write instead. */
export type Reading<T> = { value: T; note?: Wording; fix?: undefined } | { fix: Wording };

type KnownYard = { id: string; addressKey: string; isDeleted: boolean; hasPlan: boolean };

/** An account that a row could mean: one in the database, or one that an earlier row will make. */
export type KnownAccount = {
  id: string;
  role: Role;
  name: string;
  email: string | null;
  phone: string | null;
  usesApp: boolean;
  isEmailConfirmed: boolean;
  wasInvited: boolean;
  yards: KnownYard[];
};

/** What one row adds. */
export type ImportStep = {
  row: ImportRow;
  customerId: string;
  yardId: string;
  addsCustomer: boolean;
  addsYard: boolean;
  addsPlan: boolean;
  canInvite: boolean;
};
