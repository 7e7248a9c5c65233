import type { Page } from '@playwright/test';
import { desktop, expect, test } from '../support/test.ts';
import { findProblems } from './findProblems.ts';
import { sweepWorld, urlsFor } from './parameters.ts';
import { registeredPaths, type Audience } from './registeredPaths.ts';
import { states } from './states.ts';

// Layout depends on the language and contrast on the scheme, so two passes cover both of each.
const smallPhone = { viewport: { width: 320, height: 640 }, fontScale: 2 };
const looks = {
  'English, light': { ...smallPhone, locale: 'en-US', colorScheme: 'light' },
  'Spanish, dark': { ...smallPhone, locale: 'es-US', colorScheme: 'dark' },
  'a desktop': { ...desktop, locale: 'en-US', colorScheme: 'light' },
} as const;

const audiences: Audience[] = ['signedOut', 'homeowner', 'mower', 'agent'];
const isChosen = (path: string) => path.startsWith(process.env.SWEEP ?? '');

test.use({ seeded: true });
test.describe.configure({ mode: 'parallel', timeout: 300_000 });

/** Waits until the page has nothing left to fetch or draw. */
function settler(page: Page) {
  const pending = new Set();
  page.on('request', (request) => pending.add(request));
  page.on('requestfinished', (request) => pending.delete(request));
  page.on('requestfailed', (request) => pending.delete(request));
  page.on('domcontentloaded', () => pending.clear());
  return async () => {
    await page.getByRole('heading').first().waitFor();
    await page.getByTestId('demo-bar').waitFor();
    await expect(page.getByTestId('not-loaded').filter({ visible: true })).toHaveCount(0);
    do await page.waitForTimeout(80);
    while (pending.size > 0);
  };
}

const goByHistory = (page: Page, url: string) =>
  page.evaluate((to) => {
    history.pushState(null, '', to);
    dispatchEvent(new PopStateEvent('popstate'));
  }, url);

for (const [look, options] of Object.entries(looks)) {
  test.describe(look, () => {
    test.use(options);
    // Only the office is laid out differently in a wide window.
    for (const audience of look === 'a desktop' ? audiences.slice(-1) : audiences) {
      test(`every ${audience} screen is whole, in reach and accessible`, async ({
        page,
        api,
        signIn,
        problems,
      }) => {
        const { sessions, parameters } = await sweepWorld(api);
        const settle = settler(page);
        const visits = [
          ...(await registeredPaths(audience)).flatMap((path) =>
            urlsFor(path, parameters).map((url) => ({ url, name: url, reach: undefined })),
          ),
          ...states[audience]
            .filter(
              ({ locale = options.locale, isNarrowOnly }) =>
                locale === options.locale && !(isNarrowOnly && look === 'a desktop'),
            )
            .map(({ path, name, reach }) => ({
              url: urlsFor(path, parameters)[0],
              name: `${path} (${name})`,
              reach,
            })),
        ];
        if (audience !== 'signedOut') await signIn(sessions[audience], '/api/health');

        const found = [];
        let isLeftDirty = true;
        for (const { url, name, reach } of visits.filter(({ url }) => isChosen(url))) {
          // One look loads each URL afresh, as a reload does. The others go by the history, which is quicker.
          await (look === 'English, light' || isLeftDirty ? page.goto(url) : goByHistory(page, url));
          isLeftDirty = reach !== undefined;
          await settle();
          const landedOn = new URL(page.url()).pathname;
          if (landedOn !== url.split('?')[0] && url !== '/') found.push(`${name}: opened ${landedOn}`);
          if (reach) await reach(page).then(settle);
          found.push(
            ...[...(await findProblems(page)), ...problems.splice(0)].map((problem) => `${name}: ${problem}`),
          );
        }
        expect(found.join('\n')).toBe('');
      });
    }
  });
}
