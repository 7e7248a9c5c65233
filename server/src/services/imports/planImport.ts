import type { ImportCounts, ImportRow } from '@lawn/domain/types/customerImport';
import type { Wording } from '@lawn/domain/types/wording';
import { randomUUID } from 'node:crypto';
import type { ImportStep, KnownAccount, NamedService, StoredYard } from '../../types/customerImport.ts';
import { mostYards, tooManyYards } from '../yards/failures.ts';
import { AccountIndex, keysOf, yardAt } from './AccountIndex.ts';
import { addressKey, isRespelling } from './addressKey.ts';
import { findChange } from './findChange.ts';
import { joinNotes } from './joinNotes.ts';
import { keptInNotes } from './reading/RowReader.ts';
import { pricesOf } from './rowPrices.ts';
import { settleEmails } from './settleEmails.ts';
import { livePlans, priceFor } from './storedRows.ts';
import { describeWork } from './writeRows.ts';

type Known = {
  importId?: string;
  accounts: KnownAccount[];
  /** By `addressKey`. */
  plannedLawns: string[];
  services: NamedService[];
  objectionToWork: (row: ImportRow) => Wording | undefined;
};

const wordings = {
  unconfirmed: (email: string | null) => ({
    en: `Someone signed up with "${email}" and has not confirmed it. Import this row once they have`,
    es: `Alguien se registró con "${email}" y no lo ha confirmado. Importa esta fila cuando lo haga`,
  }),
  onePlan: {
    en: 'This lawn has a plan already, so it gets no second one',
    es: 'Este jardín ya tiene un plan, así que no recibe otro',
  },
};

/** Why the account can't be given a yard. Whoever holds it would see the gate notes. */
function objectionToYard(account: KnownAccount): Wording | undefined {
  if (account.usesApp && !account.isEmailConfirmed) return wordings.unconfirmed(account.email);
  const isFull = account.yards.filter((yard) => !yard.isDeleted).length >= mostYards;
  return isFull ? tooManyYards().wording : undefined;
}

const newAccount = ({ name, email, phone, language }: ImportRow): KnownAccount => ({
  ...{ id: randomUUID(), role: 'homeowner', name, email, phone, language, officeNotes: '' },
  ...{ usesApp: false, isEmailConfirmed: false, wasInvited: false, yards: [], history: [] },
});

function newYard({ address, sizeTier, isSizeGuessed, gateNotes, hasDog, avoidWeekdays }: ImportRow) {
  if (!address || !sizeTier) return undefined;
  const details = { address, sizeTier, isSizeGuessed, gateNotes, hasDog, avoidWeekdays };
  return { id: randomUUID(), ...details, isDeleted: false, prices: [], plans: [] } as StoredYard;
}

/** A plan that was paused waits for a yes like any other, so the office is told before it phones. */
const pauseNote = (row: ImportRow, services: NamedService[]) =>
  row.isPaused ? `${row.address?.line1}: paused: ${describeWork(row, services)}` : '';

/** Decides what each row adds to the accounts that are known, and what it would change. */
export function planImport(typedRows: ImportRow[], known: Known) {
  const index = new AccountIndex();
  const plannedLawns = new Set(known.plannedLawns);
  for (const account of known.accounts) {
    index.add(account);
    for (const yard of account.yards.filter((each) => !each.isDeleted && livePlans(each).length > 0))
      for (const key of keysOf(account, yard)) plannedLawns.add(key);
  }
  const { rows, remarks } = settleEmails(typedRows, index);
  const namedLawns = new Set(rows.flatMap(({ address }) => (address ? addressKey(address) : [])));
  const stored = new Set<KnownAccount | StoredYard>(
    known.accounts.flatMap((account) => [account, ...account.yards]),
  );
  const seenYards = new Set<StoredYard>();
  const addedPlans = new Map<StoredYard, number>();

  /** A yard has room for as many plans as the row's number, counting those that have ended. */
  const lacksPlan = (yard: StoredYard, { planNumber = 1 }: ImportRow) =>
    yard.plans.length + (addedPlans.get(yard) ?? 0) < planNumber;

  /** A yard from an earlier file, which this one no longer names but for a correction. */
  const respelledYard = (account: KnownAccount, { address }: ImportRow) =>
    account.yards.find(
      (yard) =>
        address &&
        isRespelling(yard.address, address) &&
        !keysOf(account, yard).some((key) => namedLawns.has(key)) &&
        !account.history.some(({ yardId, importId }) => yardId === yard.id && importId === known.importId),
    );

  /** The row without the work that can't be saved, which goes to the office's notes. */
  function withSoundWork(row: ImportRow, knownYard?: StoredYard): ImportRow {
    const hadItsPlan = knownYard && !seenYards.has(knownYard) && knownYard.plans.length > 0;
    if (!row.address || knownYard?.isDeleted) return row;
    const isNumbered =
      knownYard && row.planNumber && (knownYard.plans.length > 0 || addedPlans.has(knownYard));
    const isSecondPlan =
      row.everyWeeks && !hadItsPlan && !isNumbered && plannedLawns.has(addressKey(row.address));
    const objection = isSecondPlan ? wordings.onePlan : known.objectionToWork(row);
    if (!objection) return row;
    remarks.push({ row: row.row, kind: 'note', isSetAside: true, wording: keptInNotes(objection) });
    const officeNotes = joinNotes(
      row.officeNotes,
      `${row.address.line1}: ${describeWork(row, known.services)}`,
    );
    return { ...row, officeNotes, services: null, everyWeeks: null, nextDate: null, priceCents: null };
  }

  function stepFor(typed: ImportRow): ImportStep | [] {
    const match = index.find(typed);
    const account = match ?? newAccount(typed);
    const knownYard = yardAt(account, typed) ?? respelledYard(account, typed);
    const yard = knownYard ?? newYard(typed);
    const addsYard = yard !== knownYard;
    const objection = addsYard && objectionToYard(account);
    if (objection) {
      remarks.push({ row: typed.row, kind: 'error', wording: objection });
      return [];
    }

    const row = withSoundWork(typed, knownYard);
    const addsPlan = Boolean(
      row.services && row.everyWeeks && yard && !yard.isDeleted && lacksPlan(yard, row),
    );
    const addsPrice = Boolean(addsPlan && knownYard && row.priceCents && !priceFor(knownYard, row.services));
    const takesNotes = !stored.has(account) || addsYard || addsPlan;
    const officeNotes = takesNotes
      ? joinNotes(account.officeNotes, row.officeNotes, addsPlan ? pauseNote(row, known.services) : '')
      : account.officeNotes;
    const addsNotes = officeNotes !== account.officeNotes;
    account.officeNotes = officeNotes;
    const isChangeable = stored.has(knownYard ?? account) && !addsYard;
    const step = {
      ...{ row, account, yard, addsCustomer: !match, addsYard, addsPrice, addsNotes },
      addedPlanId: addsPlan ? randomUUID() : null,
      change: isChangeable
        ? findChange(addsPrice ? { ...row, priceCents: null } : row, account, knownYard)
        : undefined,
      isFirstSeen: !account.history.some(({ yardId }) => !yard || yardId === yard.id),
      canInvite: account.email !== null && !account.wasInvited && (!account.usesApp || addsPlan),
    };

    account.wasInvited ||= step.canInvite;
    if (yard) seenYards.add(yard);
    if (yard && addsYard) account.yards.push(Object.assign(yard, { prices: pricesOf(row) }));
    if (yard && addsPlan) addedPlans.set(yard, (addedPlans.get(yard) ?? 0) + 1);
    if (row.address && addsPlan) plannedLawns.add(addressKey(row.address));
    if (addsYard || !match) index.add(account);
    return step;
  }

  return { steps: rows.flatMap(stepFor), remarks };
}

export const addsAnything = (step: ImportStep) =>
  step.addsCustomer || step.addsYard || step.addedPlanId !== null;

export function countSteps(steps: ImportStep[]): ImportCounts {
  const count = (counts: (step: ImportStep) => unknown) => steps.filter(counts).length;
  return {
    customers: count((step) => step.addsCustomer),
    yards: count((step) => step.addsYard),
    plans: count((step) => step.addedPlanId),
    alreadyHere: count((step) => !addsAnything(step)),
    changed: 0,
    invitations: count((step) => step.canInvite),
  };
}

export const outcomeOf = ({ steps, remarks }: ReturnType<typeof planImport>) => ({
  rows: steps.map((step) => step.row),
  changes: steps.flatMap((step) => step.change ?? []),
  counts: countSteps(steps),
  remarks,
});
export type ImportOutcome = ReturnType<typeof outcomeOf>;
