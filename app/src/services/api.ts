import type { FailureBody } from '@lawn/domain/types/fields';
import { isApiFailure } from '../types/apiFailure';
import { offlineFailure, refusal } from './apiFailures';
import { apiRoot } from './apiRoot';
import { currentLanguage } from './i18n';
import { markUnreachable } from './reachability';
import { serverClock } from './serverClock';

export type Query = Record<string, string | number | boolean | null | undefined>;

export type ApiRequest = {
  method?: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  query?: Query;
  /** Sent as JSON, or as an upload if it is FormData, a Blob or bytes. */
  body?: unknown;
  /** For a Blob, in place of its own type. */
  contentType?: string;
  customerId?: string;
  idempotencyKey?: string;
  timeoutMs?: number;
  /** In place of the signed-in user's. */
  token?: string;
};

const defaultTimeoutMs = 10_000;
const uploadTimeoutMs = 120_000;
const gatewayStatuses = [502, 504];

type Credentials = { token: string; onRejected: () => void };
let credentials: Credentials | null = null;

export function setCredentials(next: Credentials | null) {
  credentials = next;
}

export function apiUrl(path: string, query: Query = {}) {
  const pairs = Object.entries(query)
    .filter(([, value]) => value !== undefined && value !== null && value !== '')
    .map(([name, value]) => `${name}=${encodeURIComponent(String(value))}`);
  return `${apiRoot}${path}${pairs.length > 0 ? `?${pairs.join('&')}` : ''}`;
}

export const authHeaders = (token = credentials?.token): Record<string, string> => ({
  'Accept-Language': currentLanguage(),
  ...(token && { Authorization: `Bearer ${token}` }),
});

export const isUpload = (body: unknown) =>
  body instanceof FormData || body instanceof Blob || body instanceof Uint8Array;

function fetchOptions({
  method,
  body,
  contentType,
  customerId,
  idempotencyKey,
  token,
}: ApiRequest): RequestInit {
  const isJson = body !== undefined && !isUpload(body);
  return {
    method: method ?? (body === undefined ? 'GET' : 'POST'),
    headers: {
      ...authHeaders(token),
      ...(isJson && { 'Content-Type': 'application/json' }),
      ...(body instanceof Uint8Array && { 'Content-Type': 'application/octet-stream' }),
      ...(contentType && { 'Content-Type': contentType }),
      ...(customerId && { 'X-Customer-Id': customerId }),
      ...(idempotencyKey && { 'Idempotency-Key': idempotencyKey }),
    },
    body: isJson ? JSON.stringify(body) : (body as RequestInit['body']),
  };
}

/** Calls the API and reads a good reply with `read`. Anything else is thrown as an ApiFailure. */
export async function callApi<T>(request: ApiRequest, read: (response: Response) => Promise<T>): Promise<T> {
  const sentWith = request.token ? null : credentials;
  const abort = new AbortController();
  const timeoutMs = request.timeoutMs ?? (isUpload(request.body) ? uploadTimeoutMs : defaultTimeoutMs);
  const timer = setTimeout(() => abort.abort(), timeoutMs);
  try {
    const response = await fetch(apiUrl(request.path, request.query), {
      ...fetchOptions(request),
      signal: abort.signal,
    });
    if (response.ok) {
      const reply = await read(response);
      // A stored reply, such as a photo, carries the time when it was first sent.
      if (!/max-age=[1-9]/.test(response.headers.get('Cache-Control') ?? ''))
        serverClock.sync(response.headers.get('X-Server-Time'));
      return reply;
    }
    const body = (await response.json().catch(() => ({}))) as Partial<FailureBody>;
    if (!body.error && gatewayStatuses.includes(response.status)) throw new Error('The server is down');
    // A late answer to the last user's call must not sign out the next user.
    const isMistyped = body.error?.code.startsWith('wrong_');
    if (response.status === 401 && !isMistyped && sentWith === credentials) sentWith?.onRejected();
    throw refusal(response.status, body);
  } catch (error) {
    if (isApiFailure(error)) throw error;
    markUnreachable();
    throw offlineFailure();
  } finally {
    clearTimeout(timer);
  }
}

export const api = <T = void>(request: ApiRequest) =>
  callApi(request, async (response) => {
    const text = await response.text();
    return (text ? JSON.parse(text) : null) as T;
  });
