import { yardInputSchema, type Yard, type YardInput } from '@lawn/domain/types/yard';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useRef, type ReactNode } from 'react';
import { FormSpy } from 'react-final-form';
import { useToast } from '../../providers/feedback/useToast';
import { useCommonText } from '../../providers/language/translations/useCommonText';
import { useYardsText } from '../../providers/language/translations/useYardsText';
import { useNav } from '../../providers/navigation/useNav';
import { refusal } from '../../services/apiFailures';
import { Button } from '../ui/Button';
import { Form } from '../ui/form/Form';
import { SubmitButton } from '../ui/form/SubmitButton';
import { useSubmit } from '../ui/form/useSubmit';
import { Map } from '../ui/Map';
import { Screen } from '../ui/Screen';
import { PinDialog } from './PinDialog';
import { usePinQuestion } from './usePinQuestion';
import { YardFields } from './YardFields';
import { pinOf } from './yardFacts';

const detailsSchema = yardInputSchema.omit({ lat: true, lng: true });

type Props = {
  title: string;
  yard?: Yard;
  onSave: (input: YardInput) => Promise<unknown>;
  children?: ReactNode;
};

function SavedPin({ yard, onMove }: { yard: Yard; onMove: () => void }) {
  const t = useYardsText();
  const submit = useSubmit();
  const move = () => {
    onMove();
    void submit();
  };
  return (
    <>
      <Map label={t('mapLabel', { street: yard.line1 })} pin={pinOf(yard)} height={160} />
      <Button writes variant="secondary" icon={MapPin} label={t('movePin')} onPress={move} />
    </>
  );
}

export function YardForm({ title, yard, onSave, children }: Props) {
  const t = useYardsText();
  const common = useCommonText();
  const nav = useNav();
  const toast = useToast();
  const { question, ask, pinFor } = usePinQuestion(yard);
  const wantsToMove = useRef(false);

  const save = async (details: Omit<YardInput, 'lat' | 'lng'>) => {
    // A pin that is not yet saved is shown again, since it may be what the server refused.
    const isSettled = yard !== undefined && pinFor(details)?.lat === yard.lat && !wantsToMove.current;
    wantsToMove.current = false;
    const pin = isSettled ? pinFor(details) : await ask(details);
    if (!pin) throw refusal(400, { error: { code: 'pin_unchecked', message: t('pinUnchecked') } });
    await onSave({ ...details, ...pin });
    toast(t('saved'));
    nav.back();
  };

  const submitButton = (
    <FormSpy subscription={{ values: true }}>
      {({ values }) => <SubmitButton label={yard && pinFor(values ?? {}) ? t('save') : common('continue')} />}
    </FormSpy>
  );

  return (
    <Form schema={detailsSchema} initialValues={yard} onSubmit={save}>
      <Screen title={title} footer={submitButton}>
        <YardFields
          map={yard && pinOf(yard) && <SavedPin yard={yard} onMove={() => (wantsToMove.current = true)} />}
        />
        {children}
      </Screen>
      {question && <PinDialog {...question} />}
    </Form>
  );
}
