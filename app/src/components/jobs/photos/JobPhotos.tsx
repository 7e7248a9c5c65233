import { photoKindSchema, type Order } from '@lawn/domain/types/order';
import { photoLimits, type Photo, type PhotoKind } from '@lawn/domain/types/photo';
import Camera from 'lucide-react-native/icons/camera';
import { useState } from 'react';
import { useJobsText } from '../../../providers/language/translations/useJobsText';
import { usePhotosText } from '../../../providers/language/translations/usePhotosText';
import { useUnsentPhotos } from '../../../providers/photos/useUnsentPhotos';
import { useRemovePhoto } from '../../../providers/queries/usePhotos';
import { photoQueue } from '../../../services/photos/photoQueue';
import { SavedPhoto } from '../../photos/SavedPhoto';
import { Row } from '../../ui/Row';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { ActionTile, ActionTiles } from '../ActionTile';
import { AddPhotoDialog } from './AddPhotoDialog';
import { RemovePhotoButton } from './RemovePhotoButton';
import { UnsentPhotoTile } from './UnsentPhotoTile';
import { UploadNotices } from './UploadNotices';

type Props = { order: Pick<Order, 'id' | 'status'>; saved: Photo[] | undefined };

/** A job's photos, sent or not, and the buttons that add one. Those work with no signal. */
export function JobPhotos({ order, saved = [] }: Props) {
  const t = useJobsText();
  const photosText = usePhotosText();
  const remove = useRemovePhoto(order.id, () => photoQueue.retry(order.id));
  const unsent = useUnsentPhotos().filter(({ orderId }) => orderId === order.id);
  const [adding, setAdding] = useState<PhotoKind | null>(null);
  const count = saved.length + unsent.length;
  const isStarted = order.status === 'in_progress' || order.status === 'completed';

  return (
    <Section title={photosText('title')}>
      {count > 0 && (
        <Row wrap gap="sm" align="stretch">
          {saved.map((photo) => (
            <SavedPhoto key={photo.id} orderId={order.id} photo={photo}>
              {order.status !== 'completed' && (
                <RemovePhotoButton writes busy={remove.isPending} onRemove={() => remove.mutate(photo.id)} />
              )}
            </SavedPhoto>
          ))}
          {unsent.map((photo) => (
            <UnsentPhotoTile key={photo.id} photo={photo} />
          ))}
        </Row>
      )}
      <UploadNotices orderId={order.id} />
      {count < photoLimits.perOrder ? (
        <ActionTiles>
          {photoKindSchema.options
            .filter((kind) => isStarted || kind === 'before')
            .map((kind) => (
              <ActionTile
                key={kind}
                icon={Camera}
                label={t(`addPhoto.${kind}`)}
                onPress={() => setAdding(kind)}
              />
            ))}
        </ActionTiles>
      ) : (
        <Text tone="muted">{t('photosFull', { most: photoLimits.perOrder })}</Text>
      )}
      {adding && <AddPhotoDialog orderId={order.id} kind={adding} onClose={() => setAdding(null)} />}
    </Section>
  );
}
