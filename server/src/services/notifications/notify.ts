import { firstNameOf } from '@lawn/domain/services/formats';
import { and, eq, ne } from 'drizzle-orm';
import { renderEmail } from '../../components/emails/renderEmail.ts';
import { translator } from '../../components/wording/translator.ts';
import type { Queryable } from '../../types/database.ts';
import type { Deps } from '../../types/deps.ts';
import type { Device } from '../../types/messaging.ts';
import { planNoticeKinds, wakeNoticeKinds, type Notice } from '../../types/notices.ts';
import { deliveries, type DeliveryRow } from '../../types/tables/notifications.ts';
import { statusEvents } from '../../types/tables/orders.ts';
import { nextTryAt } from '../background/backoff.ts';
import { claimDue } from '../background/dueRows.ts';
import { readLetterhead } from '../company/logo.ts';
import { readCompany } from '../company/readCompany.ts';
import { forgiveAttempt, noteAttempt, type Allowance } from '../rateLimits/attemptLimits.ts';
import { holdForSummary } from './dailySummary.ts';
import { dropDevice } from './devices.ts';
import { atFormerEmail, findRecipient, type Recipient } from './findRecipient.ts';
import { addPhoneCall } from './phoneCalls.ts';
import { wordNotice } from './wordNotice.ts';

const neverSilenced: Notice['kind'][] = [
  'cardsNotSaving',
  'emailChanged',
  'paymentFailed',
  'holdDeclined',
  'paymentDue',
  'priceAsked',
  'priceNotHeld',
  'visitLate',
  'dayMissed',
  'visitTooNear',
  ...planNoticeKinds,
  ...wakeNoticeKinds,
];

const mailOnly: Notice['kind'][] = ['dailySummary', 'invitation', 'emailChanged'];

/** "On the way" is wrong the next day, so such notices are given up sooner. */
const retryHours: Partial<Record<Notice['kind'], number>> = { onMyWay: 1, orderStarted: 1, dayAnnounced: 12 };
const usualRetryHours = 72;
const leaseMs = 10 * 60_000;
const dueDeliveries = { table: deliveries, key: deliveries.id, deadline: 'dueAt', batchSize: 20 } as const;

/** Anyone can sign up with a stranger's address. Codes are not notices, and have limits of their own. */
const unconfirmedMail: Allowance = { name: 'unconfirmed-mail', most: 10, minutes: 24 * 60 };

async function wasCancelledByOffice(db: Queryable, orderId: string, customerId: string) {
  const { action, byUserId } = statusEvents;
  const byAnother = and(eq(statusEvents.orderId, orderId), eq(action, 'cancel'), ne(byUserId, customerId));
  return (await db.$count(statusEvents, byAnother)) > 0;
}

const isSilenced = async (db: Queryable, recipient: Recipient, notice: Notice) =>
  !recipient.notify &&
  !neverSilenced.includes(notice.kind) &&
  !(notice.kind === 'orderCancelled' && (await wasCancelledByOffice(db, notice.orderId, recipient.id)));

/** Reads everything afresh, so that a retry follows a new email, a sign-out or a deletion. */
async function prepare({ db, clock, pusher }: Deps, userId: string, notice: Notice) {
  const user = await findRecipient(db, userId);
  const recipient =
    user && notice.kind === 'emailChanged' ? await atFormerEmail(db, user, notice.formerEmailId) : user;
  if (!recipient || (await isSilenced(db, recipient, notice))) return null;
  const company = await readCompany(db);
  const message = await wordNotice({ db, now: clock.now(), recipient, company }, notice);
  const devices = mailOnly.includes(notice.kind) ? [] : pusher.reachable(recipient.devices);
  return message && { kind: notice.kind, recipient, company, message, devices };
}
type Prepared = NonNullable<Awaited<ReturnType<typeof prepare>>>;

async function sendEmail(deps: Deps, { recipient, company, message }: Prepared) {
  const { mailer, settings } = deps;
  const { id, email, name, language } = recipient;
  if (!email) return;
  const { subject, body, details = [], action } = message;
  const t = translator(language);
  const greeting = name ? t('mail.greeting', { name: firstNameOf(name) }) : t('mail.greetingUnnamed');
  const blocks = [greeting, body, ...details];
  const link = { label: action.label, url: settings.publicUrl + action.path };
  await mailer.send({
    userId: id,
    to: email,
    ...renderEmail({ subject, blocks, action: link }, language, await readLetterhead(deps, company)),
  });
}

async function sendPush({ db, pusher }: Deps, { recipient, message }: Prepared, device: Device) {
  const { subject, body, pushBody, action } = message;
  const push = { userId: recipient.id, title: subject, body: pushBody ?? body, path: action.path };
  if ((await pusher.send(device, push)) === 'dead_token') await dropDevice(db, device);
}

/** Sends to a device, or with none by email, and says whether there is no more to do. */
async function trySend(deps: Deps, prepared: Prepared, device: Device | null) {
  const { email, emailConfirmed } = prepared.recipient;
  const rationed = device || emailConfirmed ? null : email;
  // Once the address has had its day's limit, important notices wait for tomorrow. The rest are not emailed.
  if (rationed && !(await noteAttempt(deps.db, deps.clock.now(), unconfirmedMail, rationed)))
    return !neverSilenced.includes(prepared.kind);
  try {
    await (device ? sendPush(deps, prepared, device) : sendEmail(deps, prepared));
    return true;
  } catch (err) {
    if (rationed) await forgiveAttempt(deps, unconfirmedMail, rationed);
    const about = {
      userId: prepared.recipient.id,
      kind: prepared.kind,
      channel: device?.platform ?? 'email',
    };
    deps.log.warn({ err, ...about }, 'A notification was not sent');
    return false;
  }
}

export async function notify(deps: Deps, { userId, notice }: { userId: string; notice: Notice }) {
  const prepared = await prepare(deps, userId, notice);
  if (!prepared) return;
  if (!prepared.recipient.email) return addPhoneCall(deps, userId, notice, prepared.message);

  const createdAt = deps.clock.now();
  const dueAt = nextTryAt(createdAt, createdAt);
  const byEmail = (await holdForSummary(deps, userId, notice)) ? [] : [null];
  await Promise.all(
    [...byEmail, ...prepared.devices].map(async (device) => {
      if (await trySend(deps, prepared, device)) return;
      await deps.db.insert(deliveries).values({ userId, notice, device, createdAt, dueAt });
    }),
  );
}

async function isOver(deps: Deps, { userId, notice, device, createdAt }: DeliveryRow) {
  const ageHours = (deps.clock.now().getTime() - createdAt.getTime()) / 3_600_000;
  if (ageHours >= (retryHours[notice.kind] ?? usualRetryHours)) {
    deps.log.error({ userId, kind: notice.kind }, 'A notification was given up');
    return true;
  }
  const prepared = await prepare(deps, userId, notice);
  if (!prepared || (device && !prepared.devices.some(({ token }) => token === device.token))) return true;
  return trySend(deps, prepared, device);
}

export async function retryDeliveries(deps: Deps) {
  const { db, clock } = deps;
  const claimed = await claimDue(deps, dueDeliveries, leaseMs);

  await Promise.all(
    claimed.map(async (delivery) => {
      const row = eq(deliveries.id, delivery.id);
      if (await isOver(deps, delivery)) await db.delete(deliveries).where(row);
      else
        await db
          .update(deliveries)
          .set({ dueAt: nextTryAt(clock.now(), delivery.createdAt) })
          .where(row);
    }),
  );
  return claimed.length;
}
