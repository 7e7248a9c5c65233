import { useQuery } from '@tanstack/react-query';
import { imageSource } from '../../services/files';
import { useWrite } from '../api/useWrite';
import { useIsInView } from '../navigation/useIsInView';

const pathOf = (orderId: string, photoId: string) => `/orders/${orderId}/photos/${photoId}`;

/** A photo never changes, so not even a write fetches it again. Its source means nothing after a restart. */
export const usePhotoSource = (orderId: string, photoId: string) =>
  useQuery({
    queryKey: [pathOf(orderId, photoId)],
    queryFn: () => imageSource(pathOf(orderId, photoId)),
    staleTime: 'static',
    subscribed: useIsInView(),
    meta: { persist: false },
  });

export const useRemovePhoto = (orderId: string, onSuccess: () => void) =>
  useWrite<string>((photoId) => ({ method: 'DELETE', path: pathOf(orderId, photoId) }), { onSuccess });
