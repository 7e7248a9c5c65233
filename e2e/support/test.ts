import type { Session } from '@lawn/domain/types/user';
import { test as base, expect, type BrowserContextOptions, type Page } from '@playwright/test';
import { setFontScale, signIn, watchForProblems } from './browsing.ts';
import { DemoApi } from './DemoApi.ts';
import { startDemo } from './startDemo.ts';

type Worker = {
  /** With the demo's made-up town, rather than `--empty`. */
  seeded: boolean;
  /** Any name of its own gives a file a fresh server: for moving the clock, or changing prices or staff. */
  ownServer: string;
  demo: Awaited<ReturnType<typeof startDemo>>;
};

type Fixtures = {
  fontScale: number;
  api: DemoApi;
  /** Console errors so far. The test fails if it ends with any. */
  problems: string[];
  /** Opens `page` at that path as that user. */
  signIn: (session: Session, path?: string) => Promise<void>;
  /** A second person's browser. */
  openAs: (session: Session, path?: string, options?: BrowserContextOptions) => Promise<Page>;
};

export const desktop = { viewport: { width: 1280, height: 860 } };

export const test = base.extend<Fixtures, Worker>({
  seeded: [false, { scope: 'worker', option: true }],
  ownServer: ['', { scope: 'worker', option: true }],
  demo: [
    async ({ seeded, ownServer: _ }, provide) => {
      const demo = await startDemo({ seeded });
      await provide(demo);
      await demo.stop();
    },
    { scope: 'worker', timeout: 180_000 },
  ],
  fontScale: [1, { option: true }],
  baseURL: ({ demo }, provide) => provide(demo.url),

  async api({ demo }, provide, testInfo) {
    const api = new DemoApi(demo.url);
    await provide(api);
    if (testInfo.status !== testInfo.expectedStatus)
      await testInfo.attach('server log', { body: demo.log() });
    await api.setProcessor('approve');
  },
  async problems({}, provide) {
    const problems: string[] = [];
    await provide(problems);
    expect(problems, 'console errors').toEqual([]);
  },
  async page({ page, fontScale, problems }, provide) {
    watchForProblems(page.context(), problems);
    if (fontScale !== 1) await setFontScale(page, fontScale);
    await provide(page);
  },
  signIn: ({ page }, provide) => provide((session, path) => signIn(page, session, path)),
  async openAs({ browser, problems }, provide) {
    const pages: Page[] = [];
    await provide(async (session, path, options) => {
      const page = await browser.newPage(options);
      pages.push(page);
      watchForProblems(page.context(), problems);
      await signIn(page, session, path);
      return page;
    });
    await Promise.all(pages.map((page) => page.close()));
  },
});

export { expect };
