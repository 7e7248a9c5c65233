import { checkFields } from '@lawn/domain/services/fieldErrors';
import { newMessageSchema } from '@lawn/domain/types/ticket';
import { useRef, useState } from 'react';
import { Platform, type TextInputInstance } from 'react-native';
import { useMessageDraft } from '../../providers/chat/useMessageDraft';
import { useIsOnline } from '../../providers/connectivity/useIsOnline';
import { useSupportText } from '../../providers/language/translations/useSupportText';
import { useLanguage } from '../../providers/language/useLanguage';
import { useLayout } from '../../providers/theme/useLayout';
import { Box } from '../ui/base/Box';
import { Button } from '../ui/Button';
import { Row } from '../ui/Row';
import { TextField } from '../ui/TextField';

type Props = { draftKey: string; onSend: (message: { body: string }) => Promise<unknown> };

type KeyPress = {
  nativeEvent: { key: string; shiftKey?: boolean; isComposing?: boolean };
  preventDefault(): void;
};

export function Composer({ draftKey, onSend }: Props) {
  const t = useSupportText();
  const { language } = useLanguage();
  const { isLargeText, isWide, fontScale } = useLayout();
  const isOnline = useIsOnline();
  const [draft, setDraft] = useMessageDraft(draftKey);
  const field = useRef<TextInputInstance>(null);
  const [isSending, setIsSending] = useState(false);
  const [failure, setFailure] = useState<string>();
  const checked = draft.trim() ? checkFields(newMessageSchema, { body: draft }) : undefined;

  async function send() {
    if (!checked || checked.problems || isSending || !isOnline) return;
    field.current?.focus();
    setIsSending(true);
    setFailure(undefined);
    try {
      await onSend(checked.value);
      // What was typed while it was on its way stays.
      setDraft((typed = '') => (typed.startsWith(draft) ? typed.slice(draft.length) : typed));
    } catch (error) {
      setFailure((error as Error).message);
    }
    setIsSending(false);
  }

  function sendOnEnter(event: KeyPress) {
    const { key, shiftKey, isComposing } = event.nativeEvent;
    if (key !== 'Enter' || shiftKey || isComposing) return;
    event.preventDefault();
    void send();
  }

  return (
    <Row stacks gap="sm" align="end">
      <Box style={!isLargeText && { flex: 1 }}>
        <TextField
          ref={field}
          hideLabel
          multiline
          label={t('message')}
          value={draft}
          onChange={setDraft}
          error={checked && (checked.problems?.body?.[language] ?? failure)}
          onKeyPress={Platform.OS === 'web' && isWide ? sendOnEnter : undefined}
          style={{ maxHeight: 160 * fontScale }}
        />
      </Box>
      <Button
        writes
        label={t('send')}
        disabled={!checked || Boolean(checked.problems)}
        busy={isSending}
        onPress={() => void send()}
      />
    </Row>
  );
}
