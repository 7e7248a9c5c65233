import { useState } from 'react';
import { useJobsText } from '../../../providers/language/translations/useJobsText';
import { Button, type ButtonProps } from '../../ui/Button';

type Props = Pick<ButtonProps, 'writes' | 'busy'> & { onRemove: () => void };

/** Asks in place, since it sits in a dialog and a second one cannot open over that. */
export function RemovePhotoButton({ onRemove, ...props }: Props) {
  const t = useJobsText();
  const [isAsking, setIsAsking] = useState(false);
  return isAsking ? (
    <Button variant="danger" label={t('removePhotoForGood')} onPress={onRemove} {...props} />
  ) : (
    <Button variant="secondary" label={t('removePhoto')} onPress={() => setIsAsking(true)} {...props} />
  );
}
