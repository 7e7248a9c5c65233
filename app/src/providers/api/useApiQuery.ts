import type { ReadKey, Reply } from '@lawn/domain/types/routes/table';
import { useQuery } from '@tanstack/react-query';
import { sendCall } from '../../services/api';
import type { LastArgument } from '../../types/calls';
import { useQueryBasics, type QueryOptions } from './useQueryBasics';

/** A GET, cached on the device and kept fresh while its screen is in view. */
export function useApiQuery<Key extends ReadKey>(key: Key, ...[options]: LastArgument<QueryOptions<Key>>) {
  const { call, queryKey, pollMs, shared } = useQueryBasics(key, options);
  return useQuery<Reply<Key>>({
    ...shared,
    queryKey,
    queryFn: () => sendCall(key, call),
    refetchInterval: pollMs,
  });
}
