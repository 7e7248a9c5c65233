import { onlineManager, type QueryClient } from '@tanstack/react-query';
import { photoQueue } from '../photos/photoQueue';
import { keepJobCopiesAgreed } from './jobCopies';
import { isVisitOver, sendLeftNotes } from './sendWork';
import { workDrafts } from './workDrafts';

const lookEveryMs = 30_000;

/** Looks after what is on a Mower's phone until the returned function is called. */
export function startMowerWork(client: QueryClient, userId: string) {
  const sendNotes = () => void sendLeftNotes(client);
  void workDrafts.open(userId).then(sendNotes);
  const timer = setInterval(sendNotes, lookEveryMs);
  const stops = [
    () => clearInterval(timer),
    onlineManager.subscribe(sendNotes),
    keepJobCopiesAgreed(client, (id, order) => {
      if (workDrafts.state().drafts?.some((draft) => draft.orderId === id && isVisitOver(draft, order)))
        sendNotes();
    }),
    photoQueue.start(userId, (orderId) => client.invalidateQueries({ queryKey: [`/orders/${orderId}`] })),
    workDrafts.close,
  ];
  return () => stops.forEach((stop) => stop());
}
