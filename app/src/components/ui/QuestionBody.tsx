import type { Question } from '../../providers/feedback/useConfirm';
import { useCommonText } from '../../providers/language/translations/useCommonText';
import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { Text } from './Text';

type Props = { question: Question; onAnswer: (isYes: boolean) => void };

/** All of a question but its title, which is its dialog's. */
export function QuestionBody({ question: { message, cancelLabel, confirmLabel, danger }, onAnswer }: Props) {
  const t = useCommonText();
  return (
    <>
      {message ? <Text tone="muted">{message}</Text> : null}
      <ButtonRow>
        <Button variant="secondary" label={cancelLabel ?? t('cancel')} onPress={() => onAnswer(false)} />
        <Button variant={danger ? 'danger' : 'primary'} label={confirmLabel} onPress={() => onAnswer(true)} />
      </ButtonRow>
    </>
  );
}
