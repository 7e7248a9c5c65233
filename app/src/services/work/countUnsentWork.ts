import { photoQueue } from '../photos/photoQueue';
import { hasWork, workDrafts } from './workDrafts';

export const countUnsentWork = () => ({
  photos: photoQueue.list().length,
  jobs: workDrafts.state().drafts?.filter(hasWork).length ?? 0,
});
