import type { Mower } from '@lawn/domain/types/team';
import { useConfirm } from '../../../providers/feedback/useConfirm';
import { useToast } from '../../../providers/feedback/useToast';
import { useCommonText } from '../../../providers/language/translations/useCommonText';
import { useTeamText } from '../../../providers/language/translations/useTeamText';
import { useNav } from '../../../providers/navigation/useNav';
import { useMower, useMowerAction } from '../../../providers/queries/useTeam';
import { useIsOwner } from '../../../providers/session/useIsOwner';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { QueryView } from '../../ui/QueryView';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { ValueRow } from '../../ui/ValueRow';
import { CallButton } from '../customers/CallButton';
import { DialogButton } from '../DialogButton';
import { useOfficeFormats } from '../useOfficeFormats';
import { EditMowerDialog } from './EditMowerDialog';
import { MowerBase } from './MowerBase';
import { MowerChip } from './MowerChip';
import { MowerTimeOff } from './MowerTimeOff';

function Shortcuts({ mower }: { mower: Mower }) {
  const t = useTeamText();
  const nav = useNav();
  const toast = useToast();
  const isOwner = useIsOwner();
  const invite = useMowerAction(mower.id, 'invite');
  const inviteAgain = () =>
    invite.mutate(undefined, { onSuccess: () => toast(t('invited', { email: mower.email })) });
  return (
    <Row wrap stacks gap="sm" align="start">
      {mower.phone && <CallButton phone={mower.phone} />}
      <Button
        variant="secondary"
        size="small"
        label={t('onBoard')}
        onPress={() => nav.to('Board', { mower: mower.id })}
      />
      {isOwner && mower.status === 'invited' && (
        <Button
          writes
          variant="secondary"
          size="small"
          label={t('sendAgain')}
          busy={invite.isPending}
          onPress={inviteAgain}
        />
      )}
    </Row>
  );
}

function WorkAndPay({ mower }: { mower: Mower }) {
  const t = useTeamText();
  const common = useCommonText();
  const formats = useOfficeFormats();
  const edit = useIsOwner() && (
    <DialogButton writes label={common('edit')} aria-label={t('editTitle')}>
      {(close) => <EditMowerDialog mower={mower} onClose={close} />}
    </DialogButton>
  );
  return (
    <Section title={t('work')} action={edit}>
      <Card>
        <ValueRow label={t('weekdays')} value={formats.weekdays(mower.weekdays)} />
        <ValueRow label={t('hours')} value={formats.minutes(mower.minutesPerDay)} />
        {mower.payShareBasisPoints !== undefined && (
          <ValueRow
            label={t('pay')}
            value={t('payOf', { percent: formats.percent(mower.payShareBasisPoints) })}
          />
        )}
      </Card>
    </Section>
  );
}

function MowerDetails({ mower }: { mower: Mower }) {
  const t = useTeamText();
  const isOwner = useIsOwner();
  const confirm = useConfirm();
  const deactivate = useMowerAction(mower.id, 'deactivate');
  const reactivate = useMowerAction(mower.id, 'reactivate');
  const askToDeactivate = async () => {
    const question = { title: t('deactivateTitle', { name: mower.name }), message: t('deactivateMessage') };
    if (await confirm({ ...question, confirmLabel: t('deactivate'), danger: true })) deactivate.mutate();
  };

  if (mower.status === 'deactivated') {
    const action = {
      label: t('reactivate'),
      writes: true,
      busy: reactivate.isPending,
      onPress: () => reactivate.mutate(),
    };
    return (
      <>
        <Banner tone="muted" message={t('deactivatedMessage')} action={isOwner ? action : undefined} />
        <WorkAndPay mower={mower} />
      </>
    );
  }
  return (
    <>
      <Shortcuts mower={mower} />
      <WorkAndPay mower={mower} />
      <MowerTimeOff mower={mower} />
      <MowerBase mower={mower} />
      {isOwner && (
        <Button
          writes
          variant="danger"
          label={t('deactivate')}
          busy={deactivate.isPending}
          onPress={() => void askToDeactivate()}
        />
      )}
    </>
  );
}

export function MowerPane({ id }: { id: string }) {
  const t = useTeamText();
  const query = useMower(id);
  const known = query.data;
  return (
    <Screen
      title={known?.name ?? t('aMower')}
      subtitle={known?.email ?? undefined}
      accessory={known && <MowerChip mower={known} />}
    >
      <QueryView query={query}>{(mower) => <MowerDetails mower={mower} />}</QueryView>
    </Screen>
  );
}
