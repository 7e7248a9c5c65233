import { asItLooks } from '@lawn/domain/services/pastedText';
import { postalCodeSchema } from '@lawn/domain/types/address';
import { servedZipsSchema } from '@lawn/domain/types/price';
import { useState } from 'react';
import { useCommonText } from '../../../providers/language/translations/useCommonText';
import { usePriceSettingsText } from '../../../providers/language/translations/usePriceSettingsText';
import { useWaitingPlansText } from '../../../providers/language/translations/useWaitingPlansText';
import { useServedZips, useSetServedZips } from '../../../providers/queries/useServiceArea';
import { useCountPausedPlans } from '../../../providers/queries/useWaitingPlans';
import { Banner } from '../../ui/Banner';
import { Dialog } from '../../ui/Dialog';
import { Form, notSent } from '../../ui/form/Form';
import { FormInput } from '../../ui/form/FormInput';
import { SubmitButton } from '../../ui/form/SubmitButton';
import { useFormField } from '../../ui/form/useFormField';
import { QueryView } from '../../ui/QueryView';

const zipsIn = (typed = '') => ({
  postalCodes: asItLooks(typed)
    .split(/[\s,;]+/)
    .filter(Boolean),
});

/** In a long pasted list, the error has to say which one is wrong. */
function ZipsField() {
  const t = usePriceSettingsText();
  const field = useFormField<string>('postalCodes');
  const wrong = zipsIn(field.value).postalCodes.find((zip) => !postalCodeSchema.safeParse(zip).success);
  const error = field.error && wrong ? `"${wrong}": ${field.error}` : field.error;
  return (
    <FormInput
      {...field}
      startsFocused
      name="postalCodes"
      kind="multiline"
      label={t('zips')}
      hint={t('zipsHint')}
      error={error}
    />
  );
}

/** How many plans the list, as it was typed, would pause. */
type Warning = { typed: unknown; count: number };

/** It warns in place, since iOS shows one dialog at a time. Saving the same list again goes ahead. */
function SaveZips({ warning }: { warning?: Warning }) {
  const t = useWaitingPlansText();
  const common = useCommonText();
  const typed = useFormField<string>('postalCodes').value;
  const count = warning?.typed === typed ? warning?.count : undefined;
  return (
    <>
      {count ? <Banner tone="danger" title={t('pauses', { count })} message={t('pausesEffect')} /> : null}
      <SubmitButton label={count ? t('saveAnyway') : common('save')} />
    </>
  );
}

export function ServedZipsDialog({ onClose }: { onClose: () => void }) {
  const t = usePriceSettingsText();
  const setZips = useSetServedZips();
  const countPaused = useCountPausedPlans();
  const [warning, setWarning] = useState<Warning>();
  return (
    <Dialog title={t('servedZips')} onClose={onClose}>
      <QueryView query={useServedZips()}>
        {({ postalCodes }) => (
          <Form
            schema={servedZipsSchema}
            initialValues={{ postalCodes: postalCodes.join(', ') }}
            toInput={(values) => zipsIn(values.postalCodes)}
            onSubmit={async (input, form) => {
              const typed: unknown = form.getState().values.postalCodes;
              const { planCount: count } = await countPaused.mutateAsync(input);
              if (count > 0 && !(warning && warning.typed === typed && warning.count >= count)) {
                setWarning({ typed, count });
                return notSent;
              }
              const previous = zipsIn(form.getState().initialValues?.postalCodes).postalCodes;
              return setZips.mutateAsync({ ...input, previous }).then(onClose);
            }}
          >
            <ZipsField />
            <SaveZips warning={warning} />
          </Form>
        )}
      </QueryView>
    </Dialog>
  );
}
