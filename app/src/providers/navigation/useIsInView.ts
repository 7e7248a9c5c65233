import { createContext, use, useDeferredValue } from 'react';

export const InViewContext = createContext(true);

/**
 * False on a screen that another covers, or in a tab that is not the chosen one. It is false for a component's first
 * frame too, so that what it starts, such as a request, does not hold that frame up.
 */
export const useIsInView = () => useDeferredValue(use(InViewContext), false);
