import type { Company } from '@lawn/domain/types/company';
import type { Language } from '@lawn/domain/types/wording';
import { html } from '../html.ts';
import { translator } from '../wording/translator.ts';

/** The page that the app stores link to. It leads into the web app, which signs the person in first. */
export function deletionPage(company: Company, language: Language) {
  const t = translator(language);
  const other = language === 'en' ? 'es' : 'en';
  return html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${t('deletionPage.title')} · ${company.name}</title>
        <style>
          :root {
            color-scheme: light dark;
            --primary: light-dark(#1f6b3a, #7fd192);
            --ground: light-dark(#f7f8f3, #0f1511);
          }
          body {
            max-width: 34rem;
            margin: 0 auto;
            padding: 24px 16px;
            background: var(--ground);
            color: light-dark(#16211a, #eef3ee);
            font:
              1rem/1.5 system-ui,
              sans-serif;
            overflow-wrap: anywhere;
          }
          header {
            display: flex;
            flex-wrap: wrap;
            gap: 12px;
            justify-content: space-between;
          }
          header,
          a {
            color: var(--primary);
            font-weight: 600;
          }
          h1 {
            margin: 32px 0 8px;
            font-size: 1.75rem;
            line-height: 1.2;
          }
          h2 {
            margin: 16px 0 0;
            font-size: 1.125rem;
          }
          p {
            margin: 4px 0 16px;
          }
          section {
            margin: 24px 0;
            padding: 4px 20px;
            border: 1px solid light-dark(#dde3d8, #2a362e);
            border-radius: 14px;
            background: light-dark(#fff, #18211b);
          }
          main a {
            display: block;
            margin: 24px 0 12px;
            padding: 14px 24px;
            border-radius: 14px;
            background: var(--primary);
            color: var(--ground);
            text-align: center;
            text-decoration: none;
          }
        </style>
      </head>
      <body>
        <header>
          <span>${company.name}</span>
          <a href="?language=${other}" lang="${other}">${t('deletionPage.otherLanguage')}</a>
        </header>
        <main>
          <h1>${t('deletionPage.title')}</h1>
          <p>${t('deletionPage.intro', { company: company.name })}</p>
          <section>
            <h2>${t('deletionPage.erasedHeading')}</h2>
            <p>${t('deletionPage.erased')}</p>
            <h2>${t('deletionPage.keptHeading')}</h2>
            <p>${t('deletionPage.kept')}</p>
          </section>
          <p>${t('deletionPage.blocked')}</p>
          <a href="/account/delete">${t('deletionPage.action')}</a>
          <p>${t('deletionPage.signIn')}</p>
        </main>
      </body>
    </html>`.markup;
}
