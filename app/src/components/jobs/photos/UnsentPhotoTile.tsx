import { useEffect, useState } from 'react';
import type { ImageURISource } from 'react-native';
import { useJobsText } from '../../../providers/language/translations/useJobsText';
import { photoFiles } from '../../../services/photos/photoFiles';
import { photoQueue, type UnsentPhoto } from '../../../services/photos/photoQueue';
import { PhotoTile } from '../../photos/PhotoTile';
import { Chip } from '../../ui/Chip';
import { RemovePhotoButton } from './RemovePhotoButton';

const tones = { waiting: 'warning', sending: 'info', refused: 'danger', lost: 'danger' } as const;

export function UnsentPhotoTile({ photo: { id, kind, state } }: { photo: UnsentPhoto }) {
  const t = useJobsText();
  const [source, setSource] = useState<ImageURISource | null>();
  useEffect(() => {
    photoFiles.uri(id).then(
      (uri) => setSource({ uri }),
      () => setSource(null),
    );
  }, [id]);
  return (
    <PhotoTile
      kind={kind}
      source={source}
      badge={<Chip tone={tones[state]} label={t(`photoState.${state}`)} />}
    >
      <RemovePhotoButton busy={state === 'sending'} onRemove={() => void photoQueue.remove(id)} />
    </PhotoTile>
  );
}
