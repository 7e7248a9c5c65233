import { useQuery } from '@tanstack/react-query';
import { pathOf } from '../../services/api';
import { imageSource } from '../../services/files';
import { useWrite } from '../api/useWrite';
import { useIsInView } from '../navigation/useIsInView';

const photoPath = (id: string, photoId: string) => pathOf('GET /orders/:id/photos/:photoId', { id, photoId });

/** A photo never changes, so not even a write fetches it again. Its source means nothing after a restart. */
export const usePhotoSource = (orderId: string, photoId: string) =>
  useQuery({
    queryKey: [photoPath(orderId, photoId)],
    queryFn: () => imageSource(photoPath(orderId, photoId)),
    staleTime: 'static',
    subscribed: useIsInView(),
    meta: { persist: false },
  });

export const useRemovePhoto = (orderId: string, onSuccess: () => void) =>
  useWrite('DELETE /orders/:id/photos/:photoId', {
    request: (photoId: string) => ({ params: { id: orderId, photoId } }),
    onSuccess,
  });
