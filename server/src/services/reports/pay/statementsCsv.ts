import { dayAt } from '@lawn/domain/services/days';
import type { Language, Wording } from '@lawn/domain/types/wording';
import type { PayLine } from '../../../types/tables/books.ts';
import { csvOf, dollars, type CsvColumn } from '../../http/csv.ts';
import type { Statement } from './readStatements.ts';

const kindNames: Record<PayLine['kind'], Wording> = {
  job: { en: 'Job', es: 'Trabajo' },
  pay_change: { en: 'Pay change', es: 'Ajuste de pago' },
  tip: { en: 'Tip', es: 'Propina' },
  tip_returned: { en: 'Tip returned', es: 'Propina devuelta' },
};

export function statementsCsv(statements: Statement[], timeZone: string, language: Language) {
  const columns: CsvColumn<[Statement, PayLine]>[] = [
    ['Mower', 'Jardinero', ([{ name }]) => name],
    ['Period from', 'Periodo desde', ([{ from }]) => from],
    ['Period to', 'Periodo hasta', ([{ to }]) => to],
    ['Date', 'Fecha', ([, { day }]) => day],
    ['Type', 'Tipo', ([, { kind }]) => kindNames[kind][language]],
    ['Order', 'Pedido', ([, { orderNumber }]) => orderNumber],
    ['Minutes', 'Minutos', ([, { minutes }]) => minutes],
    ['Amount', 'Importe', ([, { amountCents }]) => dollars(amountCents)],
    ['Paid on', 'Pagado el', ([{ paidAt }]) => paidAt && dayAt(new Date(paidAt), timeZone)],
  ];
  const pages = statements.map((statement) =>
    statement.lines.map((line): [Statement, PayLine] => [statement, line]),
  );
  return csvOf(columns, pages, language);
}
