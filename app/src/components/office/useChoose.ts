import { useCallback } from 'react';
import { useNav } from '../../providers/navigation/useNav';

/** Shows a row's detail beside its list. It keeps its identity, so that the other rows are not drawn again. */
export function useChoose() {
  const nav = useNav();
  return useCallback((id?: string) => nav.setParams({ id }), [nav]);
}
