import { useEffect, useRef } from 'react';
import type { TextInstance } from 'react-native';
import { useIsInView } from '../../providers/navigation/useIsInView';
import { focus } from '../../services/focus';

/**
 * The props of a title from which a keyboard or a screen reader goes on, once it is in view. An eager one opens
 * beside or over the control that has the focus, and takes it from there the first time.
 */
export function useTitleFocus({ isEager }: { isEager: boolean }) {
  const ref = useRef<TextInstance>(null);
  const isInView = useIsInView();
  const isNew = useRef(true);
  useEffect(() => {
    if (!isInView || !ref.current) return;
    const callOff = focus.toTitle(ref.current, isEager && isNew.current);
    isNew.current = false;
    return callOff;
  }, [isInView, isEager]);
  return { ref, tabIndex: -1 as const };
}
