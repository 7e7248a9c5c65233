import { isSameSet } from '@lawn/domain/services/pricing';
import type { ImportRow } from '@lawn/domain/types/customerImport';
import type { ServiceCode } from '@lawn/domain/types/price';
import { eq, sql } from 'drizzle-orm';
import type { StoredCustomer, StoredPlan, StoredYard } from '../../types/customerImport.ts';
import type { Queryable } from '../../types/database.ts';
import { users } from '../../types/tables/auth.ts';
import { invitations } from '../../types/tables/office.ts';
import { usesApp } from '../office/readCustomer.ts';
import { nextVisitDate } from '../plans/rhythm.ts';

const storedYards = sql<StoredYard[]>`(
  select coalesce(json_agg(json_build_object(
    'id', id,
    'address', json_build_object('line1', line1, 'line2', line2, 'city', city, 'region', region, 'postalCode', postal_code),
    'sizeTier', size_tier, 'isSizeGuessed', is_size_guessed, 'gateNotes', gate_notes, 'hasDog', has_dog,
    'avoidWeekdays', avoid_weekdays, 'isDeleted', deleted_at is not null,
    'zipCheck', zip_check, 'confirmedSizeTier', confirmed_size_tier, 'largerThanSqFt', larger_than_sq_ft,
    'prices', set_prices || (
      select coalesce(jsonb_agg(jsonb_build_object('services', jsonb_build_array(line -> 'serviceCode'), 'priceCents', line -> 'priceCents')), '[]')
      from jsonb_array_elements(own_prices) as line),
    'plans', (
      select coalesce(json_agg(json_build_object(
        'id', id, 'services', services, 'everyWeeks', every_weeks, 'nextDate', next_date, 'status', status, 'pauseReason', pause_reason,
        'pausedUntil', paused_until, 'skippedDates', skipped_dates, 'preferredWeekday', preferred_weekday, 'restsInWinter', rests_in_winter
      ) order by created_at, id), '[]') from plans where plans.yard_id = yards.id)
  ) order by deleted_at nulls first, created_at, line1, id), '[]') from yards where owner_id = users.id)`;

const { id, role, name, email, phone, language, officeNotes } = users;

const storedColumns = {
  ...{ id, role, name, email, phone, language, officeNotes, usesApp },
  isEmailConfirmed: sql<boolean>`users.email_confirmed_at is not null`,
  wasInvited: sql<boolean>`invitations.sent_at is not null`,
  yards: storedYards,
};

/** Accounts with their yards and plans. */
export const selectStored = (db: Queryable) =>
  db.select(storedColumns).from(users).leftJoin(invitations, eq(invitations.customerId, users.id));

export const livePlans = (yard: StoredYard) => yard.plans.filter(({ status }) => status !== 'ended');

/** The plan that a row of the file is about. */
export const planFor = (yard: StoredYard, { planNumber = 1 }: ImportRow) => livePlans(yard)[planNumber - 1];

export const priceFor = (yard: StoredYard, services: ServiceCode[] | null) =>
  yard.prices.find((price) => isSameSet(price.services, services ?? []));

/** What is stored, as a file's row would say it. */
export function asRow(customer: StoredCustomer, yard?: StoredYard, plan?: StoredPlan): ImportRow {
  const services = plan?.services ?? yard?.prices[0]?.services ?? null;
  const price = yard && priceFor(yard, services);
  const planNumber = yard && plan ? livePlans(yard).indexOf(plan) + 1 : 1;
  return {
    row: 1,
    name: customer.name,
    email: customer.email,
    phone: customer.phone,
    language: customer.language,
    officeNotes: customer.officeNotes,
    address: yard?.address ?? null,
    sizeTier: yard?.sizeTier ?? null,
    isSizeGuessed: yard?.isSizeGuessed ?? false,
    gateNotes: yard?.gateNotes ?? '',
    hasDog: yard?.hasDog ?? false,
    avoidWeekdays: yard?.avoidWeekdays ?? [],
    services,
    everyWeeks: plan?.everyWeeks ?? null,
    nextDate: plan ? nextVisitDate(plan, [], plan.nextDate) : null,
    priceCents: price?.priceCents ?? null,
    otherPrices: yard?.prices.filter((other) => other !== price) ?? [],
    isStateOverruled: yard?.zipCheck === 'overruled',
    confirmedSizeTier: yard?.confirmedSizeTier ?? undefined,
    largerThanSqFt: yard?.largerThanSqFt ?? undefined,
    planNumber: planNumber > 1 ? planNumber : undefined,
    preferredWeekday: plan?.preferredWeekday ?? undefined,
    isAllYear: plan?.restsInWinter === false,
    isPaused: plan?.status === 'paused' && plan.pauseReason !== 'imported',
  };
}
