import { useSyncExternalStore } from 'react';
import { photoQueue } from '../../services/photos/photoQueue';

export const useUnsentPhotos = () => useSyncExternalStore(photoQueue.subscribe, photoQueue.list);
