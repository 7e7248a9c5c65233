import type { ServiceCode } from '@lawn/domain/types/price';
import { useEffect, useState } from 'react';
import { useUser } from '../../providers/session/useUser';
import { userStorage } from '../../services/cache';

export type FinishDraft = {
  note: string;
  gateClosed: boolean;
  /** Why each service that was left undone was left. */
  reasons: Partial<Record<ServiceCode, string>>;
};

const blank: FinishDraft = { note: '', gateClosed: false, reasons: {} };

/** What a Mower has noted about a job under way. It is kept on the device, through a restart and with no signal. */
export function useFinishDraft(orderId: string, rescheduleCount: number) {
  const userId = useUser().id;
  // A second visit starts afresh: the gate that was closed last time says nothing of today.
  const name = `finish.${orderId}.${rescheduleCount}`;
  const [edited, setEdited] = useState<FinishDraft>();
  const [kept, setKept] = useState<FinishDraft | null>(null);
  useEffect(() => void userStorage(userId).get<FinishDraft>(name).then(setKept), [userId, name]);

  const draft = edited ?? kept ?? blank;
  return {
    draft,
    change(part: Partial<FinishDraft>) {
      const next = { ...draft, ...part };
      setEdited(next);
      void userStorage(userId).set(name, next);
    },
    discard: () => userStorage(userId).remove(name),
  };
}
