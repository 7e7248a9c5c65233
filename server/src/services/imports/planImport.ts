import { plainText } from '@lawn/domain/services/plainText';
import type { ImportCounts, ImportRow } from '@lawn/domain/types/customerImport';
import type { Wording } from '@lawn/domain/types/wording';
import { randomUUID } from 'node:crypto';
import type { ImportStep, KnownAccount, Remark } from '../../types/customerImport.ts';
import { mostYards, tooManyYards } from '../yards/failures.ts';
import { AccountIndex } from './AccountIndex.ts';
import { addressKey } from './addressKey.ts';

const shareAName = (a: string, b: string) => {
  const words = plainText(a).split(' ');
  return plainText(b)
    .split(' ')
    .some((word) => words.includes(word));
};

/** Why this row's yard must not be given to that account. Whoever holds the account would see its gate notes. */
function objectionTo(account: KnownAccount, row: ImportRow): Wording | undefined {
  const quote = `"${account.email}"`;
  if (account.role !== 'homeowner') {
    return {
      en: `${quote} is a staff account. Use another email, or leave it empty`,
      es: `${quote} es una cuenta del personal. Usa otro correo o déjalo vacío`,
    };
  }
  if (!shareAName(account.name, row.name)) {
    return {
      en: `${quote} is the email of ${account.name}. Use that name, or another email`,
      es: `${quote} es el correo de ${account.name}. Usa ese nombre u otro correo`,
    };
  }
  if (account.usesApp && !account.isEmailConfirmed) {
    return {
      en: `Someone signed up with ${quote} and has not confirmed it. Import this row once they have`,
      es: `Alguien se registró con ${quote} y no lo ha confirmado. Importa esta fila cuando lo haga`,
    };
  }
  return account.yards.filter((yard) => !yard.isDeleted).length >= mostYards
    ? tooManyYards().wording
    : undefined;
}

const newAccount = ({ name, email, phone }: ImportRow): KnownAccount => ({
  id: randomUUID(),
  role: 'homeowner',
  name,
  email,
  phone,
  usesApp: false,
  isEmailConfirmed: false,
  wasInvited: false,
  yards: [],
});

const keepsItsDetails = {
  en: 'The yard is already here, so it gains the plan and keeps its own size, notes and prices',
  es: 'El jardín ya existe, así que recibe el plan y conserva su tamaño, sus notas y sus precios',
};

const keepsItsEmail = {
  en: 'This customer is already here with another email or none, which is kept. Change it on their page',
  es: 'Este cliente ya existe con otro correo o sin ninguno, y así se queda. Cámbialo en su página',
};

/** Decides what each row adds to the accounts that are known. Nothing that exists is changed. */
export function planImport(
  rows: ImportRow[],
  known: KnownAccount[],
  objectionToWork: (row: ImportRow) => Wording | undefined,
) {
  const index = new AccountIndex();
  for (const account of known) index.add(account);
  const steps: ImportStep[] = [];
  const remarks: Remark[] = [];

  for (const row of rows) {
    const match = index.find(row);
    const account = match ?? newAccount(row);
    const key = addressKey(row.address);
    const knownYard = account.yards.find((yard) => yard.addressKey === key);
    const yard = knownYard ?? { id: randomUUID(), addressKey: key, isDeleted: false, hasPlan: false };
    const addsPlan = row.everyWeeks !== null && !yard.hasPlan && !yard.isDeleted;

    const objection =
      (match && !knownYard && objectionTo(match, row)) || ((!knownYard || addsPlan) && objectionToWork(row));
    if (objection) {
      remarks.push({ row: row.row, kind: 'error', wording: objection });
      continue;
    }
    if (knownYard && addsPlan) remarks.push({ row: row.row, kind: 'note', wording: keepsItsDetails });
    if (row.email && row.email !== account.email)
      remarks.push({ row: row.row, kind: 'note', wording: keepsItsEmail });

    const canInvite = account.email !== null && !account.usesApp && !account.wasInvited;
    steps.push({
      row,
      customerId: account.id,
      yardId: yard.id,
      addsCustomer: !match,
      addsYard: !knownYard,
      addsPlan,
      canInvite,
    });
    account.wasInvited = true;
    yard.hasPlan ||= addsPlan;
    if (!knownYard) account.yards.push(yard);
    index.add(account);
  }
  return { steps, remarks };
}

export function countSteps(steps: ImportStep[]): ImportCounts {
  const count = (counts: (step: ImportStep) => boolean) => steps.filter(counts).length;
  return {
    customers: count((step) => step.addsCustomer),
    yards: count((step) => step.addsYard),
    plans: count((step) => step.addsPlan),
    alreadyHere: count((step) => !step.addsYard && !step.addsPlan),
    invitations: count((step) => step.canInvite),
  };
}
