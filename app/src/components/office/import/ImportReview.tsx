import type { ImportCounts, ImportPreview, ImportResult } from '@lawn/domain/types/customerImport';
import { useState } from 'react';
import { useCommonText } from '../../../providers/language/translations/useCommonText';
import { useImportText } from '../../../providers/language/translations/useImportText';
import { useFormats } from '../../../providers/language/useFormats';
import { useNav } from '../../../providers/navigation/useNav';
import { useRunImport } from '../../../providers/queries/useImport';
import { Banner } from '../../ui/Banner';
import { Button, type ButtonProps } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { Checkbox } from '../../ui/Checkbox';
import { Grid } from '../../ui/Grid';
import { Note } from '../../ui/Note';
import { ProgressBar } from '../../ui/ProgressBar';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { Stack } from '../../ui/Stack';
import { Stat } from '../../ui/Stat';
import { Text } from '../../ui/Text';
import { ImportRemarks } from './ImportRemarks';
import { ImportRows } from './ImportRows';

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
      <ImportRemarks remarks={remarks.filter(({ kind }) => kind === 'error')} />
    </Screen>
  );
}

type Props = {
  fileName: string;
  preview: ImportPreview;
  onChooseAnother: () => void;
  readAsWindows?: ButtonProps;
};

export function ImportReview({ fileName, preview, onChooseAnother, readAsWindows }: Props) {
  const t = useImportText();
  const common = useCommonText();
  const { rows, counts } = preview;
  const { run, progress } = useRunImport(rows);
  const [invite, setInvite] = useState(false);
  if (run.isSuccess) {
    return (
      <ImportDone
        counts={progress.counts}
        remarks={[...preview.remarks, ...progress.remarks]}
        onChooseAnother={onChooseAnother}
      />
    );
  }

  const newRows = rows.length - counts.alreadyHere;
  const soFar = { saved: progress.savedRows, count: rows.length };
  const hasWork = newRows > 0 || invite;
  const label = run.isError
    ? common('retry')
    : newRows === 0 && invite
      ? t('sendInvitations')
      : t('run', { count: newRows });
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
        label={label}
        disabled={!hasWork}
        hint={hasWork ? undefined : t('nothingNew')}
        onPress={() => run.mutate({ invite })}
      />
    </>
  );

  return (
    <Screen title={t('title')} footer={footer}>
      <Row wrap justify="between" gap="sm">
        <Text variant="strong">{fileName}</Text>
        <Button
          variant="quiet"
          size="small"
          label={t('chooseAnother')}
          disabled={run.isPending}
          onPress={onChooseAnother}
        />
      </Row>
      {preview.hasUnreadLetters && !run.isPending && (
        <Banner tone="warning" title={t('unreadTitle')} message={t('unreadMessage')} action={readAsWindows} />
      )}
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
      <ImportRemarks remarks={preview.remarks} />
      <ImportRows rows={rows} />
    </Screen>
  );
}
