import { formatPhone } from '@lawn/domain/services/formats';
import type { Language } from '@lawn/domain/types/wording';
import { html, type Html } from '../html.ts';
import { translator } from '../wording/translator.ts';

/** A paragraph, or something laid out, with its plain-text twin. */
export type Block = string | { text: string; html: Html };

export type Letterhead = {
  name: string;
  phone: string | null;
  logo?: { url: string; width: number; height: number } | null;
};

type Email = { subject: string; blocks: Block[]; action?: { label: string; url: string } };

const paragraph = (text: string) => html`<p style="margin:0 0 16px;white-space:pre-wrap">${text}</p>`;

const button = ({ label, url }: { label: string; url: string }) =>
  html`<p style="margin:24px 0 0">
    <a
      href="${url}"
      style="display:inline-block;padding:12px 24px;border-radius:14px;background:#1f6b3a;color:#fff;font-weight:600;text-decoration:none"
      >${label}</a
    >
  </p>`;

/** At half its size, so that it is sharp on a phone. The name is written beside it, so it needs no text of its own. */
const logoImage = ({ url, width, height }: NonNullable<Letterhead['logo']>) =>
  html`<img
    src="${url}"
    alt=""
    width="${Math.ceil(width / 2)}"
    height="${Math.ceil(height / 2)}"
    style="display:block;margin:0 0 8px"
  />`;

/** Styles are inline because many mail programs drop a style sheet. */
export function renderEmail({ subject, blocks, action }: Email, language: Language, company: Letterhead) {
  const callUs = company.phone && translator(language)('mail.callUs', { phone: formatPhone(company.phone) });
  const text = [
    ...blocks.map((block) => (typeof block === 'string' ? block : block.text)),
    action && `${action.label}: ${action.url}`,
    [company.name, callUs].filter(Boolean).join('\n'),
  ];
  const page = html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${subject}</title>
      </head>
      <body
        style="margin:0;padding:24px 16px;background:#f7f8f3;color:#16211a;font:16px/1.5 system-ui,sans-serif"
      >
        <div style="max-width:520px;margin:0 auto;overflow-wrap:anywhere">
          ${company.logo && logoImage(company.logo)}
          <p style="margin:0 0 12px;color:#1f6b3a;font-weight:700">${company.name}</p>
          <div style="padding:24px;border:1px solid #dde3d8;border-radius:14px;background:#fff">
            <h1 style="margin:0 0 16px;font-size:22px;line-height:1.25">${subject}</h1>
            ${blocks.map((block) => (typeof block === 'string' ? paragraph(block) : block.html))}
            ${action && button(action)}
          </div>
          <p style="color:#55635a;font-size:14px">${callUs}</p>
        </div>
      </body>
    </html>`;
  return { subject, text: text.filter(Boolean).join('\n\n'), html: page.markup };
}
