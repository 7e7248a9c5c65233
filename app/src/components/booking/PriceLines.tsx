import { billedLines } from '@lawn/domain/services/pricing';
import type { OrderDetail } from '@lawn/domain/types/order';
import type { Totals } from '@lawn/domain/types/price';
import { useMenuText } from '../../providers/language/translations/useMenuText';
import { useOrderMoneyText } from '../../providers/language/translations/useOrderMoneyText';
import { useFormats } from '../../providers/language/useFormats';
import { useLanguage } from '../../providers/language/useLanguage';
import { Card } from '../ui/Card';
import { Divider } from '../ui/Divider';
import { ValueRow } from '../ui/ValueRow';

type Priced = Totals &
  Pick<OrderDetail, 'lines'> &
  Partial<Pick<OrderDetail, 'undone' | 'billed' | 'status'>>;

/** An order's or a quote's lines, tax and total. A finished job shows what was billed, and a cancelled one no amount. */
export function PriceLines({ order }: { order: Priced }) {
  const t = useOrderMoneyText();
  const { language } = useLanguage();
  const menuText = useMenuText();
  const { money } = useFormats();
  const { taxCents, totalCents } = order.billed ?? order;
  const isCancelled = order.status === 'cancelled';
  const undone = order.undone?.map(({ serviceCode }) => serviceCode) ?? [];
  const billed = isCancelled ? [] : billedLines(order, undone);
  return (
    <Card>
      {order.lines.map((line) => (
        <ValueRow
          key={line.serviceCode}
          label={
            line.taxable || taxCents === 0
              ? line.name[language]
              : menuText('notTaxed', { service: line.name[language] })
          }
          value={billed.includes(line) ? money(line.priceCents) : t('notDone')}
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
