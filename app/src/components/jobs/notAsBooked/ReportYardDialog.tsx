import { isLargerSize } from '@lawn/domain/services/priceChanges';
import type { Job } from '@lawn/domain/types/order';
import { photoLimits } from '@lawn/domain/types/photo';
import { sizeTierSchema } from '@lawn/domain/types/price';
import type { YardReport } from '@lawn/domain/types/priceChange';
import Camera from 'lucide-react-native/icons/camera';
import { useState } from 'react';
import { useToast } from '../../../providers/feedback/useToast';
import { useDomainText } from '../../../providers/language/translations/useDomainText';
import { usePhotosText } from '../../../providers/language/translations/usePhotosText';
import { usePriceChangeText } from '../../../providers/language/translations/usePriceChangeText';
import { useOrderAction } from '../../../providers/queries/useOrders';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Dialog } from '../../ui/Dialog';
import { Text } from '../../ui/Text';
import { AddPhotoDialog } from '../photos/AddPhotoDialog';

type Props = { job: Job; reason: YardReport['reason']; photoCount: number; onClose: () => void };

/** The second of the two taps. It names no price, since that is the office's. */
export function ReportYardDialog({ job, reason, photoCount, onClose }: Props) {
  const t = usePriceChangeText();
  const photosText = usePhotosText();
  const names = useDomainText();
  const toast = useToast();
  const report = useOrderAction(job.id, 'price-change', { quiet: true });
  const [isAddingPhoto, setIsAddingPhoto] = useState(false);
  const name = job.customer.firstName;
  if (isAddingPhoto)
    return <AddPhotoDialog orderId={job.id} kind="before" onClose={() => setIsAddingPhoto(false)} />;

  const choices: { label: string; found: YardReport }[] =
    reason === 'overgrown'
      ? [{ label: t('askAbout', { name }), found: { reason } }]
      : sizeTierSchema.options
          .filter((size) => isLargerSize(size, job.sizeTier))
          .map((sizeTier) => ({
            label: t('itIs', { size: names(`size.${sizeTier}`) }),
            found: { reason, sizeTier },
          }));
  const onSuccess = () => {
    toast(t('asked', { name }));
    onClose();
  };
  return (
    <Dialog dismissable title={t(reason)} onClose={onClose}>
      <Text>{t('reportWhy', { name })}</Text>
      {photoCount < photoLimits.perOrder && (
        <Button
          size="big"
          variant="secondary"
          icon={Camera}
          label={photosText(photoCount > 0 ? 'addAnother' : 'add')}
          onPress={() => setIsAddingPhoto(true)}
        />
      )}
      {report.error && <Banner tone="danger" message={report.error.message} />}
      {choices.map(({ label, found }) => (
        <Button
          key={label}
          writes
          size="big"
          label={label}
          busy={report.isPending}
          onPress={() => report.mutate(found, { onSuccess })}
        />
      ))}
    </Dialog>
  );
}
