import { useQuery } from '@tanstack/react-query';
import { pathOf } from '../../services/api';
import { imageSource } from '../../services/files';
import { useWrite } from '../api/useWrite';
import { useIsInView } from '../navigation/useIsInView';
import type { PhotoHolder } from '../photos/usePhotoDrafts';

/** A photo never changes, so it is fetched once. Its source is valid only for this launch, so it is not stored. */
const useSourceAt = (path: string) =>
  useQuery({
    queryKey: [path],
    queryFn: () => imageSource(path),
    staleTime: 'static',
    subscribed: useIsInView(),
    meta: { persist: false },
  });

export const usePhotoSource = (id: string, photoId: string) =>
  useSourceAt(pathOf('GET /orders/:id/photos/:photoId', { id, photoId }));

export const useAttachedPhotoSource = ({ of, id }: PhotoHolder, photoId: string) =>
  useSourceAt(pathOf(`GET /${of}/:id/photos/:photoId`, { id, photoId }));

export const useRemovePhoto = (orderId: string, onSuccess: () => void) =>
  useWrite('DELETE /orders/:id/photos/:photoId', {
    request: (photoId: string) => ({ params: { id: orderId, photoId } }),
    onSuccess,
  });
