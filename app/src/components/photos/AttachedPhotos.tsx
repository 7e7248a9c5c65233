import { useTask } from '../../providers/api/useTask';
import { usePhotosText } from '../../providers/language/translations/usePhotosText';
import { usePhotoDrafts, type PhotoHolder } from '../../providers/photos/usePhotoDrafts';
import { useAttachedPhotoSource } from '../../providers/queries/usePhotos';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Row } from '../ui/Row';
import { DraftPhotos } from './DraftPhotos';
import { PhotoTile } from './PhotoTile';

function AttachedPhoto({ holder, photoId }: { holder: PhotoHolder; photoId: string }) {
  const { data, isError, isPaused } = useAttachedPhotoSource(holder, photoId);
  return <PhotoTile kind="attached" source={data ?? (isError || isPaused ? null : undefined)} />;
}

type Props = { holder: PhotoHolder; photoIds: string[]; takesMore: boolean; onSent?: () => Promise<unknown> };

/** A ticket's or a quote's photos, and a way to send more. */
export function AttachedPhotos({ holder, photoIds, takesMore, onSent }: Props) {
  const t = usePhotosText();
  const photos = usePhotoDrafts(holder.of);
  const send = useTask({ run: () => photos.sendTo(holder.id).then(onSent) });
  const count = photos.drafts.length;
  return (
    <>
      {photoIds.length > 0 && (
        <Row wrap gap="sm" align="stretch" role="group" aria-label={t('title')}>
          {photoIds.map((photoId) => (
            <AttachedPhoto key={photoId} holder={holder} photoId={photoId} />
          ))}
        </Row>
      )}
      {takesMore && <DraftPhotos photos={photos} savedCount={photoIds.length} />}
      {send.error && <Banner tone="danger" message={send.error.message} />}
      {count > 0 && (
        <Button
          writes
          size="small"
          label={t('send', { count })}
          busy={send.isPending}
          onPress={() => send.mutate()}
        />
      )}
    </>
  );
}
