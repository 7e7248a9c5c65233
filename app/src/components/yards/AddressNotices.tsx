import { isOtherAddress } from '@lawn/domain/services/addresses';
import { stateNames } from '@lawn/domain/types/address';
import type { Yard } from '@lawn/domain/types/yard';
import { useForm, useFormState } from 'react-final-form';
import { useYardsText } from '../../providers/language/translations/useYardsText';
import { useLanguage } from '../../providers/language/useLanguage';
import { useActingFor } from '../../providers/session/useActingFor';
import { Banner } from '../ui/Banner';
import { Checkbox } from '../ui/Checkbox';
import { FormField } from '../ui/form/FormField';
import { Note } from '../ui/Note';
import { hasSavedState, placeFields, typedMismatch, typedPlace } from './yardDetails';

const useTypedPlace = () => typedPlace(useFormState({ subscription: { values: true } }).values ?? {});

/** The way out where the state is not the ZIP's: an agent may vouch for it, and a customer may ask one to. */
export function StateNotice({ yard }: { yard?: Yard }) {
  const t = useYardsText();
  const { language } = useLanguage();
  const isAgent = Boolean(useActingFor());
  const place = useTypedPlace();
  const mismatch = typedMismatch(place);
  const isSaved = hasSavedState(yard, place);
  if (!mismatch || (isSaved && yard?.zipCheck === 'overruled')) return null;
  const state = stateNames[place.region];
  return (
    <>
      {isSaved && <Banner tone="warning" title={mismatch[language]} message={t('mendState')} />}
      {isAgent ? (
        <FormField name="overruleState">
          {(field) => (
            <Checkbox {...field} label={t('overrule', { state })} description={t('overruleNote')} />
          )}
        </FormField>
      ) : (
        <Note>{t('askToOverrule')}</Note>
      )}
    </>
  );
}

/** Says at the first keystroke that the yard cannot move, and takes back the address without the other edits. */
export function StaysPutNotice({ yard }: { yard: Yard }) {
  const t = useYardsText();
  const form = useForm();
  if (!isOtherAddress(yard, useTypedPlace())) return null;
  const keepAddress = () => form.batch(() => placeFields.forEach((name) => form.change(name, yard[name])));
  return (
    <Banner
      tone="warning"
      title={t('staysPut')}
      message={t('staysPutMessage')}
      action={{ label: t('keepAddress'), onPress: keepAddress }}
    />
  );
}
