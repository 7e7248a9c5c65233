import type { Report, ReportName } from '@lawn/domain/types/reports';
import Download from 'lucide-react-native/icons/download';
import type { ReactNode } from 'react';
import { useReportsText } from '../../../providers/language/translations/useReportsText';
import { useReportDownload } from '../../../providers/queries/useReport';
import { useIsOwner } from '../../../providers/session/useIsOwner';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Note } from '../../ui/Note';
import { Row } from '../../ui/Row';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';

type Props = {
  name: ReportName;
  report: Report;
  /** The headline. Null where the dates hold nothing of the kind. */
  figure: string | null;
  children: ReactNode;
};

export function ReportCard({ name, report, figure, children }: Props) {
  const t = useReportsText();
  const download = useReportDownload(name, report);
  const isOwner = useIsOwner();
  const title = t(`name.${name}`);
  return (
    <Card gap="md" role="region" aria-label={title} style={{ flexGrow: 1 }}>
      <Row stacks align="start">
        <Stack grow gap={2}>
          <Text variant="heading">{title}</Text>
          <Note>{t(`meaning.${name}`)}</Note>
          {figure !== null && <Text variant="figure">{figure}</Text>}
        </Stack>
        {isOwner && (
          <Button
            writes
            size="small"
            variant="secondary"
            icon={Download}
            label={t('csv')}
            aria-label={t('download', { report: title })}
            busy={download.isPending}
            onPress={() => download.mutate()}
          />
        )}
      </Row>
      {figure === null ? <Text tone="muted">{t('nothing')}</Text> : children}
    </Card>
  );
}
