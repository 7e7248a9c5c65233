import type { ReadKey, Reply, Sent, WriteKey } from '@lawn/domain/types/routes/table';
import { useQueryClient, type MutateOptions } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { isUpload, pathOf, sendCall } from '../../services/api';
import { randomId } from '../../services/randomId';
import { isChangedBy, type Topics } from '../../services/topics';
import { isApiFailure, type ApiFailure } from '../../types/apiFailure';
import type { AnyCall, Body, Call, CallOptions, Part } from '../../types/calls';
import { useToast } from '../feedback/useToast';
import { useActingFor } from '../session/useActingFor';
import { queryKeyOf } from './useQueryBasics';
import { useTask } from './useTask';

type BodyInput<Key extends WriteKey> = Body<Key> extends undefined ? void : Body<Key>;

/** The input is the body, unless `request` makes the whole call from it. */
type Target<Key extends WriteKey, Input> =
  | (CallOptions & Part<'params', Sent<Key, 'params'>> & { request?: undefined })
  | { request: (input: Input) => Call<Key> };

type ReadOf<Value> = {
  [Key in ReadKey]: unknown extends Reply<Key> ? never : [Value] extends [Reply<Key>] ? Key : never;
}[ReadKey];

type WriteOptions<Key extends WriteKey, Input> = {
  /** A GET of the same record. The reply is cached as its answer, so that its screen needs no second call. */
  store?: ReadOf<Reply<Key>>;
  /** Reads that are fetched again before the write resolves, in view or not. They take the write's `params`. */
  refresh?: readonly ReadKey[];
  /** The screen shows `error` itself, so `mutate` raises no toast. */
  quiet?: boolean;
  onSuccess?: (reply: Reply<Key>, input: Input) => unknown;
};

const mayHaveWorked = (error: unknown) =>
  isApiFailure(error) && (error.kind === 'offline' || error.status >= 500);

/** Adds an Idempotency-Key to a request that has none. A retry after a lost reply reuses the key. */
function useSendOnce() {
  const unsettledKeys = useRef(new Map<string, string>());
  return async <Key extends WriteKey>(key: Key, call: AnyCall) => {
    if (isUpload(call.body)) return sendCall(key, { idempotencyKey: randomId(), ...call });
    const keys = unsettledKeys.current;
    const fingerprint = JSON.stringify([key, call]);
    const idempotencyKey = keys.get(fingerprint) ?? randomId();
    keys.set(fingerprint, idempotencyKey);
    try {
      const reply = await sendCall(key, { idempotencyKey, ...call });
      keys.clear();
      return reply;
    } catch (error) {
      if (!mayHaveWorked(error)) keys.delete(fingerprint);
      throw error;
    }
  };
}

/**
 * Shows a failed write as a toast. A write whose reply was lost may still have worked. The next refresh then
 * unmounts its button, which withdraws the toast.
 */
function useFailureToast() {
  const toast = useToast();
  const control = useRef<{ isGone?: boolean; withdraw?: () => void }>({});
  useEffect(() => {
    const { current } = control;
    current.isGone = false;
    return () => {
      current.isGone = true;
      current.withdraw?.();
    };
  }, []);
  return (failure: ApiFailure, hasRecordChanged: boolean) => {
    if (!mayHaveWorked(failure)) toast(failure.message, 'danger');
    // Leaving the screen unmounts the button too, so the toast is skipped only if the record also changed.
    else if (!(control.current.isGone && hasRecordChanged))
      control.current.withdraw = toast(failure.message, 'danger');
  };
}

/** A change on the server. Whatever shows what it changes is fetched again after it. */
export function useWrite<Key extends WriteKey, Input = BodyInput<Key>>(
  key: Key,
  writeOptions: Target<Key, Input> & NoInfer<WriteOptions<Key, Input>>,
) {
  const { request, store, refresh = [], quiet, onSuccess, ...fixed } = writeOptions;
  const client = useQueryClient();
  const customerId = useActingFor();
  const toastFailure = useFailureToast();
  const sendOnce = useSendOnce();

  const callOf = (input: Input) => (request ? request(input) : { ...fixed, body: input }) as AnyCall;
  const storeKeyOf = (read: ReadKey, params: unknown) => queryKeyOf(pathOf(read, params), customerId);

  const mutation = useTask<Input, Reply<Key>>({
    run: async (input) => sendOnce(key, { customerId, ...callOf(input) }),
    async onSuccess(reply, input) {
      if (store) client.setQueryData<unknown>(storeKeyOf(store, reply), reply);
      void client.invalidateQueries({
        predicate: ({ meta }) => isChangedBy(key, meta?.topics as Topics | undefined),
      });
      const paths = refresh.map((read) => pathOf(read, callOf(input).params));
      await client.refetchQueries(
        {
          predicate: ({ queryKey }) =>
            queryKey[1] === (customerId ?? null) && paths.includes(String(queryKey[0])),
        },
        { cancelRefetch: false },
      );
      await onSuccess?.(reply, input);
    },
    // A refusal often means that the screen is behind the server.
    onError: () => void client.invalidateQueries(),
  });

  const mutate = (input: Input, options?: MutateOptions<Reply<Key>, ApiFailure, Input>) => {
    const stored = () => store && client.getQueryData(storeKeyOf(store, callOf(input).params));
    const before = stored();
    mutation.mutateAsync(input, options).catch((failure: ApiFailure) => {
      if (!quiet && !options?.onError) toastFailure(failure, stored() !== before);
    });
  };

  return { ...mutation, mutate };
}
