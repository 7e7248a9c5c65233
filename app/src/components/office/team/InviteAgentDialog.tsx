import { inviteAgentSchema, type InviteAgent } from '@lawn/domain/types/agent';
import { useToast } from '../../../providers/feedback/useToast';
import { useOwnersText } from '../../../providers/language/translations/useOwnersText';
import { useTeamText } from '../../../providers/language/translations/useTeamText';
import { useInviteAgent } from '../../../providers/queries/useAgents';
import { Checkbox } from '../../ui/Checkbox';
import { Dialog } from '../../ui/Dialog';
import { Form } from '../../ui/form/Form';
import { FormField } from '../../ui/form/FormField';
import { FormText } from '../../ui/form/FormText';
import { SubmitButton } from '../../ui/form/SubmitButton';
import { LanguageField } from '../LanguageField';

export function InviteAgentDialog({ onClose }: { onClose: () => void }) {
  const t = useOwnersText();
  const team = useTeamText();
  const toast = useToast();
  const invite = useInviteAgent();
  const send = async (input: InviteAgent) => {
    await invite.mutateAsync(input);
    onClose();
    toast(team('invited', { email: input.email }));
  };
  // Autofill would offer the owner's own details.
  return (
    <Dialog title={t('invite')} onClose={onClose}>
      <Form schema={inviteAgentSchema} initialValues={{ language: 'en', isOwner: false }} onSubmit={send}>
        <FormText startsFocused name="name" kind="name" autoComplete="off" label={team('name')} />
        <FormText
          name="email"
          kind="email"
          autoComplete="off"
          label={team('email')}
          hint={team('emailHint')}
        />
        <LanguageField label={team('language')} />
        <FormField name="isOwner">
          {(field) => <Checkbox {...field} label={t('owner')} description={t('whatOwnersDo')} />}
        </FormField>
        <SubmitButton label={team('sendInvitation')} />
      </Form>
    </Dialog>
  );
}
