import { useEffect, useState } from 'react';
import { userStorage } from '../../services/cache';
import { useUser } from '../session/useUser';

/** A message being typed, which survives leaving the thread and restarting the app. */
export function useMessageDraft(threadKey: string) {
  const userId = useUser().id;
  const key = `draft.message.${threadKey}`;
  const [draft, setDraft] = useState<string>();

  useEffect(() => {
    void userStorage(userId)
      .get<string>(key)
      .then((saved) => setDraft((typed) => typed ?? saved ?? ''));
  }, [userId, key]);

  useEffect(() => {
    if (draft === undefined) return;
    const storage = userStorage(userId);
    void (draft ? storage.set(key, draft) : storage.remove(key));
  }, [userId, key, draft]);

  return [draft ?? '', setDraft] as const;
}
