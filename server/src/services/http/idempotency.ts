import { eq, lt, sql } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';
import { hash, randomUUID } from 'node:crypto';
import type { Caller, RequestKey } from '../../types/caller.ts';
import type { Queryable, Tx } from '../../types/database.ts';
import type { Deps } from '../../types/deps.ts';
import { requestKeys } from '../../types/tables/http.ts';
import { prepared } from '../sql/prepared.ts';
import { Failure } from './Failure.ts';
import { badField } from './failures.ts';

const badKey = () =>
  badField('bad_input', 'Idempotency-Key', {
    en: 'An Idempotency-Key has 1 to 255 characters',
    es: 'Una Idempotency-Key tiene de 1 a 255 caracteres',
  });

export const keyReused = () =>
  new Failure(409, 'idempotency_key_reused', {
    en: 'That Idempotency-Key was already used for a different request',
    es: 'Esa Idempotency-Key ya se usó para otra solicitud',
  });

/** A version 8 UUID that is always the same for the same name. */
export function uuidFrom(name: string) {
  const hex = hash('sha256', name);
  return `${hex.slice(0, 8)}-${hex.slice(8, 12)}-8${hex.slice(13, 16)}-8${hex.slice(17, 20)}-${hex.slice(20, 32)}`;
}

const idOfKey = (userId: string, key: string) => uuidFrom(`${userId} ${key}`);

export const freshRequestKey = (): RequestKey => ({ id: randomUUID(), fingerprint: null });

export function requestKeyOf(request: FastifyRequest): RequestKey {
  const key = request.headers['idempotency-key'];
  if (key === undefined) return freshRequestKey();
  if (key.length < 1 || key.length > 255) throw badKey();
  const { userId, customerId } = request.caller;
  // The body may hold a password, which a bare hash would open to guessing. The token is stored nowhere.
  const secret = request.routeOptions.url?.startsWith('/api/auth/') ? request.headers.authorization : null;
  return {
    id: idOfKey(userId, String(key)),
    fingerprint: hash('sha256', JSON.stringify([request.url, customerId, request.body, secret]), 'base64url'),
  };
}

const claim = prepared('claim_request_key', (db) =>
  db
    .insert(requestKeys)
    .values({ id: sql.placeholder('id'), fingerprint: sql.placeholder('fingerprint') })
    .onConflictDoNothing()
    .returning({ id: requestKeys.id }),
);

/** Whether this request's work has committed, without claiming it: for a check before a call to a vendor. */
export async function wasDone(db: Queryable, { requestKey }: Caller) {
  if (!requestKey.fingerprint) return false;
  const [earlier] = await db.select().from(requestKeys).where(eq(requestKeys.id, requestKey.id));
  if (earlier && earlier.fingerprint !== requestKey.fingerprint) throw keyReused();
  return earlier !== undefined;
}

/**
 * Claims the caller's Idempotency-Key, and says whether its work was already done. The claim commits or rolls back
 * with the work, so a crash cannot part them, and a simultaneous repeat waits here for the first to finish.
 */
export async function isRepeat(tx: Tx, caller: Caller) {
  if (!caller.requestKey.fingerprint) return false;
  const claimed = await claim(tx, caller.requestKey);
  return claimed.length === 0 && wasDone(tx, caller);
}

/** Notes that the request took up an existing record, so that its repeats answer with that one. */
export async function pointKeyAt(tx: Tx, { requestKey }: Caller, recordId: string) {
  await tx.update(requestKeys).set({ recordId }).where(eq(requestKeys.id, requestKey.id));
}

/** The record that a repeated request made or took up. */
export async function recordIdOf(tx: Tx, { requestKey }: Caller) {
  const [earlier] = await tx.select().from(requestKeys).where(eq(requestKeys.id, requestKey.id));
  return earlier?.recordId ?? requestKey.id;
}

/** The record that a user's request with this key made or took up, or null where none has committed. */
export async function recordIdOfKey(db: Queryable, userId: string, key: string) {
  const [earlier] = await db
    .select()
    .from(requestKeys)
    .where(eq(requestKeys.id, idOfKey(userId, key)));
  return earlier ? (earlier.recordId ?? earlier.id) : null;
}

/** A key is honoured for 90 days. The sweep counts nothing as done, since forgetting one sets nothing in motion. */
export async function sweepOldRequestKeys({ db }: Deps) {
  await db.delete(requestKeys).where(lt(requestKeys.claimedAt, sql`now() - interval '90 days'`));
  return 0;
}
