import { useApiQuery } from '../api/useApiQuery';
import { usePagedQuery } from '../api/usePagedQuery';
import { useTask } from '../api/useTask';
import { useWrite } from '../api/useWrite';

export const useMoveIn = () => useApiQuery('GET /office/move-in', { pollMs: 30_000 });

export const useCustomersToPhone = () => usePagedQuery('GET /office/move-in/to-phone', { pollMs: 30_000 });

/** Goes on until nobody is left to invite, and gives how many were. */
export function useInviteWaiting() {
  const inviteSome = useWrite('POST /office/move-in/invite', {});
  return useTask<void, number>({
    async run() {
      for (let count = 0; ;) {
        const { invited } = await inviteSome.mutateAsync();
        if (invited === 0) return count;
        count += invited;
      }
    },
  });
}
