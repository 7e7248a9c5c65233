import type { Session } from '@lawn/domain/types/user';
import type { BrowserContext, Page } from '@playwright/test';

/** Chromium resolves no name, so nothing outside this machine is reached: map tiles, for one. */
export const loopbackOnlyArgs = [
  '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
  '--no-proxy-server',
];

/** The browser's own text size, which the app follows as it does a phone's. Set it before loading the page. */
export async function setFontScale(page: Page, scale: number) {
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Page.setFontSizes', { fontSizes: { standard: Math.round(16 * scale) } });
}

/** Stores the session as the app does and opens a screen, without going through the form. */
export async function signIn(page: Page, { token, user }: Session, path = '/') {
  await page.goto('/api/health');
  await page.evaluate(
    (session) => localStorage.setItem('lawn.session', session),
    JSON.stringify({ token, user }),
  );
  await page.goto(path);
}

/** Adds each console error, uncaught exception and 500 of the context's pages to `problems`. */
export function watchForProblems(context: BrowserContext, problems: string[]) {
  context.on('weberror', (failure) => problems.push(String(failure.error().stack)));
  context.on('console', (message) => {
    // Chromium logs each refusal and each unreachable host, and tests cause both on purpose.
    if (message.type() === 'error' && !message.text().startsWith('Failed to load resource'))
      problems.push(message.text());
  });
  context.on('response', (response) => {
    if (response.status() === 500) problems.push(`500 from ${response.url()}`);
  });
}

/** Run in the page: leaves its local storage with no room. */
export function fillStorage() {
  for (let length = 2 ** 22; length >= 1;)
    try {
      localStorage.setItem(`filler.${localStorage.length}`, 'x'.repeat(length));
    } catch {
      length /= 2;
    }
}
