import type { OrderDetail } from '@lawn/domain/types/order';
import { usePhotosText } from '../../providers/language/translations/usePhotosText';
import { Row } from '../ui/Row';
import { SavedPhoto } from './SavedPhoto';

/** An order's photos, the ones from before first. With none it draws nothing. */
export function PhotoGallery({ order }: { order: Pick<OrderDetail, 'id' | 'photos'> }) {
  const t = usePhotosText();
  if (order.photos.length === 0) return null;
  const inOrder = [...order.photos].sort((a, b) => Number(a.kind === 'after') - Number(b.kind === 'after'));
  return (
    <Row wrap gap="sm" align="stretch" role="group" aria-label={t('title')}>
      {inOrder.map((photo) => (
        <SavedPhoto key={photo.id} orderId={order.id} photo={photo} />
      ))}
    </Row>
  );
}
