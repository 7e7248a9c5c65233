import type { Agent } from '@lawn/domain/types/agent';
import UserPlusIcon from 'lucide-react-native/icons/user-plus';
import { useState } from 'react';
import { useOwnersText } from '../../../providers/language/translations/useOwnersText';
import { useTeamText } from '../../../providers/language/translations/useTeamText';
import { useAgents } from '../../../providers/queries/useAgents';
import { useIsOwner } from '../../../providers/session/useIsOwner';
import { useUser } from '../../../providers/session/useUser';
import { space } from '../../../providers/theme/tokens';
import { Avatar } from '../../ui/Avatar';
import { Button } from '../../ui/Button';
import { Chip } from '../../ui/Chip';
import { ListItem } from '../../ui/ListItem';
import { QueryView } from '../../ui/QueryView';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { ShortList } from '../ShortList';
import { AgentDialog } from './AgentDialog';
import { InviteAgentDialog } from './InviteAgentDialog';
import { RefundLimit } from './RefundLimit';

function AgentRow({ agent, onOpen }: { agent: Agent; onOpen?: () => void }) {
  const t = useOwnersText();
  const team = useTeamText();
  const { id, name, email, isOwner, status } = agent;
  const isSelf = id === useUser().id;
  return (
    <ListItem
      leading={<Avatar name={name} />}
      title={isSelf ? t('you', { name }) : name}
      subtitle={email}
      onPress={onOpen}
    >
      {(isOwner || status !== 'active') && (
        <Row wrap gap="sm" style={{ marginTop: space.xs }}>
          {isOwner && <Chip tone="primary" label={t('owner')} />}
          {status !== 'active' && (
            <Chip tone={status === 'invited' ? 'info' : 'muted'} label={team(`status.${status}`)} />
          )}
        </Row>
      )}
    </ListItem>
  );
}

export function StaffScreen() {
  const t = useOwnersText();
  const isOwner = useIsOwner();
  const query = useAgents();
  const [isInviting, setIsInviting] = useState(false);
  const [openId, setOpenId] = useState<string>();
  const agents = query.items ?? [];
  const open = agents.find(({ id }) => id === openId);
  const owners = agents.filter((agent) => agent.isOwner && agent.status !== 'deactivated');
  return (
    <Screen
      title={t('title')}
      subtitle={t('whatOwnersDo')}
      footer={
        isOwner && (
          <Button writes icon={UserPlusIcon} label={t('invite')} onPress={() => setIsInviting(true)} />
        )
      }
    >
      <QueryView query={query}>
        {() => (
          <ShortList items={agents} query={query} firstCount={25}>
            {(agent) => (
              <AgentRow
                key={agent.id}
                agent={agent}
                onOpen={isOwner ? () => setOpenId(agent.id) : undefined}
              />
            )}
          </ShortList>
        )}
      </QueryView>
      <RefundLimit />
      {isOwner && open && (
        <AgentDialog
          agent={open}
          isLastOwner={owners.length === 1 && owners[0] === open}
          onClose={() => setOpenId(undefined)}
        />
      )}
      {isInviting && <InviteAgentDialog onClose={() => setIsInviting(false)} />}
    </Screen>
  );
}
