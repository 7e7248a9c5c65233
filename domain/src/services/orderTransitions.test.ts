import { expect, it } from 'vitest';
import { orderActionSchema, orderStatusSchema } from '../types/order.ts';
import { nextStatus, rolesFor } from './orderTransitions.ts';

/** Written out by status and doer, the other way round from the table. Whatever is absent must be refused. */
const unstarted = (status) => {
  const pricing = { change_price: status };
  const crew = { ...pricing, start: 'in_progress', weather_delay: 'rescheduled', no_access: 'rescheduled' };
  return {
    homeowner: { ...pricing, cancel: 'cancelled', reschedule: status, pay: status },
    mower: { ...crew, on_my_way: status, leave_for_office: 'rescheduled' },
    agent: { ...crew, cancel: 'cancelled', reschedule: status, assign: status, pay: status },
    system: { ...pricing, cancel: 'cancelled', decline: status, reschedule: status },
  };
};
const repricing = { change_price: 'in_progress' };
const finishing = {
  ...repricing,
  complete: 'completed',
  weather_delay: 'rescheduled',
  no_access: 'rescheduled',
};
const paying = { pay: 'pending_payment', cancel: 'cancelled' };

const allowed = {
  pending_payment: {
    homeowner: paying,
    agent: paying,
    system: { authorize: 'scheduled', decline: 'payment_failed', cancel: 'cancelled' },
  },
  payment_failed: {
    homeowner: { ...paying, reschedule: 'payment_failed' },
    agent: { ...paying, reschedule: 'payment_failed' },
    system: { cancel: 'cancelled' },
  },
  scheduled: unstarted('scheduled'),
  rescheduled: unstarted('rescheduled'),
  in_progress: {
    homeowner: repricing,
    system: repricing,
    mower: { ...finishing, leave_for_office: 'rescheduled' },
    agent: { ...finishing, cancel: 'cancelled', assign: 'in_progress' },
  },
  completed: {
    homeowner: { pay: 'completed', rate: 'completed', tip: 'completed' },
    agent: { pay: 'completed', refund: 'completed', write_off: 'completed', redo: 'completed' },
  },
  cancelled: { agent: { refund: 'cancelled' } },
};

const doers = ['homeowner', 'mower', 'agent', 'system'] as const;

it.each(orderStatusSchema.options.flatMap((status) => doers.map((doer) => [status, doer] as const)))(
  'allows exactly the listed actions on a %s order for the %s',
  (status, doer) => {
    const outcomes = orderActionSchema.options.map((action) => [action, nextStatus(status, action, doer)]);
    expect(Object.fromEntries(outcomes.filter(([, next]) => next))).toEqual(allowed[status][doer] ?? {});
  },
);

it('names the roles that may ever take an action', () => {
  expect(rolesFor('cancel')).toEqual(['homeowner', 'agent']);
  expect(rolesFor('refund')).toEqual(['agent']);
  expect(rolesFor('authorize')).toEqual([]);
});
