import { jobStatuses } from '@lawn/domain/services/orderTransitions';
import type { OrderDetail } from '@lawn/domain/types/order';
import type { ServiceCode } from '@lawn/domain/types/price';
import { reportTextLength, type ReportWork } from '@lawn/domain/types/workReport';
import { onlineManager, type QueryClient } from '@tanstack/react-query';
import { api } from '../api';
import { failureOf, isNotFound, mayPassLater } from '../apiFailures';
import { photoQueue } from '../photos/photoQueue';
import { randomId } from '../randomId';
import { serverClock } from '../serverClock';
import { showOrderEverywhere } from './jobCopies';
import { hasWork, workDrafts, type WorkDraft } from './workDrafts';

const drafts = () => workDrafts.state().drafts ?? [];

/** False once the Mower has edited the draft, or signed out. */
const isCurrent = (draft: WorkDraft) => drafts().includes(draft);

/** Null where the job has passed to someone else. */
const readOrder = (id: string) =>
  api('GET /orders/:id', { params: { id } }).catch((error: unknown) => {
    if (isNotFound(error)) return null;
    throw error;
  });

function reportOf({ rescheduleCount, done, note, gateClosed, reasons }: WorkDraft): ReportWork {
  const cut = (text: string) => text.slice(0, reportTextLength);
  return {
    rescheduleCount,
    done: done && {
      at: new Date(done.atMs).toISOString(),
      serviceByDate: done.serviceByDate,
      plannedDate: done.plannedDate,
    },
    seenTotalCents: done?.seenTotalCents,
    note: cut(note),
    gateClosed: gateClosed || undefined,
    undone: Object.entries<string | undefined>(reasons).flatMap(([code, reason]) =>
      reason === undefined ? [] : { serviceCode: code as ServiceCode, reason: cut(reason) },
    ),
  };
}

/** Settles the draft's time and Idempotency-Key, so that every retry is the same request. */
function readyToSend({ done, sendKey = randomId(), ...draft }: WorkDraft): WorkDraft {
  const errorMs = done?.isByPhoneClock ? serverClock.nowMs() - Date.now() : 0;
  const corrected = done && { ...done, atMs: done.atMs + errorMs, isByPhoneClock: false };
  return { ...draft, sendKey, done: corrected, refusal: undefined };
}

/** Throws a failure that is worth retrying. A refusal is saved on the draft, for the Mower to read. */
async function send(client: QueryClient, unsent: WorkDraft) {
  const draft = readyToSend(unsent);
  const { orderId, done, sendKey } = draft;
  await workDrafts.save(draft);
  try {
    const { outcome } = await api('POST /orders/:id/work-reports', {
      params: { id: orderId },
      body: reportOf(draft),
      idempotencyKey: sendKey,
    });
    // Read before the draft is removed: if the signal dropped in between, the stop would look undone.
    const order = await readOrder(orderId);
    if (!isCurrent(draft)) return null;
    showOrderEverywhere(client, orderId, order);
    await workDrafts.remove(draft);
    if (done && outcome === 'with_office')
      workDrafts.setWithOffice([...workDrafts.state().withOffice, done.number]);
    // A cancelled job takes photos only once it is known to have been worked on.
    photoQueue.retry(orderId);
    return outcome;
  } catch (error) {
    if (mayPassLater(error)) throw error;
    if (isCurrent(draft)) await workDrafts.save({ ...draft, refusal: failureOf(error).message });
    return null;
  }
}

/** Sends every stop that is marked done, in the order that they were done. Answers how many of them counted. */
export async function sendMarkedStops(client: QueryClient) {
  const marked = drafts()
    .filter(({ done }) => done)
    .sort((a, b) => (a.done?.atMs ?? 0) - (b.done?.atMs ?? 0));
  let counted = 0;
  try {
    for (const draft of marked) {
      const outcome = isCurrent(draft) && (await send(client, draft));
      if (outcome && outcome !== 'with_office') counted += 1;
    }
  } finally {
    void client.invalidateQueries();
  }
  return counted;
}

export const isVisitOver = ({ rescheduleCount }: WorkDraft, order: OrderDetail | null) =>
  !order || !jobStatuses.includes(order.status) || order.rescheduleCount > rescheduleCount;

async function sendIfLeftBehind(client: QueryClient, draft: WorkDraft) {
  if (!isVisitOver(draft, await readOrder(draft.orderId)) || !isCurrent(draft)) return;
  await (hasWork(draft) ? send(client, draft) : workDrafts.remove(draft));
}

let isSendingNotes = false;

/** Sends the notes and ticks whose Complete will never come: the job was delayed, cancelled, passed on or completed. */
export async function sendLeftNotes(client: QueryClient) {
  if (isSendingNotes) return;
  isSendingNotes = true;
  for (const draft of drafts().filter(({ done, refusal }) => !done && !refusal)) {
    // One that fails is still there for the next round.
    if (onlineManager.isOnline()) await sendIfLeftBehind(client, draft).catch(() => undefined);
  }
  isSendingNotes = false;
}
