import type { OrderDetail } from '@lawn/domain/types/order';
import type { Totals } from '@lawn/domain/types/price';
import { useDomainText } from '../../providers/language/translations/useDomainText';
import { useOrderMoneyText } from '../../providers/language/translations/useOrderMoneyText';
import { useFormats } from '../../providers/language/useFormats';
import { Card } from '../ui/Card';
import { Divider } from '../ui/Divider';
import { ValueRow } from '../ui/ValueRow';

type Priced = Totals &
  Pick<OrderDetail, 'lines'> &
  Partial<Pick<OrderDetail, 'undone' | 'billed' | 'status'>>;

/** An order's or a quote's lines, tax and total. A finished job shows what was billed, and a cancelled one no amount. */
export function PriceLines({ order }: { order: Priced }) {
  const t = useOrderMoneyText();
  const names = useDomainText();
  const { money } = useFormats();
  const { taxCents, totalCents } = order.billed ?? order;
  const isCancelled = order.status === 'cancelled';
  return (
    <Card>
      {order.lines.map(({ serviceCode, priceCents }) => (
        <ValueRow
          key={serviceCode}
          label={names(`service.${serviceCode}`)}
          value={
            isCancelled || order.undone?.some((undone) => undone.serviceCode === serviceCode)
              ? t('notDone')
              : money(priceCents)
          }
        />
      ))}
      {!isCancelled && (
        <>
          <ValueRow label={t('tax')} value={money(taxCents)} />
          <Divider />
          <ValueRow strong label={t('total')} value={money(totalCents)} />
        </>
      )}
    </Card>
  );
}
