import type { CardFormQuery } from '@lawn/domain/types/cardForm';
import type { Day } from '@lawn/domain/types/fields';
import type { Language } from '@lawn/domain/types/wording';
import { hash } from 'node:crypto';
import type { CardForm } from '../../types/processor.ts';
import { testCards } from '../../types/testCards.ts';
import { cardFormStyle } from './cardFormStyle.ts';
import { cardFormWords } from './cardFormWords.ts';
import { hostedFieldsLibraries, hostedFieldsScript } from './hostedFieldsScript.ts';
import { sharedScript } from './sharedScript.ts';
import { standInScript } from './standInScript.ts';

type Words = (typeof cardFormWords)[Language];
type FieldName = keyof Words['problems'];

/** What differs between Braintree's form and the stand-in's. */
type Variant = {
  fields: string;
  note: string;
  script: string;
  given?: object;
  libraries?: string[];
  policy?: string[];
};

const field = (words: Words, name: FieldName, control = `<div id="${name}" class="control"></div>`) =>
  `<div><label for="${name}">${words[name]}</label>${control}
  <p id="${name}-problem" class="problem" aria-live="polite"></p></div>`;

function hostedFields(words: Words, clientToken: string, sandbox: boolean): Variant {
  const gateway = `${sandbox ? 'sandbox.' : ''}braintreegateway.com`;
  return {
    fields: `${field(words, 'number')}
      <div class="pair">${field(words, 'expirationDate')}${field(words, 'cvv')}</div>
      ${field(words, 'postalCode')}`,
    note: words.secure,
    script: hostedFieldsScript,
    given: { clientToken, libraries: hostedFieldsLibraries },
    libraries: ['https://js.braintreegateway.com', 'https://assets.braintreegateway.com'],
    policy: [
      'frame-src https://assets.braintreegateway.com',
      'img-src https://assets.braintreegateway.com data:',
      `connect-src https://api.${gateway} https://client-analytics.${gateway} https://*.braintree-api.com`,
    ],
  };
}

function standIn(words: Words, today: Day): Variant {
  const [year, month] = [Number(today.slice(0, 4)), today.slice(5, 7)];
  const sample = (label: string, last4: string, expiry = `12/${year + 3}`) => {
    const number = testCards.find((card) => card.number.endsWith(last4))?.number;
    return `<button type="button" aria-pressed="false" data-number="${number}" data-expiry="${expiry}">${label}</button>`;
  };
  // Autofill is off, so that no browser offers a real card.
  const input = (name: FieldName, placeholder = '') =>
    field(
      words,
      name,
      `<input id="${name}" class="control" inputmode="numeric" autocomplete="off" maxlength="24"
        placeholder="${placeholder}" aria-describedby="${name}-problem">`,
    );
  return {
    fields: `<section class="samples"><h2>${words.demo.heading}</h2><div>
        ${sample('Visa', '1111')}${sample('Mastercard', '4444')}${sample('Amex', '0005')}
        ${sample(words.demo.declines, '7777')}${sample(words.demo.expiring, '1881', `${month}/${year}`)}
      </div></section>
      ${input('number')}
      <div class="pair">${input('expirationDate', words.expiryHint)}${input('cvv')}</div>`,
    note: words.demo.note,
    script: standInScript,
    given: { today, testNumbers: testCards.map(({ number }) => number) },
  };
}

const lockIcon = `<svg viewBox="0 0 16 16" fill="none" stroke="currentColor" stroke-width="1.5" aria-hidden="true">
  <rect x="2.5" y="7" width="11" height="7.5" rx="2"/><path d="M5 7V4.75a3 3 0 0 1 6 0V7"/></svg>`;

type Options = CardFormQuery & {
  language: Language;
  /** Null where the processor did not answer. */
  form: CardForm | null;
  today: Day;
  /** Origins besides our own that may frame the page. */
  otherOrigins: string[];
};

export function cardFormPage({ form, language, today, otherOrigins, ...look }: Options) {
  const words = cardFormWords[language];
  const variant: Variant = !form
    ? { fields: '', note: '', script: 'showUnavailable();' }
    : form.kind === 'standIn'
      ? standIn(words, today)
      : hostedFields(words, form.clientToken, form.sandbox);
  const script = sharedScript + variant.script;
  const given = JSON.stringify({ words, ...variant.given }).replaceAll('<', '\\u003c');

  const html = `<!doctype html>
<html lang="${language}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${words.title}</title>
<style>${cardFormStyle(look)}</style>
</head>
<body>
<form id="form" novalidate>
  <div id="fields">${variant.fields}</div>
  <p id="not-sent" class="alert" role="alert" hidden>${words.notSent}</p>
  <button id="save" class="primary" aria-disabled="true">${words.save}</button>
  <p class="note">${lockIcon}<span>${variant.note}</span></p>
</form>
<div id="unavailable" hidden>
  <p class="alert" role="alert">${words.unavailable}</p>
  <button id="reload" class="primary" type="button">${words.tryAgain}</button>
</div>
<script id="given" type="application/json">${given}</script>
<script>${script}</script>
</body>
</html>`;

  const contentSecurityPolicy = [
    "default-src 'none'",
    ['script-src', `'sha256-${hash('sha256', script, 'base64')}'`, ...(variant.libraries ?? [])].join(' '),
    // Hosted Fields styles its own frames inline.
    "style-src 'unsafe-inline'",
    "base-uri 'none'",
    "form-action 'none'",
    ["frame-ancestors 'self'", ...otherOrigins].join(' '),
    ...(variant.policy ?? []),
  ].join('; ');
  return { html, contentSecurityPolicy };
}
