import type { PayPeriod, PayStatement } from '@lawn/domain/types/books';
import { useConfirm } from '../../../providers/feedback/useConfirm';
import { useBooksText } from '../../../providers/language/translations/useBooksText';
import { useReportsText } from '../../../providers/language/translations/useReportsText';
import { useFormats } from '../../../providers/language/useFormats';
import { useMarkPaid } from '../../../providers/queries/useBooks';
import { useCompany } from '../../../providers/queries/useCompany';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Chip } from '../../ui/Chip';
import { Divider } from '../../ui/Divider';
import { Note } from '../../ui/Note';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { ValueRow } from '../../ui/ValueRow';
import { CsvButton } from './CsvButton';

export function StatementCard({ statement, period }: { statement: PayStatement; period: PayPeriod }) {
  const t = useBooksText();
  const reports = useReportsText();
  const formats = useFormats();
  const confirm = useConfirm();
  const markPaid = useMarkPaid();
  const timeZone = useCompany().data?.timeZone ?? 'UTC';
  const { mowerId, name, from, to, totalCents, carriedOverCents, paidAt } = statement;
  const amount = formats.money(totalCents);

  const askIfPaid = async () => {
    const question = { title: t('markPaidTitle', { name, amount }), message: t('markPaidMessage') };
    if (await confirm({ ...question, confirmLabel: t('markPaid') }))
      markPaid.mutate({ mowerId, from: period.from, to: period.to, expectedTotalCents: totalCents });
  };

  return (
    <Card role="region" aria-label={name} style={{ flexGrow: 1 }}>
      <Row wrap gap="sm" justify="between">
        <Text variant="heading">{name}</Text>
        {paidAt && <Chip tone="primary" label={t('paidOn', { day: formats.dayOf(paidAt, timeZone) })} />}
      </Row>
      {(from !== period.from || to !== period.to) && (
        <Note>{`${formats.day(from)} – ${formats.day(to)}`}</Note>
      )}
      <ValueRow label={t('jobs')} value={formats.number(statement.jobs)} />
      <ValueRow label={t('hours')} value={formats.minutes(statement.minutesWorked)} />
      <Divider />
      <ValueRow label={reports('pay')} value={formats.money(statement.payCents)} />
      <ValueRow label={reports('tips')} value={formats.money(statement.tipCents)} />
      {carriedOverCents !== 0 && (
        <ValueRow label={t('carriedOver')} value={formats.money(carriedOverCents)} />
      )}
      <ValueRow strong label={t('total')} value={amount} />
      <Row wrap stacks gap="sm">
        {!paidAt && period.to < period.today && (
          <Button
            writes
            size="small"
            label={t('markPaid')}
            aria-label={t('markPaidFor', { name })}
            busy={markPaid.isPending}
            onPress={() => void askIfPaid()}
          />
        )}
        <CsvButton
          title={t('statementOf', { name })}
          route="GET /pay-statements/csv"
          query={{ from, to, mowerId }}
          fileName={`statement-${name.replace(/\P{L}+/gu, '-')}-${from}-${to}`}
        />
      </Row>
    </Card>
  );
}
