import { useLayoutEffect } from 'react';
import { page } from '../../services/page';

/** A browser drops the focus of a control that is covered. This gives it back to a keyboard user after. */
export function useFocusReturn(isCovered: boolean) {
  useLayoutEffect(() => (isCovered ? page.noteKeyboardFocus() : undefined), [isCovered]);
}
