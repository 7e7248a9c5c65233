import { sidebarWidth } from '../../providers/theme/tokens';
import { useLayout } from '../../providers/theme/useLayout';

// The sidebar, the list and a readable detail.
const minWidth = 1040;

/** How an office screen shares the window between a list and its detail. Widths are as at the normal text size. */
export function useSplit(listWidth: number) {
  const { width, fontScale, isWide } = useLayout();
  const windowWidth = width / fontScale;
  const isSplit = windowWidth >= minWidth;
  return { isSplit, detailWidth: windowWidth - (isWide ? sidebarWidth : 0) - (isSplit ? listWidth : 0) };
}
