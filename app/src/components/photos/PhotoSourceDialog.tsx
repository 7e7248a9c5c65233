import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import { useState } from 'react';
import { useJobsText } from '../../providers/language/translations/useJobsText';
import { takePhoto, type PhotoProblem, type PhotoSource } from '../../services/photos/takePhoto';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';

type Props = { title: string; onTaken: (uri: string) => Promise<unknown>; onClose: () => void };

/** Takes a photo with the camera, or from the library. */
export function PhotoSourceDialog({ title, onTaken, onClose }: Props) {
  const t = useJobsText();
  const [busyWith, setBusyWith] = useState<PhotoSource | null>(null);
  const [problem, setProblem] = useState<PhotoProblem | 'notKept' | null>(null);

  // The dialog stays open beneath the picker, since iOS cannot show one while a dialog is closing.
  async function add(source: PhotoSource) {
    setProblem(null);
    setBusyWith(source);
    const taken = await takePhoto(source);
    if (taken && 'problem' in taken) setProblem(taken.problem);
    else if (taken) await onTaken(taken.uri).then(onClose, () => setProblem('notKept'));
    setBusyWith(null);
  }

  const from = (source: PhotoSource) => ({ busy: busyWith === source, onPress: () => void add(source) });
  return (
    <Dialog dismissable title={title} onClose={onClose}>
      {problem && <Banner tone="danger" message={t(`photoProblem.${problem}`)} />}
      <Button size="big" icon={Camera} label={t('takePhoto')} {...from('camera')} />
      <Button size="big" variant="secondary" icon={Images} label={t('choosePhoto')} {...from('library')} />
    </Dialog>
  );
}
