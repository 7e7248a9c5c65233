import type { ImportChange, ImportRemark, ImportRow, VisitPrice } from '@lawn/domain/types/customerImport';
import type { Wording } from '@lawn/domain/types/wording';
import type { UserRow } from './tables/auth.ts';
import type { PlanRow } from './tables/plans.ts';
import type { YardRow } from './tables/yards.ts';

/** A remark that is not yet put into one language. */
export type Remark = Omit<ImportRemark, 'message'> & { wording: Wording };

/** A cell's value, with a note where it was repaired, or else what to write instead. */
export type Reading<T> = { value: T; note?: Wording; fix?: undefined } | { fix: Wording };

/** The services that a file may name. */
export type NamedService = { code: string; name: string; nameEs?: string | null };

export type StoredPlan = Pick<
  PlanRow,
  | 'id'
  | 'services'
  | 'everyWeeks'
  | 'nextDate'
  | 'status'
  | 'pauseReason'
  | 'pausedUntil'
  | 'skippedDates'
  | 'preferredWeekday'
  | 'restsInWinter'
>;

export type StoredYard = Pick<
  YardRow,
  'id' | 'sizeTier' | 'isSizeGuessed' | 'gateNotes' | 'hasDog' | 'avoidWeekdays'
> & {
  address: NonNullable<ImportRow['address']>;
  isDeleted: boolean;
  prices: VisitPrice[];
  plans: StoredPlan[];
} & Partial<Pick<YardRow, 'zipCheck' | 'confirmedSizeTier' | 'largerThanSqFt'>>;

export type StoredCustomer = Pick<
  UserRow,
  'id' | 'role' | 'name' | 'email' | 'phone' | 'language' | 'officeNotes'
> & { usesApp: boolean; isEmailConfirmed: boolean; wasInvited: boolean; yards: StoredYard[] };

/** An account that a row could mean: one in the database, or one that an earlier row will make. */
export type KnownAccount = StoredCustomer & {
  /** What earlier files said of it, oldest first. */
  history: { importId: string; yardId: string | null; said: ImportRow }[];
};

/** What one row adds. */
export type ImportStep = {
  row: ImportRow;
  account: KnownAccount;
  yard: StoredYard | undefined;
  addsCustomer: boolean;
  addsYard: boolean;
  addedPlanId: string | null;
  /** A known yard gains the row's price along with its plan. */
  addsPrice: boolean;
  /** The customer's office notes gain some of the row's. */
  addsNotes: boolean;
  change: ImportChange | undefined;
  /** No earlier file had this customer and yard. */
  isFirstSeen: boolean;
  canInvite: boolean;
};
