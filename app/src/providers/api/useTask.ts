import { useMutation } from '@tanstack/react-query';
import { failureOf } from '../../services/apiFailures';
import type { ApiFailure } from '../../types/apiFailure';

type Task<Input, Reply> = {
  run: (input: Input) => Promise<Reply>;
  onSuccess?: (reply: Reply, input: Input) => Promise<unknown>;
  onError?: (failure: ApiFailure) => unknown;
};

function fail(error: unknown): never {
  throw failureOf(error);
}

/** A mutation whose `error` is always fit to show, even where it was the device that failed. */
export const useTask = <Input = void, Reply = unknown>({ run, onSuccess, onError }: Task<Input, Reply>) =>
  useMutation<Reply, ApiFailure, Input>({
    mutationFn: (input) => run(input).catch(fail),
    onSuccess: (reply, input) => onSuccess?.(reply, input).catch(fail),
    onError,
  });
