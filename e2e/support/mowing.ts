import type { ConfirmOrder } from '@lawn/domain/types/orderRequests';
import type { YardInput } from '@lawn/domain/types/yard';
import { expect, type Page } from '@playwright/test';
import { agree, button } from './booking.ts';
import { signIn } from './browsing.ts';
import type { DemoApi } from './DemoApi.ts';

/** Books a job for a new homeowner, and shows it to the Mower. */
export async function openJob(
  page: Page,
  api: DemoApi,
  yard?: Partial<YardInput>,
  booking?: Partial<ConfirmOrder>,
) {
  const owner = await api.aHomeowner(yard);
  const order = await api.anOrder(owner, booking);
  await signIn(page, await api.signIn('mower'), `/jobs/${order.id}`);
  return { owner, order };
}

/** Starts the job on screen. A new order is never planned for today, so the Mower is warned first. */
export async function startEarly(page: Page) {
  await button(page, 'Start').click();
  await expect(page.getByRole('dialog')).toContainText(/This job is planned for \w+day/);
  await agree(page, 'Start anyway');
  await expect(button(page, 'Complete')).toBeVisible();
}

export async function completeJob(page: Page, warning: string | RegExp) {
  await button(page, 'Complete').click();
  await expect(page.getByRole('dialog')).toContainText(warning);
  await agree(page, 'Complete job');
  await expect(page.getByRole('heading', { name: 'Job done' })).toBeVisible();
}
