import type { YardProfit } from '@lawn/domain/types/roads';
import { useConfirm } from '../../../providers/feedback/useConfirm';
import { useToast } from '../../../providers/feedback/useToast';
import { useYardProfitText } from '../../../providers/language/translations/useYardProfitText';
import { useFormats } from '../../../providers/language/useFormats';
import { useNav } from '../../../providers/navigation/useNav';
import { useMenuNames } from '../../../providers/queries/useMenuNames';
import { useProposePrice } from '../../../providers/queries/useRoads';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Chip } from '../../ui/Chip';
import { dotted } from '../../ui/dotted';
import { Note } from '../../ui/Note';
import { Row } from '../../ui/Row';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';

function ProposeButton({ yard, priceCents }: { yard: YardProfit; priceCents: number }) {
  const t = useYardProfitText();
  const formats = useFormats();
  const namesOf = useMenuNames();
  const confirm = useConfirm();
  const toast = useToast();
  const { id, services, line1: address, customer } = yard;
  const amount = formats.money(priceCents);
  const propose = useProposePrice(() => toast(t('proposed', { address, amount })));
  const title = t('proposeAt', { amount, address });
  const label = t('propose', { amount });

  async function ask() {
    const message = t(yard.hasPlan ? 'proposeToPlan' : 'proposeToBooker', {
      services: namesOf(services),
      name: customer.name,
    });
    if (await confirm({ title, message, confirmLabel: label })) propose({ id, services, priceCents });
  }
  return (
    <Button
      writes
      size="small"
      variant="secondary"
      label={label}
      aria-label={title}
      onPress={() => void ask()}
    />
  );
}

export function YardProfitCard({ yard }: { yard: YardProfit }) {
  const t = useYardProfitText();
  const formats = useFormats();
  const namesOf = useMenuNames();
  const nav = useNav();
  const { customer, takingsCents, priceCents, targetPriceCents } = yard;
  const canRise = targetPriceCents !== null && priceCents !== null && priceCents < targetPriceCents;
  return (
    <Card gap="sm">
      <Stack gap={2}>
        <Row wrap justify="between" gap="sm">
          <Text variant="strong">{yard.line1}</Text>
          <Chip
            tone={targetPriceCents === null ? 'primary' : 'warning'}
            label={t('perHour', { amount: formats.money(yard.centsPerHour) })}
          />
        </Row>
        <Note>{dotted(customer.name, namesOf(yard.services))}</Note>
        <Note>
          {t('visit', {
            amount: formats.money(takingsCents),
            work: formats.minutes(yard.workMinutes),
            driving: formats.minutes(yard.driveMinutes),
          })}
        </Note>
      </Stack>
      <Row wrap gap="sm">
        {canRise && <ProposeButton yard={yard} priceCents={targetPriceCents} />}
        {priceCents !== null && priceCents !== takingsCents && (
          <Chip tone="info" label={t('nowPriced', { amount: formats.money(priceCents) })} />
        )}
        {priceCents === null && targetPriceCents !== null && (
          <Note>{t('needs', { amount: formats.money(targetPriceCents) })}</Note>
        )}
        <Button
          size="small"
          variant="quiet"
          label={t('openCustomer')}
          aria-label={t('openNamed', { name: customer.name })}
          onPress={() => nav.to('Customers', { id: customer.id })}
        />
      </Row>
    </Card>
  );
}
