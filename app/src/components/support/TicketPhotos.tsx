import type { TicketDetail } from '@lawn/domain/types/ticket';
import { usePhotosText } from '../../providers/language/translations/usePhotosText';
import { useReply } from '../../providers/queries/useTickets';
import { randomId } from '../../services/randomId';
import { AttachedPhotos } from '../photos/AttachedPhotos';

/** New photos come with a message, so that the other side hears of them. */
export function TicketPhotos({ ticket: { id, photoIds } }: { ticket: TicketDetail }) {
  const t = usePhotosText();
  const reply = useReply(id);
  return (
    <AttachedPhotos
      takesMore
      holder={{ of: 'tickets', id }}
      // A copy that an older app stored has none.
      photoIds={(photoIds as string[] | undefined) ?? []}
      onSent={() => reply.mutateAsync({ body: t('added'), idempotencyKey: randomId() })}
    />
  );
}
