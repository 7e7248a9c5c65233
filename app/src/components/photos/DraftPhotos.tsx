import { photoLimits } from '@lawn/domain/types/photo';
import Camera from 'lucide-react-native/icons/camera';
import { useState } from 'react';
import { usePhotosText } from '../../providers/language/translations/usePhotosText';
import type { PhotoDrafts } from '../../providers/photos/usePhotoDrafts';
import { Button } from '../ui/Button';
import { Row } from '../ui/Row';
import { PhotoSourceDialog } from './PhotoSourceDialog';
import { PhotoTile } from './PhotoTile';

type Props = { photos: PhotoDrafts; /** How many it has already. */ savedCount?: number };

/** The photos that will go with a ticket or a quote, and the button that adds one. */
export function DraftPhotos({ photos: { drafts, add, remove }, savedCount = 0 }: Props) {
  const t = usePhotosText();
  const [isAdding, setIsAdding] = useState(false);
  return (
    <>
      {drafts.length > 0 && (
        <Row wrap gap="sm" align="stretch" role="group" aria-label={t('title')}>
          {drafts.map(({ id, source }) => (
            <PhotoTile key={id} kind="attached" source={source}>
              <Button variant="danger" label={t('remove')} onPress={() => remove(id)} />
            </PhotoTile>
          ))}
        </Row>
      )}
      {savedCount + drafts.length < photoLimits.attached && (
        <Button
          variant="secondary"
          size="small"
          icon={Camera}
          label={t('add')}
          onPress={() => setIsAdding(true)}
        />
      )}
      {isAdding && <PhotoSourceDialog title={t('add')} onTaken={add} onClose={() => setIsAdding(false)} />}
    </>
  );
}
