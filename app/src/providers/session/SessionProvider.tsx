import type { Session, User } from '@lawn/domain/types/user';
import { createContext, useEffect, useMemo, useState, type ReactNode } from 'react';
import { setCredentials } from '../../services/api';
import { eraseUserStorage, openUserStorage } from '../../services/cache';
import { runSignOutTasks, type SessionEnd } from '../../services/signOutTasks';
import {
  endOnServer,
  finishSignOuts,
  forgetSession,
  ifStillStored,
  readSession,
  writeSession,
} from '../../services/storedSession';
import { useIsOnline } from '../connectivity/useIsOnline';

const unasked: SessionEnd = { keepsUnsentWork: true };

function sessionActions(show: (user: User | null) => void) {
  let current: Session | null = null;

  function adopt(session: Session | null) {
    current = session;
    setCredentials(session && { token: session.token, onRejected: () => void endSession(unasked) });
    if (session) openUserStorage(session.user.id);
    show(session?.user ?? null);
  }

  const eraseTraces = ({ user }: Session, end: SessionEnd) =>
    Promise.all([eraseUserStorage(user.id, end), runSignOutTasks(end)]);

  async function endSession(end: SessionEnd) {
    const leaving = current;
    adopt(null);
    if (!leaving) return;
    void endOnServer(leaving.token);
    await Promise.all([ifStillStored(leaving, forgetSession), eraseTraces(leaving, end)]);
  }

  const signOut = () => endSession({ keepsUnsentWork: false });

  /** Returns the session that this replaced, as the demo bar does. It stays valid, so it can be resumed. */
  async function signIn(session: Session) {
    const leaving = current?.user.id === session.user.id ? null : current;
    adopt(session);
    const [isKept] = await Promise.all([writeSession(session), leaving && eraseTraces(leaving, unasked)]);
    // If storing failed, the previous user's session is still there, and the next launch would open as them.
    if (!isKept) await forgetSession();
    return leaving;
  }

  function setUser(user: User) {
    if (current?.user.id !== user.id || JSON.stringify(user) === JSON.stringify(current.user)) return;
    const changed = (current = { ...current, user });
    show(user);
    void ifStillStored(changed, () => writeSession(changed));
  }

  return { restore: async () => adopt(await readSession()), signIn, signOut, setUser };
}

type SessionState = Omit<ReturnType<typeof sessionActions>, 'restore'> & { user: User | null };

export const SessionContext = createContext<SessionState | null>(null);

export function SessionProvider({ children }: { children: ReactNode }) {
  const [user, setUser] = useState<User | null>();
  const [actions] = useState(() => sessionActions(setUser));
  const isOnline = useIsOnline();

  useEffect(() => void actions.restore(), [actions]);
  useEffect(() => {
    if (isOnline) void finishSignOuts();
  }, [isOnline]);

  const state = useMemo(() => (user === undefined ? null : { ...actions, user }), [actions, user]);
  return state && <SessionContext value={state}>{children}</SessionContext>;
}
