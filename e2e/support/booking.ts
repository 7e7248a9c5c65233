import type { Page as ListPage } from '@lawn/domain/types/fields';
import type { Order, OrderDetail } from '@lawn/domain/types/order';
import type { Session } from '@lawn/domain/types/user';
import { expect, type Page } from '@playwright/test';
import { signIn } from './browsing.ts';
import type { DemoApi, Homeowner } from './DemoApi.ts';

export const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });

/** Screens beneath the top one stay in the page, hidden. */
export const shown = (page: Page, text: string | RegExp) =>
  page.getByText(text, { exact: true }).filter({ visible: true });

export const total = (page: Page) => page.getByTestId('total').filter({ visible: true });

export const service = (page: Page, name: string) => page.getByRole('checkbox', { name });

export const calendarDay = (page: Page, day: string) =>
  page.getByTestId(`day-${day}`).filter({ visible: true });

/** Answers the question that an action asks before it acts. */
export const agree = (page: Page, label: string) =>
  page.getByRole('dialog').getByRole('button', { name: label, exact: true }).click();

/** Confirms on the review, and waits for the order's own screen. */
export async function confirmBooking(page: Page, label = 'Confirm') {
  await button(page, label).click();
  await expect(page.getByRole('heading', { name: "You're booked" })).toBeVisible();
}

/** Shows a homeowner, by default a new one, the review of a mow and an edge: $40.00 at a Small yard with no tax. */
export async function openReview(page: Page, api: DemoApi, homeowner?: Homeowner) {
  const owner = homeowner ?? (await api.aHomeowner());
  await signIn(
    page,
    owner,
    `/book/${owner.yard.id}/mow-edge/review?date=${await api.dayAhead(owner.yard, 4)}`,
  );
  return owner;
}

/** Gives one yard a price of its own, which no other test sees. */
export const setOwnMow = async (api: DemoApi, { yard }: Homeowner, priceCents: number) =>
  api.call(await api.signIn('agent'), 'PUT', `/yards/${yard.id}/prices`, {
    ownPrices: [{ serviceCode: 'mow', priceCents }],
  });

export async function fillAddress(page: Page, line1: string) {
  await page.getByLabel('Street address').fill(line1);
  await page.getByLabel('City').fill('Salem');
  await page.getByLabel('State').fill('oregon');
  await page.getByLabel('ZIP code').fill('97301-2104');
  await page.getByRole('radio', { name: 'Small' }).click();
}

/** Saves one of the demo's test cards on the card page. */
export async function saveCard(page: Page, testCard: string) {
  const form = page.getByTitle('Secure card form').contentFrame();
  await form.getByRole('button', { name: testCard, exact: true }).click();
  await form.getByRole('button', { name: 'Save card' }).click();
}

/** The customer's orders in full, newest first. */
export async function ordersOf(api: DemoApi, owner: Session) {
  const { items } = await api.get<ListPage<Order>>(owner, '/orders');
  return Promise.all(items.map(({ id }) => api.get<OrderDetail>(owner, `/orders/${id}`)));
}

/** The processor's own view of an order, as lines like `authorized 4000`. */
export async function ledgerOf(api: DemoApi, orderId: string) {
  const { items } = await api.get<ListPage<{ status: string; amountCents: number }>>(
    null,
    `/demo/ledger?orderId=${orderId}`,
  );
  return items.map(({ status, amountCents }) => `${status} ${amountCents}`);
}
