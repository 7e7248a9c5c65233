import { asItLooks } from '@lawn/domain/services/pastedText';
import { postalCodeSchema } from '@lawn/domain/types/address';
import { servedZipsSchema } from '@lawn/domain/types/price';
import { useCommonText } from '../../../providers/language/translations/useCommonText';
import { usePriceSettingsText } from '../../../providers/language/translations/usePriceSettingsText';
import { useServedZips, useSetServedZips } from '../../../providers/queries/useServiceArea';
import { Dialog } from '../../ui/Dialog';
import { Form, notSent } from '../../ui/form/Form';
import { FormInput } from '../../ui/form/FormInput';
import { SubmitButton } from '../../ui/form/SubmitButton';
import { useFormField } from '../../ui/form/useFormField';
import { QueryView } from '../../ui/QueryView';
import { useConfirmPausing } from './useConfirmPausing';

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

export function ServedZipsDialog({ onClose }: { onClose: () => void }) {
  const t = usePriceSettingsText();
  const common = useCommonText();
  const setZips = useSetServedZips();
  const confirmPausing = useConfirmPausing();
  return (
    <Dialog title={t('servedZips')} onClose={onClose}>
      <QueryView query={useServedZips()}>
        {({ postalCodes }) => (
          <Form
            schema={servedZipsSchema}
            initialValues={{ postalCodes: postalCodes.join(', ') }}
            toInput={(values) => zipsIn(values.postalCodes)}
            onSubmit={async (input, form) => {
              if (!(await confirmPausing(input))) return notSent;
              const previous = zipsIn(form.getState().initialValues?.postalCodes).postalCodes;
              return setZips.mutateAsync({ ...input, previous }).then(onClose);
            }}
          >
            <ZipsField />
            <SubmitButton label={common('save')} />
          </Form>
        )}
      </QueryView>
    </Dialog>
  );
}
