import type { PhotoKind } from '@lawn/domain/types/photo';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import { useState } from 'react';
import { useJobsText } from '../../../providers/language/translations/useJobsText';
import { photoQueue } from '../../../services/photos/photoQueue';
import { takePhoto, type PhotoProblem, type PhotoSource } from '../../../services/photos/takePhoto';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Dialog } from '../../ui/Dialog';

type Props = { orderId: string; kind: PhotoKind; onClose: () => void };

export function AddPhotoDialog({ orderId, kind, onClose }: Props) {
  const t = useJobsText();
  const [busyWith, setBusyWith] = useState<PhotoSource | null>(null);
  const [problem, setProblem] = useState<PhotoProblem | 'notKept' | null>(null);

  // The dialog stays open beneath the picker, since iOS cannot show one while a dialog is closing.
  async function add(source: PhotoSource) {
    setProblem(null);
    setBusyWith(source);
    const taken = await takePhoto(source);
    if (taken && 'problem' in taken) setProblem(taken.problem);
    else if (taken) await photoQueue.add(orderId, kind, taken.uri).then(onClose, () => setProblem('notKept'));
    setBusyWith(null);
  }

  const from = (source: PhotoSource) => ({ busy: busyWith === source, onPress: () => void add(source) });
  return (
    <Dialog dismissable title={t(`addPhoto.${kind}`)} onClose={onClose}>
      {problem && <Banner tone="danger" message={t(`photoProblem.${problem}`)} />}
      <Button size="big" icon={Camera} label={t('takePhoto')} {...from('camera')} />
      <Button size="big" variant="secondary" icon={Images} label={t('choosePhoto')} {...from('library')} />
    </Dialog>
  );
}
