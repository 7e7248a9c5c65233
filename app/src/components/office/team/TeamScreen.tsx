import type { Mower } from '@lawn/domain/types/team';
import UserPlusIcon from 'lucide-react-native/icons/user-plus';
import { useCallback, useState } from 'react';
import { useOwnersText } from '../../../providers/language/translations/useOwnersText';
import { useTeamText } from '../../../providers/language/translations/useTeamText';
import { useNav } from '../../../providers/navigation/useNav';
import { useParams } from '../../../providers/navigation/useParams';
import { useTeam } from '../../../providers/queries/useTeam';
import { useIsOwner } from '../../../providers/session/useIsOwner';
import { Avatar } from '../../ui/Avatar';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { ListItem } from '../../ui/ListItem';
import { ListScreen } from '../../ui/ListScreen';
import { SplitView } from '../../ui/SplitView';
import { dotted } from '../../ui/dotted';
import { useChoose } from '../useChoose';
import { useOfficeFormats } from '../useOfficeFormats';
import { InviteMowerDialog } from './InviteMowerDialog';
import { MowerChip } from './MowerChip';
import { MowerPane } from './MowerPane';

type RowProps = { mower: Mower; selected: boolean; onOpen: (id: string) => void };

function MowerRow({ mower, selected, onOpen }: RowProps) {
  const t = useTeamText();
  const formats = useOfficeFormats();
  const { id, name, status, weekdays, unfinishedJobCount: count } = mower;
  return (
    <ListItem
      leading={<Avatar name={name} />}
      title={name}
      subtitle={status === 'deactivated' ? null : dotted(formats.weekdays(weekdays), t('jobs', { count }))}
      trailing={<MowerChip mower={mower} />}
      selected={selected}
      onPress={() => onOpen(id)}
    />
  );
}

export function TeamScreen() {
  const t = useTeamText();
  const owners = useOwnersText();
  const nav = useNav();
  const isOwner = useIsOwner();
  const choose = useChoose();
  const { id } = useParams<'Team'>();
  const team = useTeam();
  const [isInviting, setIsInviting] = useState(false);

  const renderMower = useCallback(
    (mower: Mower, isChosen: boolean) => <MowerRow mower={mower} selected={isChosen} onOpen={choose} />,
    [choose],
  );

  const list = (
    <ListScreen
      title={t('title')}
      query={team}
      accessory={
        <Button variant="secondary" size="small" label={owners('title')} onPress={() => nav.to('Staff')} />
      }
      footer={
        isOwner && (
          <Button writes icon={UserPlusIcon} label={t('invite')} onPress={() => setIsInviting(true)} />
        )
      }
      renderItem={renderMower}
      empty={<EmptyState art="people" title={t('empty')} message={t('emptyMessage')} />}
    />
  );
  return (
    <>
      <SplitView
        list={list}
        listWidth={440}
        detail={id ? <MowerPane key={id} id={id} /> : null}
        placeholder={team.items?.length ? <EmptyState art="people" title={t('pick')} /> : null}
        onClose={() => choose()}
      />
      {isInviting && <InviteMowerDialog onClose={() => setIsInviting(false)} />}
    </>
  );
}
