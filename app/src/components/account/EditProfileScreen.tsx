import { formatPhone } from '@lawn/domain/services/formats';
import { updateMeSchema } from '@lawn/domain/types/user';
import { useAccountText } from '../../providers/language/translations/useAccountText';
import { useAuthText } from '../../providers/language/translations/useAuthText';
import { useCommonText } from '../../providers/language/translations/useCommonText';
import { useUpdateMe } from '../../providers/queries/useAccount';
import { useUser } from '../../providers/session/useUser';
import { Form } from '../ui/form/Form';
import { FormText } from '../ui/form/FormText';
import { onlyEdited } from '../ui/form/onlyEdited';
import { SubmitButton } from '../ui/form/SubmitButton';
import { Screen } from '../ui/Screen';
import { Stack } from '../ui/Stack';
import { useSaveAndReturn } from './useSaveAndReturn';

const profileSchema = updateMeSchema.pick({ name: true, phone: true }).required();

export function EditProfileScreen() {
  const t = useAccountText();
  const authText = useAuthText();
  const common = useCommonText();
  const { name, phone, role } = useUser();
  const save = useSaveAndReturn(useUpdateMe().mutateAsync, t('saved'));
  return (
    <Form
      schema={profileSchema}
      initialValues={{ name, phone: phone && formatPhone(phone) }}
      onSubmit={(profile, form) => save(onlyEdited(profile, form))}
    >
      <Screen title={t('profileTitle')} footer={<SubmitButton label={common('save')} />}>
        <Stack gap="lg">
          <FormText name="name" kind="name" label={authText('name')} />
          <FormText
            name="phone"
            kind="phone"
            label={t('phone')}
            hint={role === 'homeowner' ? t('phoneHint') : undefined}
          />
        </Stack>
      </Screen>
    </Form>
  );
}
