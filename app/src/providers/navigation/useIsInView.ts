import { createContext, use, useDeferredValue } from 'react';

export const InViewContext = createContext(true);

/** False on a screen that another covers, or in a tab that is not the chosen one. */
export const useIsInView = () => use(InViewContext);

/** In view and already drawn, so that sending its requests does not hold up its first frame. */
export const useIsShown = () => useDeferredValue(useIsInView(), false);
