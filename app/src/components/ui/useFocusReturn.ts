import { useLayoutEffect } from 'react';
import { focus } from '../../services/focus';

/** A browser drops the focus of a control that is covered or disabled. This gives it back after. */
export function useFocusReturn(isAway: boolean) {
  useLayoutEffect(() => (isAway ? focus.note() : undefined), [isAway]);
}
