import type { Mower } from '@lawn/domain/types/team';
import UserPlusIcon from 'lucide-react-native/icons/user-plus';
import { useState } from 'react';
import { useTeamText } from '../../../providers/language/translations/useTeamText';
import { useNav } from '../../../providers/navigation/useNav';
import { useParams } from '../../../providers/navigation/useParams';
import { useTeam } from '../../../providers/queries/useTeam';
import { Avatar } from '../../ui/Avatar';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { ListItem } from '../../ui/ListItem';
import { ListScreen } from '../../ui/ListScreen';
import { SplitView } from '../../ui/SplitView';
import { dotted } from '../../ui/dotted';
import { useOfficeFormats } from '../useOfficeFormats';
import { InviteMowerDialog } from './InviteMowerDialog';
import { MowerChip } from './MowerChip';
import { MowerPane } from './MowerPane';

export function TeamScreen() {
  const t = useTeamText();
  const formats = useOfficeFormats();
  const nav = useNav();
  const { id } = useParams<'Team'>();
  const team = useTeam();
  const [isInviting, setIsInviting] = useState(false);

  const summaryOf = ({ status, weekdays, unfinishedJobCount: count }: Mower) =>
    status === 'deactivated' ? null : dotted(formats.weekdays(weekdays), t('jobs', { count }));

  const list = (
    <ListScreen
      title={t('title')}
      query={team}
      footer={<Button writes icon={UserPlusIcon} label={t('invite')} onPress={() => setIsInviting(true)} />}
      chosenKey={id}
      renderItem={(mower, isChosen) => (
        <ListItem
          leading={<Avatar name={mower.name} />}
          title={mower.name}
          subtitle={summaryOf(mower)}
          trailing={<MowerChip mower={mower} />}
          selected={isChosen}
          onPress={() => nav.setParams({ id: mower.id })}
        />
      )}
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
        onClose={() => nav.setParams({ id: undefined })}
      />
      {isInviting && <InviteMowerDialog onClose={() => setIsInviting(false)} />}
    </>
  );
}
