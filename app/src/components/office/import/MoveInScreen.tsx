import { formatPhone } from '@lawn/domain/services/formats';
import type { MoveIn } from '@lawn/domain/types/customerImport';
import { useToast } from '../../../providers/feedback/useToast';
import { useMoveInText } from '../../../providers/language/translations/useMoveInText';
import { useFormats } from '../../../providers/language/useFormats';
import { useNav } from '../../../providers/navigation/useNav';
import { useCustomersToPhone, useInviteWaiting, useMoveIn } from '../../../providers/queries/useMoveIn';
import { Avatar } from '../../ui/Avatar';
import { Banner } from '../../ui/Banner';
import { dotted } from '../../ui/dotted';
import { EmptyState } from '../../ui/EmptyState';
import { Grid } from '../../ui/Grid';
import { ListItem } from '../../ui/ListItem';
import { ListScreen } from '../../ui/ListScreen';
import { Note } from '../../ui/Note';
import { Section } from '../../ui/Section';
import { Stat } from '../../ui/Stat';

function Progress({ counts }: { counts: MoveIn }) {
  const t = useMoveInText();
  const formats = useFormats();
  const toast = useToast();
  const invite = useInviteWaiting();
  const send = () =>
    invite.mutate(undefined, {
      onSuccess: (count) => toast(t('sent', { count })),
      onError: ({ message }) => toast(message, 'danger'),
    });
  return (
    <>
      <Grid minWidth={130}>
        {(['customers', 'invited', 'signedIn', 'started'] as const).map((name) => (
          <Stat key={name} label={t(name)} value={formats.number(counts[name])} />
        ))}
      </Grid>
      {counts.toInvite > 0 && (
        <Banner
          title={t('toInvite', { count: counts.toInvite })}
          message={t('toInviteHelp')}
          action={{ label: t('invite'), writes: true, busy: invite.isPending, onPress: send }}
        />
      )}
      {counts.toPhone > 0 && <Section title={t('toPhone', { count: counts.toPhone })} />}
    </>
  );
}

export function MoveInScreen() {
  const t = useMoveInText();
  const formats = useFormats();
  const nav = useNav();
  const counts = useMoveIn().data;
  return (
    <ListScreen
      title={t('title')}
      subtitle={t('subtitle')}
      header={counts && <Progress counts={counts} />}
      query={useCustomersToPhone()}
      renderItem={({ id, name, phone, reason, nextDate }) => (
        <ListItem
          leading={<Avatar name={name} />}
          title={name}
          subtitle={phone ? formatPhone(phone) : t('noPhone')}
          onPress={() => nav.to('Customers', { id })}
        >
          <Note>{dotted(t(`reason.${reason}`), t('due', { day: formats.day(nextDate) }))}</Note>
        </ListItem>
      )}
      empty={<EmptyState art="done" title={t('nobody')} message={t('nobodyHelp')} />}
    />
  );
}
