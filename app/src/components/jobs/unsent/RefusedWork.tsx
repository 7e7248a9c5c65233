import { useQueryClient } from '@tanstack/react-query';
import { useConfirm } from '../../../providers/feedback/useConfirm';
import { useUnsentWorkText } from '../../../providers/language/translations/useUnsentWorkText';
import { space } from '../../../providers/theme/tokens';
import { sendLeftNotes } from '../../../services/work/sendWork';
import { workDrafts, type WorkDraft } from '../../../services/work/workDrafts';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Row } from '../../ui/Row';

/** Work that the server would not take stays on the phone until the Mower lets it go. */
export function RefusedWork({ draft }: { draft: WorkDraft }) {
  const t = useUnsentWorkText();
  const confirm = useConfirm();
  const client = useQueryClient();

  async function discardIfMeant() {
    const question = {
      title: t('discardTitle'),
      message: draft.note,
      confirmLabel: t('discard'),
      danger: true,
    };
    if (await confirm(question)) await workDrafts.remove(draft);
  }
  const tryAgain = () => workDrafts.save({ ...draft, refusal: undefined }).then(() => sendLeftNotes(client));

  return (
    <Banner
      tone="danger"
      title={draft.done ? t('stopRefused', { number: draft.done.number }) : t('notesRefused')}
      message={draft.refusal}
    >
      <Row wrap stacks gap="sm" style={{ marginTop: space.sm }}>
        {!draft.done && (
          <Button
            writes
            size="small"
            variant="secondary"
            label={t('tryAgain')}
            onPress={() => void tryAgain()}
          />
        )}
        <Button size="small" variant="secondary" label={t('discard')} onPress={() => void discardIfMeant()} />
      </Row>
    </Banner>
  );
}
