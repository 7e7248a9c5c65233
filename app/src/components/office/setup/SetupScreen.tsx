import { neededSetupSteps, setupStepSchema, type Setup, type SetupStep } from '@lawn/domain/types/office';
import CircleIcon from 'lucide-react-native/icons/circle';
import CircleCheckIcon from 'lucide-react-native/icons/circle-check';
import { useState } from 'react';
import { useSetupText } from '../../../providers/language/translations/useSetupText';
import { useNav } from '../../../providers/navigation/useNav';
import { useSetup } from '../../../providers/queries/useOffice';
import { Banner } from '../../ui/Banner';
import { Chip } from '../../ui/Chip';
import { Icon } from '../../ui/Icon';
import { ListGroup } from '../../ui/ListGroup';
import { ListItem } from '../../ui/ListItem';
import { Note } from '../../ui/Note';
import { ProgressBar } from '../../ui/ProgressBar';
import { QueryView } from '../../ui/QueryView';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { Stack } from '../../ui/Stack';
import { CompanyDialog } from '../prices/CompanyDialog';
import { ServedZipsDialog } from '../prices/ServedZipsDialog';
import { TaxRateDialog } from '../prices/TaxRateDialog';
import { InviteMowerDialog } from '../team/InviteMowerDialog';

const optionalSteps = setupStepSchema.options.filter((step) => !neededSetupSteps.includes(step));

function Checklist({ setup }: { setup: Setup }) {
  const t = useSetupText();
  const nav = useNav();
  const [dialog, setDialog] = useState<SetupStep>();
  const close = () => setDialog(undefined);
  const done = neededSetupSteps.filter((step) => setup.done[step]).length;
  const progress = t('progress', { done, count: neededSetupSteps.length });

  const open = (step: SetupStep) => {
    if (step === 'prices') nav.to('EditPrices');
    else if (step === 'customers') nav.to('Import');
    else setDialog(step);
  };

  const rowOf = (step: SetupStep) => (
    <ListItem
      key={step}
      leading={
        <Icon
          icon={setup.done[step] ? CircleCheckIcon : CircleIcon}
          tone={setup.done[step] ? 'primary' : 'muted'}
          size={24}
        />
      }
      title={t(`step.${step}`)}
      subtitle={t(`about.${step}`)}
      trailing={setup.done[step] ? <Chip tone="primary" label={t('done')} /> : undefined}
      onPress={() => open(step)}
    />
  );

  return (
    <>
      {setup.isReady ? (
        <Banner tone="primary" title={t('ready')} message={t('readyMessage')} />
      ) : (
        <Stack gap="sm">
          <ProgressBar value={done / neededSetupSteps.length} label={progress} />
          <Note>{progress}</Note>
        </Stack>
      )}
      <ListGroup>{neededSetupSteps.map(rowOf)}</ListGroup>
      <Section title={t('optional')}>
        <ListGroup>{optionalSteps.map(rowOf)}</ListGroup>
      </Section>
      {dialog === 'company' && <CompanyDialog isFirstTime={!setup.done.company} onClose={close} />}
      {dialog === 'taxRates' && <TaxRateDialog onClose={close} />}
      {dialog === 'mower' && <InviteMowerDialog onClose={close} />}
      {dialog === 'servedZips' && <ServedZipsDialog onClose={close} />}
    </>
  );
}

export function SetupScreen() {
  const t = useSetupText();
  const setup = useSetup();
  return (
    <Screen title={t('title')} subtitle={setup.data?.isReady ? undefined : t('subtitle')}>
      <QueryView query={setup}>{(data) => <Checklist setup={data} />}</QueryView>
    </Screen>
  );
}
