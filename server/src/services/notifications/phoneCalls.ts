import type { Page, PageQuery } from '@lawn/domain/types/fields';
import type { PhoneCall } from '@lawn/domain/types/phoneCall';
import { and, eq, gt, inArray, isNull, notInArray, or } from 'drizzle-orm';
import { z } from 'zod';
import type { Deps } from '../../types/deps.ts';
import { priceNoticeKinds, type Notice } from '../../types/notices.ts';
import { users } from '../../types/tables/auth.ts';
import { phoneCalls } from '../../types/tables/notifications.ts';
import { readCursor, toPage } from '../http/paging.ts';
import type { Message } from './message.ts';

const notWorthACall: Notice['kind'][] = [
  'onMyWay',
  'orderStarted',
  'receipt',
  'invitation',
  'planPriceAgreed',
  'planPaused',
  // The order's flag asks the office to phone, and goes once there is an answer.
  ...priceNoticeKinds,
];
const aboutMoney: Notice['kind'][] = ['paymentDue', 'refundIssued'];

const aboutRise: Notice['kind'][] = ['planPriceRise', 'planPriceReminder'];

/** A quote's latest news replaces the earlier, and a reminder of a price rise replaces the question. */
function repeatedBy(notice: Notice) {
  if ('quoteId' in notice) return eq(phoneCalls.quoteId, notice.quoteId);
  if ('planId' in notice && aboutRise.includes(notice.kind))
    return and(eq(phoneCalls.planId, notice.planId), inArray(phoneCalls.kind, aboutRise));
  return undefined;
}

/** The latest news of an order replaces what nobody got round to phoning, unless that was about money. */
export async function addPhoneCall(
  { db, clock }: Deps,
  userId: string,
  notice: Notice,
  { subject, body }: Message,
) {
  const { kind } = notice;
  if (notWorthACall.includes(kind)) return;
  const orderId = 'orderId' in notice ? notice.orderId : null;
  const planId = 'planId' in notice ? notice.planId : null;
  const quoteId = 'quoteId' in notice ? notice.quoteId : null;
  const orderIds = 'orderIds' in notice ? notice.orderIds : [orderId ?? []].flat();
  await db.transaction(async (tx) => {
    const [customer] = await tx
      .select({ id: users.id })
      .from(users)
      .where(and(eq(users.id, userId), isNull(users.deletedAt)))
      .for('no key update');
    if (!customer) return;
    const ofOrders = and(inArray(phoneCalls.orderId, orderIds), notInArray(phoneCalls.kind, aboutMoney));
    await tx.delete(phoneCalls).where(and(eq(phoneCalls.userId, userId), or(ofOrders, repeatedBy(notice))));
    await tx
      .insert(phoneCalls)
      .values({ userId, orderId, planId, quoteId, kind, subject, text: body, createdAt: clock.now() });
  });
}

export async function listPhoneCalls({ db }: Deps, query: PageQuery): Promise<Page<PhoneCall>> {
  const rows = await db
    .select({ call: phoneCalls, customer: { id: users.id, name: users.name, phone: users.phone } })
    .from(phoneCalls)
    .innerJoin(users, eq(users.id, phoneCalls.userId))
    .where(gt(phoneCalls.sequence, readCursor(query, z.int()) ?? 0))
    .orderBy(phoneCalls.sequence)
    .limit(query.limit + 1);
  const { items, nextCursor } = toPage(rows, query, ({ call }) => call.sequence);
  return {
    items: items.map(({ call, customer }) => ({
      ...call,
      customer,
      createdAt: call.createdAt.toISOString(),
    })),
    nextCursor,
  };
}

export const countPhoneCalls = async ({ db }: Deps) => ({ count: await db.$count(phoneCalls) });

export async function finishPhoneCall({ db }: Deps, id: string) {
  await db.delete(phoneCalls).where(eq(phoneCalls.id, id));
}
