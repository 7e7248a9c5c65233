import { createContext, use } from 'react';

export const ActingForContext = createContext<string | undefined>(undefined);

/** The id of the customer that an agent is acting for on this screen. */
export const useActingFor = () => use(ActingForContext);
