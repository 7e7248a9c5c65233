import { useMutation, useQueryClient, type MutateOptions } from '@tanstack/react-query';
import { useRef } from 'react';
import { api, isUpload, type ApiRequest } from '../../services/api';
import { messageOf } from '../../services/apiFailures';
import { randomId } from '../../services/randomId';
import { isApiFailure, type ApiFailure } from '../../types/apiFailure';
import { useToast } from '../feedback/useToast';
import { useActingFor } from '../session/useActingFor';
import { queryKeyOf } from './useQueryBasics';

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

/** A change on the server: a POST unless `toRequest` says otherwise. Whatever is in view is fetched again after it. */
export function useWrite<Input = void, Reply = unknown>(
  toRequest: (input: Input) => ApiRequest,
  { store, refresh = [], quiet, onSuccess }: WriteOptions<Input, Reply> = {},
) {
  const client = useQueryClient();
  const customerId = useActingFor();
  const toast = useToast();
  const sendOnce = useSendOnce();

  const mutation = useMutation<Reply, ApiFailure, Input>({
    mutationFn(input) {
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

  const mutate = (input: Input, options?: MutateOptions<Reply, ApiFailure, Input>) =>
    void mutation.mutateAsync(input, options).catch((error) => {
      if (!quiet && !options?.onError) toast(messageOf(error), 'danger');
    });

  return { ...mutation, mutate };
}
