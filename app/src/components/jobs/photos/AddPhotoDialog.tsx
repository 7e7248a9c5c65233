import type { PhotoKind } from '@lawn/domain/types/photo';
import { useJobsText } from '../../../providers/language/translations/useJobsText';
import { photoQueue } from '../../../services/photos/photoQueue';
import { PhotoSourceDialog } from '../../photos/PhotoSourceDialog';

type Props = { orderId: string; kind: PhotoKind; onClose: () => void };

export function AddPhotoDialog({ orderId, kind, onClose }: Props) {
  const t = useJobsText();
  return (
    <PhotoSourceDialog
      title={t(`addPhoto.${kind}`)}
      onTaken={(uri) => photoQueue.add(orderId, kind, uri)}
      onClose={onClose}
    />
  );
}
