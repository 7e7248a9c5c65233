import type { Agent } from '@lawn/domain/types/agent';
import { useConfirm } from '../../../providers/feedback/useConfirm';
import { useToast } from '../../../providers/feedback/useToast';
import { useOwnersText } from '../../../providers/language/translations/useOwnersText';
import { useTeamText } from '../../../providers/language/translations/useTeamText';
import { useAgentAction, useChangeAgent } from '../../../providers/queries/useAgents';
import { useUser } from '../../../providers/session/useUser';
import { Button } from '../../ui/Button';
import { Dialog } from '../../ui/Dialog';
import { Switch } from '../../ui/Switch';
import { Text } from '../../ui/Text';

type Props = { agent: Agent; isLastOwner: boolean; onClose: () => void };

export function AgentDialog({ agent: { id, name, email, isOwner, status }, isLastOwner, onClose }: Props) {
  const t = useOwnersText();
  const team = useTeamText();
  const confirm = useConfirm();
  const toast = useToast();
  const isSelf = id === useUser().id;
  const change = useChangeAgent(id);
  const invite = useAgentAction(id, 'invite');
  const deactivate = useAgentAction(id, 'deactivate');
  const reactivate = useAgentAction(id, 'reactivate');

  const setIsOwner = async (isOwner: boolean) => {
    const question = {
      title: t('stepDownTitle'),
      message: t('stepDownMessage'),
      confirmLabel: t('stepDown'),
    };
    if (!isSelf || (await confirm({ ...question, danger: true }))) change.mutate({ isOwner });
  };
  const askToDeactivate = async () => {
    const question = { title: team('deactivateTitle', { name }), message: t('deactivateMessage') };
    if (await confirm({ ...question, confirmLabel: team('deactivate'), danger: true }))
      deactivate.mutate(undefined, { onSuccess: onClose });
  };
  const inviteAgain = () => invite.mutate(undefined, { onSuccess: () => toast(team('invited', { email })) });

  return (
    <Dialog dismissable title={name} onClose={onClose}>
      <Text selectable tone="muted">
        {email}
      </Text>
      <Switch
        writes
        label={t('owner')}
        description={t(isLastOwner ? 'onlyOwner' : 'whatOwnersDo')}
        disabled={isLastOwner || change.isPending}
        value={isOwner}
        onChange={(value) => void setIsOwner(value)}
      />
      {status === 'invited' && (
        <Button
          writes
          variant="secondary"
          label={team('sendAgain')}
          busy={invite.isPending}
          onPress={inviteAgain}
        />
      )}
      {status === 'deactivated' && (
        <Button
          writes
          label={team('reactivate')}
          busy={reactivate.isPending}
          onPress={() => reactivate.mutate()}
        />
      )}
      {status !== 'deactivated' && !isSelf && (
        <Button
          writes
          variant="danger"
          label={team('deactivate')}
          busy={deactivate.isPending}
          onPress={() => void askToDeactivate()}
        />
      )}
    </Dialog>
  );
}
