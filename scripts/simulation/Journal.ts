import type { ApiReply, Tap } from './types.ts';

/** A wish, however many times it was sent, and what came back. */
export type Entry = {
  tap: Tap;
  /** The server said yes to it. */
  wasGranted: boolean;
  /** Some send of it got no reply, so it may have taken effect unseen. */
  wasUnanswered: boolean;
  /** The orders that replies to it named. */
  orderIds: Set<string>;
};

/** What people asked for and were told. The books are held against this, and not only against themselves. */
export class Journal {
  readonly entries = new Map<string, Entry>();
  /** Replies that were wrong in themselves. */
  readonly problems: string[] = [];
  /** Each plan id with a first date of spring that its customer was told, joined by a space. */
  readonly wakeDates = new Set<string>();

  note(tap: Tap, reply: ApiReply | null) {
    const entry = this.entries.get(tap.key) ?? {
      tap,
      wasGranted: false,
      wasUnanswered: false,
      orderIds: new Set(),
    };
    this.entries.set(tap.key, entry);
    if (!reply) return void (entry.wasUnanswered = true);

    const { status, body } = reply;
    const complain = (what: string) => this.problems.push(`${tap.method} ${tap.path} (${tap.key}) ${what}`);
    entry.wasGranted ||= status < 300;
    if (status === 500 || status === 401) complain(`answered ${status}: ${JSON.stringify(body)}`);
    if (tap.kind !== 'confirm') return;

    const order = (status < 300 ? body : body.order) as { id: string; status: string } | undefined;
    if (order) entry.orderIds.add(order.id);
    if (entry.orderIds.size > 1) complain('gave two orders for one key');
    if (status < 300 && ['pending_payment', 'payment_failed'].includes(order!.status)) {
      complain(`succeeded with an order that is ${order!.status}`);
    }
  }
}
