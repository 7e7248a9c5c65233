import { useSession } from './useSession';

/** For hiding or explaining what only owners may do. The server decides who may do it. */
export const useIsOwner = () => useSession().user?.isOwner === true;
