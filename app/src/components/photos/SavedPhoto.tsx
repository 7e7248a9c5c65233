import type { Photo } from '@lawn/domain/types/photo';
import type { ReactNode } from 'react';
import { usePhotoSource } from '../../providers/queries/usePhotos';
import { PhotoTile } from './PhotoTile';

type Props = { orderId: string; photo: Photo; children?: ReactNode };

export function SavedPhoto({ orderId, photo, children }: Props) {
  const { data, isError, isPaused } = usePhotoSource(orderId, photo.id);
  return (
    <PhotoTile kind={photo.kind} source={data ?? (isError || isPaused ? null : undefined)}>
      {children}
    </PhotoTile>
  );
}
