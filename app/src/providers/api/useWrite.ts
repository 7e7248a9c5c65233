import { useQueryClient, type MutateOptions } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { api, isUpload, type ApiRequest } from '../../services/api';
import { randomId } from '../../services/randomId';
import { isApiFailure, type ApiFailure } from '../../types/apiFailure';
import { useToast } from '../feedback/useToast';
import { useActingFor } from '../session/useActingFor';
import { queryKeyOf } from './useQueryBasics';
import { useTask } from './useTask';

type WriteOptions<Input, Reply> = {
  /** The path that would answer with this reply, so that its screen needs no second call. */
  store?: string | ((reply: Reply) => string);
  /** Paths that are fetched again before the write resolves, in view or not. */
  refresh?: string[];
  /** The screen shows `error` itself, so `mutate` raises no toast. */
  quiet?: boolean;
  onSuccess?: (reply: Reply, input: Input) => unknown;
};

const mayHaveWorked = (error: unknown) =>
  isApiFailure(error) && (error.kind === 'offline' || error.status >= 500);

/** Unless a request brings its own Idempotency-Key, it gets one that stays the same until its outcome is known. */
function useSendOnce() {
  const unsettledKeys = useRef(new Map<string, string>());
  return async <Reply>(request: ApiRequest) => {
    if (isUpload(request.body)) return api<Reply>({ idempotencyKey: randomId(), ...request });
    const keys = unsettledKeys.current;
    const fingerprint = JSON.stringify(request);
    const idempotencyKey = keys.get(fingerprint) ?? randomId();
    keys.set(fingerprint, idempotencyKey);
    try {
      const reply = await api<Reply>({ idempotencyKey, ...request });
      keys.clear();
      return reply;
    } catch (error) {
      if (!mayHaveWorked(error)) keys.delete(fingerprint);
      throw error;
    }
  };
}

/** A write whose reply was lost may have worked. Its control then goes, and the toast that said otherwise goes with it. */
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
    // A control also goes when its screen is left, and that user must still hear of the failure.
    else if (!(control.current.isGone && hasRecordChanged))
      control.current.withdraw = toast(failure.message, 'danger');
  };
}

/** A change on the server: a POST unless `toRequest` says otherwise. Whatever is in view is fetched again after it. */
export function useWrite<Input = void, Reply = unknown>(
  toRequest: (input: Input) => ApiRequest,
  { store, refresh = [], quiet, onSuccess }: WriteOptions<Input, Reply> = {},
) {
  const client = useQueryClient();
  const customerId = useActingFor();
  const toastFailure = useFailureToast();
  const sendOnce = useSendOnce();

  const mutation = useTask<Input, Reply>({
    async run(input) {
      const { method = 'POST', body = method === 'DELETE' ? undefined : {}, ...rest } = toRequest(input);
      return sendOnce<Reply>({ customerId, method, body, ...rest });
    },
    async onSuccess(reply, input) {
      if (store)
        client.setQueryData(queryKeyOf(typeof store === 'string' ? store : store(reply), customerId), reply);
      void client.invalidateQueries();
      await client.refetchQueries(
        {
          predicate: ({ queryKey }) =>
            queryKey[1] === (customerId ?? null) && refresh.includes(String(queryKey[0])),
        },
        { cancelRefetch: false },
      );
      await onSuccess?.(reply, input);
    },
    // A refusal often means that the screen is behind the server.
    onError: () => void client.invalidateQueries(),
  });

  const stored = () => typeof store === 'string' && client.getQueryData(queryKeyOf(store, customerId));
  const mutate = (input: Input, options?: MutateOptions<Reply, ApiFailure, Input>) => {
    const before = stored();
    mutation.mutateAsync(input, options).catch((failure: ApiFailure) => {
      if (!quiet && !options?.onError) toastFailure(failure, stored() !== before);
    });
  };

  return { ...mutation, mutate };
}
