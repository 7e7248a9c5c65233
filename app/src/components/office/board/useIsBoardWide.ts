import { useLayout } from '../../../providers/theme/useLayout';

/** Whether the sidebar, a useful map and the list of routes fit side by side. */
export function useIsBoardWide() {
  const { width, fontScale } = useLayout();
  return width / fontScale >= 1040;
}
