import type { Report } from '@lawn/domain/types/reports';
import { useApiQuery } from '../../../providers/api/useApiQuery';
import { useRedoText } from '../../../providers/language/translations/useRedoText';
import { useFormats } from '../../../providers/language/useFormats';
import { useColors } from '../../../providers/theme/useColors';
import { Card } from '../../ui/Card';
import { BarList } from '../../ui/chart/BarList';
import { Note } from '../../ui/Note';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';

/** Drawn only where some job had to be done again. */
export function RedosByMower({ report: { from, to } }: { report: Report }) {
  const t = useRedoText();
  const formats = useFormats();
  const colors = useColors();
  const mowers = useApiQuery('GET /reports/redos', { query: { from, to } }).data?.mowers ?? [];
  if (mowers.length === 0) return null;
  const bars = mowers.map(({ mowerId, name, redos }) => ({
    key: mowerId ?? '',
    label: name ?? t('noMower'),
    figure: formats.number(redos),
    values: [redos],
  }));
  return (
    <Card gap="md" role="region" aria-label={t('report')} style={{ flexGrow: 1 }}>
      <Stack gap={2}>
        <Text variant="heading">{t('report')}</Text>
        <Note>{t('reportMeaning')}</Note>
      </Stack>
      <BarList series={[{ label: t('report'), color: colors.danger }]} bars={bars} />
    </Card>
  );
}
