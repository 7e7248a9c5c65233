// Retakes the README's pictures in docs/images, from a fresh demo of the made-up town.
import type { EarningsWeek } from '@lawn/domain/types/earnings';
import type { Page as ListPage } from '@lawn/domain/types/fields';
import type { Order } from '@lawn/domain/types/order';
import type { Plan } from '@lawn/domain/types/plan';
import type { Role } from '@lawn/domain/types/user';
import type { Yard } from '@lawn/domain/types/yard';
import { chromium, type BrowserContextOptions, type Page } from '@playwright/test';
import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import sharp, { type Sharp } from 'sharp';
import { button, calendarDay, service } from '../e2e/support/booking.ts';
import { loopbackOnlyArgs, signIn } from '../e2e/support/browsing.ts';
import { DemoApi } from '../e2e/support/DemoApi.ts';
import { findChromiumForTests } from '../e2e/support/findChromium.ts';
import { startDemo } from '../e2e/support/startDemo.ts';

const folder = join(import.meta.dirname, '../docs/images');
const phone = { viewport: { width: 390, height: 844 }, deviceScaleFactor: 1.5 };
const desktop = { viewport: { width: 1280, height: 800 }, deviceScaleFactor: 1.5 };
const gapPx = 36;
const cornerPx = 36;

await using browser = await chromium.launch({
  executablePath: findChromiumForTests(),
  args: loopbackOnlyArgs,
});
const demo = await startDemo({ seeded: true });
const api = new DemoApi(demo.url);
// A new demo has yet to fetch its forecasts.
await api.advanceClock(0);

async function openAs(role: Role, path: string, device: BrowserContextOptions) {
  const session = await api.signIn(role);
  const page = await browser.newPage({
    ...device,
    baseURL: demo.url,
    locale: 'en-US',
    serviceWorkers: 'block',
  });
  // Answered as a real server answers it, so that the app draws no demo bar.
  await page.route('**/api/demo', (route) =>
    route.fulfill({ status: 404, json: { error: { code: 'not_found', message: 'Not found' } } }),
  );
  await signIn(page, session, path);
  const list = async <Item>(resource: string) => (await api.get<ListPage<Item>>(session, resource)).items;
  return { page, list };
}

/** The screen once it shows those words and has settled. */
async function picture(page: Page, words: string | RegExp) {
  await page.getByText(words).filter({ visible: true }).first().waitFor();
  await page.mouse.move(0, 0);
  await page.waitForTimeout(2000);
  await page
    .locator('.leaflet-tile-pane img:not(.leaflet-tile-loaded)')
    .first()
    .waitFor({ state: 'detached' });
  return page.screenshot();
}

async function sideBySide(screens: Buffer[]) {
  const { width, height } = await sharp(screens[0]).metadata();
  const corners = Buffer.from(
    `<svg width="${width}" height="${height}"><rect width="100%" height="100%" rx="${cornerPx}"/></svg>`,
  );
  const placed = screens.map(async (screen, index) => ({
    input: await sharp(screen)
      .composite([{ input: corners, blend: 'dest-in' }])
      .toBuffer(),
    left: gapPx + index * (width + gapPx),
    top: gapPx,
  }));
  const size = { width: gapPx + screens.length * (width + gapPx), height: height + 2 * gapPx };
  return sharp({ create: { ...size, channels: 3, background: '#DDE3D8' } }).composite(
    await Promise.all(placed),
  );
}

async function homeowner() {
  const { page, list } = await openAs('homeowner', '/book', phone);
  const [yard] = await list<Yard>('/yards');
  const [plan] = await list<Plan>('/plans');
  const lastJob = (await list<Order>('/orders')).find(({ status }) => status === 'completed');
  await service(page, 'Mowing').click();
  await service(page, 'Edging').click();
  const services = await picture(page, /includes .* tax/);
  await button(page, 'Continue').click();
  await calendarDay(page, await api.dayAhead(yard!, 4)).click();
  const calendar = await picture(page, "We'll come");
  await page.goto(`/orders/${lastJob!.id}`);
  const order = await picture(page, 'After');
  await page.emulateMedia({ colorScheme: 'dark' });
  await page.goto(`/plans/${plan!.id}`);
  return sideBySide([services, calendar, order, await picture(page, 'Coming visits')]);
}

async function mower() {
  const { page, list } = await openAs('mower', '/route', phone);
  const route = await picture(page, 'Directions');
  await button(page, 'Start').click();
  const job = await picture(page, 'What was done');
  const [, lastWeek] = await list<EarningsWeek>('/earnings');
  await page.goto(`/earnings?week=${lastWeek!.weekStart}`);
  return sideBySide([route, job, await picture(page, /Order \d+/)]);
}

async function office() {
  const { page } = await openAs('agent', '/office/board', desktop);
  return sharp(await picture(page, 'driving'));
}

async function keep(name: string, image: Sharp) {
  const { size } = await image.png({ palette: true, dither: 0 }).toFile(join(folder, `${name}.png`));
  console.log(`docs/images/${name}.png, ${Math.round(size / 1000)} kB`);
}

try {
  await mkdir(folder, { recursive: true });
  await keep('homeowner', await homeowner());
  await keep('office', await office());
  // Last, since it starts a job.
  await keep('mower', await mower());
} finally {
  await demo.stop();
}
