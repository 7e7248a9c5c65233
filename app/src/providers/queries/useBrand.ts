import { useApiQuery } from '../api/useApiQuery';
import { useWrite } from '../api/useWrite';
import { useCommonText } from '../language/translations/useCommonText';

/** The company's name is empty until it is known, so that no other name flashes first. */
export function useBrand() {
  const common = useCommonText();
  const { data, isError, isPaused } = useApiQuery('GET /brand', { pollMs: false, staleMs: 60_000 });
  return data ?? { name: isError || isPaused ? common('appName') : '', phone: null, logo: null };
}

export const useSetLogo = () =>
  useWrite('PUT /brand/logo', { store: 'GET /brand', request: (body: Blob) => ({ body }) });

export const useRemoveLogo = () => useWrite('DELETE /brand/logo', { store: 'GET /brand' });
