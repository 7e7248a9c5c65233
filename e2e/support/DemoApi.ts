import { addDays, dayAt } from '@lawn/domain/services/days';
import type { Demo, OutboxItem, ProcessorMode } from '@lawn/domain/types/demo';
import type { Page } from '@lawn/domain/types/fields';
import type { OrderDetail } from '@lawn/domain/types/order';
import type { ConfirmOrder } from '@lawn/domain/types/orderRequests';
import type { PaymentMethod } from '@lawn/domain/types/payment';
import type { Plan } from '@lawn/domain/types/plan';
import type { Role, Session } from '@lawn/domain/types/user';
import type { Yard, YardInput } from '@lawn/domain/types/yard';
import { randomInt, randomUUID } from 'node:crypto';

export const demoPassword = 'green-grass-demo';

export type Homeowner = Session & { yard: Yard; card: PaymentMethod };

const zipIn: Record<string, string> = { OR: '97202', TX: '78704', WY: '82001' };

/** Sets tests up through the API of a running demo. Any refusal throws. */
export class DemoApi {
  readonly url: string;

  constructor(url: string) {
    this.url = url;
  }

  private send(as: Session | null, method: string, path: string, body?: unknown) {
    return fetch(`${this.url}/api${path}`, {
      method,
      headers: {
        ...(as && { Authorization: `Bearer ${as.token}` }),
        ...(body !== undefined && { 'Content-Type': 'application/json' }),
      },
      body: JSON.stringify(body),
    });
  }

  async call<T>(as: Session | null, method: string, path: string, body?: unknown): Promise<T> {
    const response = await this.send(as, method, path, body);
    const text = await response.text();
    if (!response.ok) throw new Error(`${method} ${path} answered ${response.status}: ${text}`);
    return JSON.parse(text || 'null') as T;
  }

  get<T>(as: Session | null, path: string) {
    return this.call<T>(as, 'GET', path);
  }

  post<T>(as: Session | null, path: string, body: unknown = {}) {
    return this.call<T>(as, 'POST', path, body);
  }

  /** The demo's own account for that role. */
  signIn(role: Role) {
    return this.post<Session>(null, '/auth/signin', { email: `${role}@example.com`, password: demoPassword });
  }

  /** A new homeowner with nothing yet. */
  signUp(overrides: { name?: string; email?: string; phone?: string } = {}) {
    const account = {
      name: 'Pat Rivera',
      email: `pat.${randomUUID().slice(0, 8)}@example.com`,
      password: demoPassword,
    };
    return this.post<Session>(null, '/auth/signup', { ...account, ...overrides });
  }

  /** A Small yard in Oregon, where there is no tax. Its street number tells it from other tests' yards. */
  aYard(owner: Session, overrides: Partial<YardInput> = {}) {
    const address = {
      line1: `${randomInt(1000, 99_999)} Alder Lane`,
      city: 'Portland',
      postalCode: zipIn[overrides.region ?? 'OR'],
    };
    return this.post<Yard>(owner, '/yards', {
      ...address,
      lat: 45.48,
      lng: -122.64,
      sizeTier: 'small',
      ...overrides,
    });
  }

  aCard(owner: Session) {
    return this.post<PaymentMethod>(owner, '/payment-methods', { nonce: 'fake-valid-nonce' });
  }

  /** A new homeowner who is ready to book. */
  async aHomeowner(
    yard: Partial<YardInput> = {},
    account: Parameters<DemoApi['signUp']>[0] = {},
  ): Promise<Homeowner> {
    const session = await this.signUp(account);
    return { ...session, yard: await this.aYard(session, yard), card: await this.aCard(session) };
  }

  /** The day that many days from today at the yard, by the demo's clock. */
  async dayAhead(yard: Yard, days: number) {
    const { now } = await this.get<Pick<Demo, 'now'>>(null, '/demo/clock');
    return addDays(dayAt(new Date(now), yard.timeZone ?? 'UTC'), days);
  }

  /** A scheduled mow at the server's own price, once it has its Mower. */
  async anOrder(owner: Homeowner, overrides: Partial<ConfirmOrder> = {}) {
    const booking = {
      yardId: owner.yard.id,
      paymentMethodId: owner.card.id,
      services: ['mow'],
      serviceByDate: await this.dayAhead(owner.yard, 4),
      ...overrides,
    };
    const mismatch = await this.send(owner, 'POST', '/orders/confirm', { ...booking, expectedTotalCents: 1 });
    const { totalCents = 1 } = (await mismatch.json()) as { totalCents?: number };
    const { id } = await this.post<OrderDetail>(owner, '/orders/confirm', {
      ...booking,
      expectedTotalCents: totalCents,
    });
    await this.advanceClock(0);
    return this.get<OrderDetail>(owner, `/orders/${id}`);
  }

  async aCompletedOrder(owner: Homeowner, overrides: Partial<ConfirmOrder> = {}) {
    const { id } = await this.anOrder(owner, overrides);
    const mower = await this.signIn('mower');
    await this.post(mower, `/orders/${id}/start`);
    await this.post(mower, `/orders/${id}/complete`);
    return this.get<OrderDetail>(owner, `/orders/${id}`);
  }

  /** A weekly mow at a Small yard with no tax, first due in four days, once that visit has its Mower. */
  async aPlan(owner: Homeowner) {
    const plan = await this.post<Plan>(owner, '/plans', {
      yardId: owner.yard.id,
      paymentMethodId: owner.card.id,
      services: ['mow'],
      serviceByDate: await this.dayAhead(owner.yard, 4),
      expectedTotalCents: 3000,
      everyWeeks: 1,
    });
    await this.advanceClock(0);
    return plan;
  }

  setProcessor(mode: ProcessorMode) {
    return this.post(null, '/demo/processor', { mode });
  }

  /** Answers once all that fell due has run, so zero hours finishes the queued work. */
  advanceClock(advanceHours: number) {
    return this.post(null, '/demo/clock', { advanceHours });
  }

  async outbox(email: string) {
    await this.advanceClock(0);
    return (await this.get<Page<OutboxItem>>(null, `/demo/outbox?email=${encodeURIComponent(email)}`)).items;
  }
}
