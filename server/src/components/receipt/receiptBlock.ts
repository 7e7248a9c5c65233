import { formatMoney } from '@lawn/domain/services/formats';
import type { Receipt, ReceiptRow } from '@lawn/domain/types/receipt';
import type { Language } from '@lawn/domain/types/wording';
import { html } from '../html.ts';

/** A receipt as a table and as plain text, for its email and its printed page. */
export function receiptBlock({ heading, billedTo, sections }: Receipt, language: Language) {
  const amountOf = (row: ReceiptRow) => formatMoney(row.amountCents, language);
  const textRow = (row: ReceiptRow) => `${row.label}${row.note ? ` (${row.note})` : ''}: ${amountOf(row)}`;
  const htmlRow = (row: ReceiptRow) =>
    html`<tr style="font-weight:${row.strong ? 700 : 400}">
      <th scope="row" style="padding:6px 12px 6px 0;text-align:left;font-weight:inherit">
        ${row.label}${row.note && html`<br /><small style="color:#55635a">${row.note}</small>`}
      </th>
      <td style="padding:6px 0;text-align:right;vertical-align:top;white-space:nowrap">${amountOf(row)}</td>
    </tr>`;

  return {
    text: [[heading, ...billedTo], ...sections.map((rows) => rows.map(textRow))]
      .map((lines) => lines.join('\n'))
      .join('\n\n'),
    html: html`<p style="margin:0 0 16px">
        <strong>${heading}</strong>${billedTo.map((line) => html`<br />${line}`)}
      </p>
      <table style="width:100%;border-collapse:collapse">
        ${sections.map(
          (rows) =>
            html`<tbody style="border-top:1px solid #dde3d8">
              ${rows.map(htmlRow)}
            </tbody>`,
        )}
      </table>`,
  };
}
