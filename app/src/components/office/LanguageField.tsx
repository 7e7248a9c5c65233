import { FormField } from '../ui/form/FormField';
import { Segmented } from '../ui/Segmented';

/** Each language in its own words. */
const languages = [
  { value: 'en', label: 'English' },
  { value: 'es', label: 'Español' },
];

/** The language in which someone else is written to. */
export const LanguageField = ({ label }: { label: string }) => (
  <FormField name="language">
    {(field) => <Segmented {...field} label={label} options={languages} />}
  </FormField>
);
