import { checkFields } from '@lawn/domain/services/fieldErrors';
import { newMessageSchema } from '@lawn/domain/types/ticket';
import { useRef, useState } from 'react';
import { Platform, View, type TextInputInstance } from 'react-native';
import { useMessageDraft } from '../../providers/chat/useMessageDraft';
import { useIsOnline } from '../../providers/connectivity/useIsOnline';
import { useSupportText } from '../../providers/language/translations/useSupportText';
import { useLanguage } from '../../providers/language/useLanguage';
import type { OutgoingMessage } from '../../providers/queries/useTickets';
import { useLayout } from '../../providers/theme/useLayout';
import { Button } from '../ui/Button';
import { Row } from '../ui/Row';
import { TextField } from '../ui/TextField';

type Props = { draftKey: string; onSend: (message: OutgoingMessage) => Promise<unknown> };

type KeyPress = {
  nativeEvent: { key: string; shiftKey?: boolean; isComposing?: boolean };
  preventDefault(): void;
};

export function Composer({ draftKey, onSend }: Props) {
  const t = useSupportText();
  const { language } = useLanguage();
  const { isLargeText, isWide, fontScale } = useLayout();
  const isOnline = useIsOnline();
  const draft = useMessageDraft(draftKey);
  const field = useRef<TextInputInstance>(null);
  const [failure, setFailure] = useState<string>();
  const checked = draft.text.trim() ? checkFields(newMessageSchema, { body: draft.text }) : undefined;

  async function send() {
    if (!checked || checked.problems || draft.isSending || !isOnline) return;
    field.current?.focus();
    setFailure(undefined);
    await draft
      .send((idempotencyKey) => onSend({ ...checked.value, idempotencyKey }))
      .catch((error: Error) => setFailure(error.message));
  }

  function sendOnEnter(event: KeyPress) {
    const { key, shiftKey, isComposing } = event.nativeEvent;
    if (key !== 'Enter' || shiftKey || isComposing) return;
    event.preventDefault();
    void send();
  }

  return (
    <Row stacks gap="sm" align="end">
      <View style={!isLargeText && { flex: 1 }}>
        <TextField
          ref={field}
          hideLabel
          multiline
          label={t('message')}
          value={draft.text}
          onChange={draft.setText}
          error={
            checked && (checked.problems?.body?.[language] ?? (draft.isUnanswered ? failure : undefined))
          }
          onKeyPress={Platform.OS === 'web' && isWide ? sendOnEnter : undefined}
          style={{ maxHeight: 160 * fontScale }}
        />
      </View>
      <Button
        writes
        label={t('send')}
        disabled={!checked || Boolean(checked.problems)}
        busy={draft.isSending}
        onPress={() => void send()}
      />
    </Row>
  );
}
