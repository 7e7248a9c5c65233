import type { ImportRow } from '@lawn/domain/types/customerImport';
import type { Wording } from '@lawn/domain/types/wording';
import type { Remark } from '../../types/customerImport.ts';
import type { AccountIndex } from './AccountIndex.ts';
import { isSamePerson } from './isSamePerson.ts';
import { joinNotes } from './joinNotes.ts';
import { about, keptInNotes } from './reading/RowReader.ts';

const placeholder = /^(no[._-]?(e?mail|reply|ne)?|n[._-]?a|unknown|placeholder)\d*@|@(no-?e?mail|none)\./;

const wordings = {
  shared: {
    en: 'People of different names have this email, so none of them gets it',
    es: 'Personas con distinto nombre tienen este correo, así que ninguna lo recibe',
  },
  placeholder: { en: 'It stands for no email', es: 'Indica que no hay correo' },
  staff: { en: 'It is a staff account', es: 'Es una cuenta del personal' },
  taken: (name: string) => ({ en: `It is the email of ${name}`, es: `Es el correo de ${name}` }),
};

/** Whoever reads an email can sign in and see its yards' gate notes, so one that may be another person's is taken off its row. */
export function settleEmails(rows: ImportRow[], index: AccountIndex) {
  const shared = new Set<string | null>();
  for (const [email, sharers] of Map.groupBy(rows, (row) => row.email))
    if (email && sharers.some(({ name }) => !isSamePerson(name, sharers[0]!.name))) shared.add(email);

  function objectionTo(row: ImportRow, email: string): Wording | undefined {
    const holder = index.holderOf(email);
    const isTheirs = holder && index.byEmail(row);
    if (isTheirs && (!shared.has(email) || isSamePerson(holder.name, row.name))) return undefined;
    if (holder) return holder.role === 'homeowner' ? wordings.taken(holder.name) : wordings.staff;
    if (shared.has(email)) return wordings.shared;
    return placeholder.test(email) ? wordings.placeholder : undefined;
  }

  const remarks: Remark[] = [];
  const settled = rows.map((row) => {
    const objection = row.email && objectionTo(row, row.email);
    if (!row.email || !objection) return row;
    const wording = about({ heading: 'email', text: row.email }, keptInNotes(objection));
    if (remarks.at(-1)?.row !== row.row)
      remarks.push({ row: row.row, kind: 'note', isSetAside: true, wording });
    return { ...row, email: null, officeNotes: joinNotes(row.officeNotes, `email: ${row.email}`) };
  });
  return { rows: settled, remarks };
}
