import { createContext, use } from 'react';

export const InViewContext = createContext(true);

/** False on a screen that another covers, or in a tab that is not the chosen one. */
export const useIsInView = () => use(InViewContext);
