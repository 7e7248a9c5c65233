import type { Yard, YardInput } from '@lawn/domain/types/yard';
import type { FormApi } from 'final-form';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useRef, type ReactNode } from 'react';
import { FormSpy } from 'react-final-form';
import { useToast } from '../../providers/feedback/useToast';
import { useCommonText } from '../../providers/language/translations/useCommonText';
import { useYardsText } from '../../providers/language/translations/useYardsText';
import { useNav } from '../../providers/navigation/useNav';
import { useHasOpenOrder } from '../../providers/queries/useYards';
import { refusal } from '../../services/apiFailures';
import type { ApiFailure } from '../../types/apiFailure';
import { Button } from '../ui/Button';
import { Form } from '../ui/form/Form';
import { SubmitButton } from '../ui/form/SubmitButton';
import { useSubmit } from '../ui/form/useSubmit';
import { Map } from '../ui/Map';
import { Note } from '../ui/Note';
import { Screen } from '../ui/Screen';
import { StateNotice, StaysPutNotice } from './AddressNotices';
import { PinDialog } from './PinDialog';
import { usePinQuestion } from './usePinQuestion';
import { detailsSchemaFor, type Place } from './yardDetails';
import { YardFields } from './YardFields';
import { pinOf } from './yardFacts';

type Props = {
  title: string;
  yard?: Yard;
  onSave: (input: YardInput) => Promise<unknown>;
  children?: ReactNode;
};

function SavedPin({ yard, staysPut, onMove }: { yard: Yard; staysPut: boolean; onMove: () => void }) {
  const t = useYardsText();
  const submit = useSubmit();
  const move = () => {
    onMove();
    void submit();
  };
  return (
    <>
      <Map label={t('mapLabel', { street: yard.line1 })} pin={pinOf(yard)} height={160} />
      {staysPut ? (
        <Note>{t('pinStaysPut')}</Note>
      ) : (
        <Button writes variant="secondary" icon={MapPin} label={t('movePin')} onPress={move} />
      )}
    </>
  );
}

export function YardForm({ title, yard, onSave, children }: Props) {
  const t = useYardsText();
  const common = useCommonText();
  const nav = useNav();
  const toast = useToast();
  const { question, ask, savedPinFor } = usePinQuestion(yard);
  const wantsToMove = useRef(false);
  const hasOpenOrder = useHasOpenOrder(yard?.id);

  const save = async (details: Omit<YardInput, 'lat' | 'lng'> & Place, form: FormApi) => {
    const pin = (!wantsToMove.current && savedPinFor(details)) || (await ask(details));
    wantsToMove.current = false;
    if (!pin && !form.getState().dirty) return;
    if (!pin) throw refusal(400, { error: { code: 'pin_unchecked', message: t('pinUnchecked') } });
    await onSave({ ...details, ...pin }).catch((failure: ApiFailure) => {
      // A move that never reached the server is offered again. One that was refused must not block other changes.
      wantsToMove.current = failure.kind === 'offline' && pin.lat !== yard?.lat;
      throw failure;
    });
    toast(t('saved'));
    nav.back();
  };

  const submitButton = (
    <FormSpy subscription={{ values: true }}>
      {({ values }) => (
        <SubmitButton label={hasOpenOrder || savedPinFor(values ?? {}) ? t('save') : common('continue')} />
      )}
    </FormSpy>
  );

  return (
    <Form schema={detailsSchemaFor(yard, hasOpenOrder)} initialValues={yard} onSubmit={save}>
      <Screen title={title} footer={submitButton}>
        <YardFields>
          <StateNotice yard={yard} />
          {yard && hasOpenOrder && <StaysPutNotice yard={yard} />}
          {yard && pinOf(yard) && (
            <SavedPin yard={yard} staysPut={hasOpenOrder} onMove={() => (wantsToMove.current = true)} />
          )}
        </YardFields>
        {children}
      </Screen>
      {question && <PinDialog {...question} />}
    </Form>
  );
}
