import type { ReactNode } from 'react';
import { useCustomersText } from '../../../providers/language/translations/useCustomersText';
import { FormText } from '../../ui/form/FormText';
import { LanguageField } from '../LanguageField';

export function CustomerFields({ usesApp, underPhone }: { usesApp?: boolean; underPhone?: ReactNode }) {
  const t = useCustomersText();
  // Autofill would offer the agent's own details.
  return (
    <>
      <FormText startsFocused name="name" kind="name" autoComplete="off" label={t('name')} />
      <FormText name="phone" kind="phone" autoComplete="off" label={t('phone')} />
      {underPhone}
      <FormText
        name="email"
        kind="email"
        autoComplete="off"
        label={t(usesApp ? 'email' : 'optionalEmail')}
        hint={t(usesApp ? 'emailSignsIn' : 'emailHint')}
      />
      <LanguageField label={t('language')} />
    </>
  );
}
