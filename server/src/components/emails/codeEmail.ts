import type { Language } from '@lawn/domain/types/wording';
import { html } from '../html.ts';
import { translator } from '../wording/translator.ts';
import { renderEmail, type Letterhead } from './renderEmail.ts';

/** It greets nobody: until the address is confirmed, its reader may be a stranger. */
export function codeEmail(code: string, language: Language, company: Letterhead) {
  const t = translator(language);
  const digits = html`<p style="margin:0 0 16px;font-size:36px;font-weight:700;letter-spacing:6px">
    ${code}
  </p>`;
  const blocks = [t('code.intro'), { text: code, html: digits }, t('code.ignore')];
  return renderEmail({ subject: t('code.subject', { code }), blocks }, language, company);
}
