import type { Session, User } from '@lawn/domain/types/user';
import { createContext, useEffect, useMemo, useState, type ReactNode } from 'react';
import { setCredentials } from '../../services/api';
import { eraseUserStorage, openUserStorage } from '../../services/cache';
import { runSignOutTasks } from '../../services/signOutTasks';
import {
  endOnServer,
  finishSignOuts,
  forgetSession,
  readSession,
  writeSession,
} from '../../services/storedSession';
import { useIsOnline } from '../connectivity/useIsOnline';

function sessionActions(show: (user: User | null) => void) {
  let current: Session | null = null;

  function adopt(session: Session | null) {
    current = session;
    setCredentials(session && { token: session.token, onRejected: () => void signOut() });
    if (session) openUserStorage(session.user.id);
    show(session?.user ?? null);
  }

  async function leave({ token, user }: Session, keepsToken = false) {
    if (!keepsToken) void endOnServer(token);
    await Promise.all([eraseUserStorage(user.id), runSignOutTasks()]);
  }

  async function signOut() {
    const leaving = current;
    adopt(null);
    await Promise.all([forgetSession(), leaving && leave(leaving)]);
  }

  /** Takes the place of whoever was signed in, and ends their session unless it is to be resumed. */
  async function switchTo(session: Session, { keepsLastToken }: { keepsLastToken: boolean }) {
    const leaving = current?.user.id === session.user.id ? null : current;
    adopt(session);
    await Promise.all([writeSession(session), leaving && leave(leaving, keepsLastToken)]);
  }

  const signIn = (session: Session) => switchTo(session, { keepsLastToken: false });

  function setUser(user: User) {
    if (current?.user.id !== user.id || JSON.stringify(user) === JSON.stringify(current.user)) return;
    current = { ...current, user };
    show(user);
    void writeSession(current);
  }

  return { restore: async () => adopt(await readSession()), signIn, switchTo, signOut, setUser };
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
