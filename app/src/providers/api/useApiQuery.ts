import { useQuery } from '@tanstack/react-query';
import { api } from '../../services/api';
import { useQueryBasics, type QueryOptions } from './useQueryBasics';

/** A GET, cached on the device and kept fresh while its screen is in view. A null path waits. */
export function useApiQuery<T>(path: string | null, options: QueryOptions = {}) {
  const { request, queryKey, pollMs, shared } = useQueryBasics(path, options);
  return useQuery<T>({ ...shared, queryKey, queryFn: () => api<T>(request), refetchInterval: pollMs });
}
