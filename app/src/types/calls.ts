import type { FileRouteKey, RouteKey, Sent } from '@lawn/domain/types/routes/table';

/** A property that is required only where its route cannot do without it. */
export type Part<Name extends string, Value> = [Value] extends [undefined]
  ? { [N in Name]?: undefined }
  : object extends Value
    ? { [N in Name]?: Value }
    : { [N in Name]: Value };

export type Body<Key extends RouteKey> = Key extends FileRouteKey ? Blob | Uint8Array : Sent<Key, 'body'>;

export type CallOptions = {
  /** For a Blob, in place of its own type. */
  contentType?: string;
  customerId?: string;
  idempotencyKey?: string;
  timeoutMs?: number;
  /** In place of the signed-in user's. */
  token?: string;
};

/** All that one call of a route takes. */
export type Call<Key extends RouteKey> = CallOptions &
  Part<'params', Sent<Key, 'params'>> &
  Part<'query', Sent<Key, 'query'>> &
  Part<'body', Body<Key>>;

/** A call of any route, as the plumbing sees it. */
export type AnyCall = CallOptions & { params?: unknown; query?: unknown; body?: unknown };

/** A last argument that can be left out when it has nothing required. */
export type LastArgument<Value> = object extends Value ? [value?: Value] : [value: Value];
