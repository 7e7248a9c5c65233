import type { Job } from '@lawn/domain/types/order';
import { useSyncExternalStore } from 'react';
import { blankDraft, isSameVisit, workDrafts, type WorkDraft } from '../../services/work/workDrafts';

export const useWorkDrafts = () => useSyncExternalStore(workDrafts.subscribe, workDrafts.state);

/** Looks up, by order, a stop that was marked done with no signal and has not been sent. */
export function useDoneMarks() {
  const { drafts } = useWorkDrafts();
  return (orderId: string) => drafts?.find((draft) => draft.orderId === orderId && draft.done)?.done;
}

/** What a Mower has noted about this visit. It is kept on the device, through a restart and with no signal. */
export function useWorkDraft({ id, rescheduleCount }: Pick<Job, 'id' | 'rescheduleCount'>) {
  const visit = { orderId: id, rescheduleCount };
  const find = (drafts?: WorkDraft[]) =>
    drafts?.find((draft) => isSameVisit(draft, visit)) ?? blankDraft(visit);
  return {
    draft: find(useWorkDrafts().drafts),
    change: (part: Partial<WorkDraft>) =>
      workDrafts.save({
        ...find(workDrafts.state().drafts),
        sendKey: undefined,
        refusal: undefined,
        ...part,
      }),
    discard: () => workDrafts.remove(visit),
  };
}
