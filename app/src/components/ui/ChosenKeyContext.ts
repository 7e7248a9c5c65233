import { createContext } from 'react';

/** The key of the row whose detail is open. Only the rows read it, so the list around them need not be drawn again. */
export const ChosenKeyContext = createContext<string | null>(null);
