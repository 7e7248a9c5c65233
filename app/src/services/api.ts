import type { FailureBody } from '@lawn/domain/types/fields';
import type { Method } from '@lawn/domain/types/routes/route';
import type { Reply, RouteKey } from '@lawn/domain/types/routes/table';
import { isApiFailure } from '../types/apiFailure';
import type { AnyCall, Call, CallOptions, LastArgument } from '../types/calls';
import { offlineFailure, refusal } from './apiFailures';
import { apiRoot } from './apiRoot';
import { currentLanguage } from './i18n';
import { markUnreachable } from './reachability';
import { serverClock } from './serverClock';

export type ApiRequest = CallOptions & {
  method?: Method;
  path: string;
  query?: object;
  /** Sent as JSON, or as an upload if it is FormData, a Blob or bytes. */
  body?: unknown;
};

const defaultTimeoutMs = 10_000;
const uploadTimeoutMs = 120_000;
const gatewayStatuses = [502, 504];

type Credentials = { token: string; onRejected: () => void };
let credentials: Credentials | null = null;

export function setCredentials(next: Credentials | null) {
  credentials = next;
}

export function apiUrl(path: string, query: object = {}) {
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
    method,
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

/** A route's path, with its parameters filled in. */
export const pathOf = (key: RouteKey, params?: unknown) =>
  key.slice(key.indexOf('/')).replace(/:(\w+)/g, (_, name: string) => `${Object(params)[name]}`);

export function requestOf(key: RouteKey, { params, query, body, ...options }: AnyCall = {}): ApiRequest {
  const method = key.slice(0, key.indexOf(' ')) as Method;
  const hasBody = method !== 'GET' && method !== 'DELETE';
  return {
    ...options,
    method,
    path: pathOf(key, params),
    query: query ?? {},
    body: hasBody ? (body ?? {}) : undefined,
  };
}

/** For the hooks, whose own types have checked the call. */
export const sendCall = <Key extends RouteKey>(key: Key, call?: AnyCall) =>
  callApi<Reply<Key>>(requestOf(key, call), async (response) =>
    JSON.parse((await response.text()) || 'null'),
  );

export const api = <Key extends RouteKey>(key: Key, ...[call]: LastArgument<Call<Key>>) =>
  sendCall(key, call as AnyCall);
