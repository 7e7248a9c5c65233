import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useJobsText } from '../../../providers/language/translations/useJobsText';
import { useUnsentPhotos } from '../../../providers/photos/useUnsentPhotos';
import { space } from '../../../providers/theme/tokens';
import { photoQueue } from '../../../services/photos/photoQueue';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Row } from '../../ui/Row';

/** What has not reached the server, of one job's photos or of all. */
export function UploadNotices({ orderId }: { orderId?: string }) {
  const t = useJobsText();
  const unsent = useUnsentPhotos().filter((photo) => orderId === undefined || photo.orderId === orderId);
  const waiting = unsent.filter(({ state }) => state === 'waiting');
  const stuck = unsent.filter(({ state }) => state === 'refused' || state === 'lost');
  return (
    <>
      {waiting.length > 0 && (
        <Banner
          icon={CloudUpload}
          message={t('photosWaiting', { count: waiting.length })}
          action={{ label: t('sendNow'), writes: true, onPress: () => void photoQueue.sendWaiting() }}
        />
      )}
      {stuck.map(({ id, orderId: photosOrderId, state, refusal }) => (
        <Banner key={id} tone="danger" title={t('photoStuck')} message={refusal ?? t('photoLost')}>
          <Row wrap stacks gap="sm" style={{ marginTop: space.sm }}>
            {state === 'refused' && (
              <Button
                writes
                size="small"
                variant="secondary"
                label={t('sendAgain')}
                onPress={() => photoQueue.retry(photosOrderId)}
              />
            )}
            <Button
              size="small"
              variant="secondary"
              label={t('removePhoto')}
              onPress={() => void photoQueue.remove(id)}
            />
          </Row>
        </Banner>
      ))}
    </>
  );
}
