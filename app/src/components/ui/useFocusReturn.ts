import { useLayoutEffect } from 'react';
import { focus } from '../../services/focus';

/**
 * A browser drops the focus of a control that is covered or disabled. This gives it back after. Where one thing may
 * follow another, pass its key: the focus then returns to the control that opened the last.
 */
export function useFocusReturn(isAway: boolean | string) {
  useLayoutEffect(() => (isAway ? focus.note() : undefined), [isAway]);
}
