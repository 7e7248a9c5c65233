import type { ImportCounts, ImportResult } from '@lawn/domain/types/customerImport';
import { useState } from 'react';
import { useCommonText } from '../../../providers/language/translations/useCommonText';
import { useImportText } from '../../../providers/language/translations/useImportText';
import { useFormats } from '../../../providers/language/useFormats';
import { useNav } from '../../../providers/navigation/useNav';
import { useRunImport } from '../../../providers/queries/useImport';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { Checkbox } from '../../ui/Checkbox';
import { Grid } from '../../ui/Grid';
import { Note } from '../../ui/Note';
import { ProgressBar } from '../../ui/ProgressBar';
import { Screen } from '../../ui/Screen';
import { Stack } from '../../ui/Stack';
import { Stat } from '../../ui/Stat';
import { FileHeading, type FileProps } from './FileHeading';
import { ImportChanges } from './ImportChanges';
import { ImportRemarks } from './ImportRemarks';
import { ImportRows } from './ImportRows';
import { MoveInButton } from './MoveInButton';

function CountTiles({ counts }: { counts: ImportCounts }) {
  const t = useImportText();
  const formats = useFormats();
  return (
    <Grid minWidth={130}>
      {(['customers', 'yards', 'plans', 'alreadyHere'] as const).map((name) => (
        <Stat key={name} label={t(`count.${name}`)} value={formats.number(counts[name])} />
      ))}
    </Grid>
  );
}

function ImportDone({ counts, remarks, onChooseAnother }: ImportResult & { onChooseAnother: () => void }) {
  const t = useImportText();
  const nav = useNav();
  const whatNext = [
    counts.yards > 0 && t('donePins'),
    counts.plans > 0 && t('donePlans'),
    counts.changed > 0 && t('doneChanged', { count: counts.changed }),
    counts.invitations > 0 && t('doneInvited', { count: counts.invitations }),
  ];
  return (
    <Screen
      title={t('title')}
      footer={
        <ButtonRow>
          <Button variant="secondary" label={t('chooseAnother')} onPress={onChooseAnother} />
          <Button label={t('seeCustomers')} onPress={() => nav.to('Customers')} />
        </ButtonRow>
      }
    >
      <Banner tone="primary" title={t('doneTitle')} message={whatNext.filter(Boolean).join(' ')} />
      <CountTiles counts={counts} />
      {counts.plans > 0 && <MoveInButton />}
      <ImportRemarks remarks={remarks} />
    </Screen>
  );
}

export function ImportReview({ onBack, ...props }: FileProps & { onBack: () => void }) {
  const t = useImportText();
  const common = useCommonText();
  const { file, preview, onChooseAnother } = props;
  const { rows, counts } = preview;
  const { run, progress } = useRunImport(file.name, preview);
  const [invite, setInvite] = useState(false);
  const [taken, setTaken] = useState<number[]>([]);
  if (run.isSuccess) {
    const left = preview.remarks.filter(({ kind }) => kind === 'error');
    return (
      <ImportDone
        counts={progress.counts}
        remarks={[...left, ...progress.remarks]}
        onChooseAnother={onChooseAnother}
      />
    );
  }

  const newRows = rows.length - counts.alreadyHere;
  const soFar = { saved: progress.savedRows, count: rows.length };
  const hasWork = newRows > 0 || invite || taken.length > 0;
  function label() {
    if (run.isError) return common('retry');
    if (newRows > 0 || !hasWork) return t('run', { count: newRows });
    return taken.length > 0 ? t('takeChanges') : t('sendInvitations');
  }
  const footer = run.isPending ? (
    <Stack gap="sm">
      <ProgressBar value={progress.savedRows / rows.length} label={t('title')} />
      <Note>{t('progress', soFar)}</Note>
    </Stack>
  ) : (
    <>
      {run.error && <Banner tone="danger" title={t('stopped', soFar)} message={run.error.message} />}
      <Button
        writes
        label={label()}
        disabled={!hasWork}
        hint={hasWork ? undefined : t('nothingNew')}
        onPress={() => run.mutate({ invite, taken })}
      />
    </>
  );

  return (
    <Screen
      title={t('title')}
      accessory={
        <Button
          variant="secondary"
          size="small"
          label={t('columns')}
          disabled={!run.isIdle}
          onPress={onBack}
        />
      }
      footer={footer}
    >
      <FileHeading {...props} isBusy={run.isPending} />
      <CountTiles counts={counts} />
      {counts.invitations > 0 && (
        <Checkbox
          card
          label={t('invite', { count: counts.invitations })}
          description={t('inviteHelp')}
          disabled={!run.isIdle}
          value={invite}
          onChange={setInvite}
        />
      )}
      <ImportChanges changes={preview.changes} taken={taken} disabled={!run.isIdle} onChange={setTaken} />
      <ImportRemarks remarks={preview.remarks} />
      <ImportRows rows={rows} />
    </Screen>
  );
}
