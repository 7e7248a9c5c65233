import { inviteMowerSchema, type InviteMower } from '@lawn/domain/types/team';
import { useToast } from '../../../providers/feedback/useToast';
import { useTeamText } from '../../../providers/language/translations/useTeamText';
import { useNav } from '../../../providers/navigation/useNav';
import { useInviteMower } from '../../../providers/queries/useTeam';
import { Dialog } from '../../ui/Dialog';
import { Form } from '../../ui/form/Form';
import { FormText } from '../../ui/form/FormText';
import { SubmitButton } from '../../ui/form/SubmitButton';
import { LanguageField } from '../LanguageField';

/** It ends on the new Mower's page, where their days and base are set. */
export function InviteMowerDialog({ onClose }: { onClose: () => void }) {
  const t = useTeamText();
  const nav = useNav();
  const toast = useToast();
  const invite = useInviteMower();
  const send = async (input: InviteMower) => {
    const { id } = await invite.mutateAsync(input);
    onClose();
    nav.to('Team', { id });
    toast(t('invited', { email: input.email }));
  };
  // Autofill would offer the agent's own details.
  return (
    <Dialog title={t('invite')} onClose={onClose}>
      <Form schema={inviteMowerSchema} initialValues={{ language: 'en' }} onSubmit={send}>
        <FormText startsFocused name="name" kind="name" autoComplete="off" label={t('name')} />
        <FormText name="email" kind="email" autoComplete="off" label={t('email')} hint={t('emailHint')} />
        <FormText name="phone" kind="phone" autoComplete="off" label={t('phone')} />
        <LanguageField label={t('language')} />
        <SubmitButton label={t('sendInvitation')} />
      </Form>
    </Dialog>
  );
}
