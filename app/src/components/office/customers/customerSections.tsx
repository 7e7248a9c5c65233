import type { Plan } from '@lawn/domain/types/plan';
import CreditCardIcon from 'lucide-react-native/icons/credit-card';
import PlusIcon from 'lucide-react-native/icons/plus';
import { useCustomersText } from '../../../providers/language/translations/useCustomersText';
import { useFormats } from '../../../providers/language/useFormats';
import { useNav } from '../../../providers/navigation/useNav';
import { useOrderSearch } from '../../../providers/queries/useOffice';
import { usePaymentMethods } from '../../../providers/queries/usePaymentMethods';
import { usePlans } from '../../../providers/queries/usePlans';
import { useTickets } from '../../../providers/queries/useTickets';
import { useYards } from '../../../providers/queries/useYards';
import { space } from '../../../providers/theme/tokens';
import { useServiceNames } from '../../booking/useServiceNames';
import { cardName } from '../../cards/cardName';
import { TicketStatusChip } from '../../support/TicketStatusChip';
import { Button } from '../../ui/Button';
import { Chip } from '../../ui/Chip';
import { ListGroup } from '../../ui/ListGroup';
import { ListItem } from '../../ui/ListItem';
import { QueryView } from '../../ui/QueryView';
import { Row } from '../../ui/Row';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { OrderRow } from '../orders/OrderRow';
import { dotted } from '../phrases';
import { useShowMore } from '../useShowMore';

function PlanChip({ plan }: { plan: Plan }) {
  const t = useCustomersText();
  if (plan.pauseReason === 'imported') return <Chip tone="warning" label={t('planWaits')} />;
  if (plan.proposedTotalCents !== null) return <Chip tone="warning" label={t('planNewPrice')} />;
  return <Chip tone={plan.status === 'active' ? 'primary' : 'muted'} label={t(`plan.${plan.status}`)} />;
}

export function CustomerPlans() {
  const t = useCustomersText();
  const serviceNames = useServiceNames();
  const formats = useFormats();
  const nav = useNav();
  const plans = usePlans().items ?? [];
  const yards = useYards().data?.items;
  if (plans.length === 0) return null;
  return (
    <Section title={t('plans')}>
      <ListGroup>
        {plans.map((plan) => (
          <ListItem
            key={plan.id}
            title={dotted(
              t('everyWeeks', { count: plan.everyWeeks }),
              plan.totalCents > 0 && formats.money(plan.totalCents),
            )}
            subtitle={dotted(yards?.find(({ id }) => id === plan.yardId)?.line1, serviceNames(plan.services))}
            onPress={() => nav.to('PlanDetail', { id: plan.id })}
          >
            <Row style={{ marginTop: space.xs }}>
              <PlanChip plan={plan} />
            </Row>
          </ListItem>
        ))}
      </ListGroup>
    </Section>
  );
}

export function CustomerCards() {
  const t = useCustomersText();
  const nav = useNav();
  return (
    <Section
      title={t('cards')}
      action={
        <Button
          variant="quiet"
          size="small"
          icon={PlusIcon}
          label={t('addCard')}
          onPress={() => nav.to('AddCard')}
        />
      }
    >
      <QueryView query={usePaymentMethods()}>
        {({ items }) =>
          items.length === 0 ? (
            <Text tone="muted">{t('noCards')}</Text>
          ) : (
            <ListGroup>
              {items.map((card) => (
                <ListItem
                  key={card.id}
                  icon={CreditCardIcon}
                  title={cardName(card)}
                  subtitle={card.isDefault ? t('defaultCard') : null}
                  onPress={() => nav.to('Cards')}
                />
              ))}
            </ListGroup>
          )
        }
      </QueryView>
    </Section>
  );
}

export function CustomerOrders({ customerId }: { customerId: string }) {
  const t = useCustomersText();
  const nav = useNav();
  const orders = useOrderSearch({ customerId });
  const { shown, showMore } = useShowMore(orders, 4);
  return (
    <Section title={t('orders')}>
      <QueryView query={orders}>
        {() =>
          shown.length === 0 ? (
            <Text tone="muted">{t('noOrders')}</Text>
          ) : (
            <ListGroup>
              {shown.map((order) => (
                <OrderRow
                  key={order.id}
                  isNameKnown
                  order={order}
                  onPress={() => nav.to('OrderDetail', { id: order.id })}
                />
              ))}
            </ListGroup>
          )
        }
      </QueryView>
      {showMore && <Button variant="quiet" label={t('more')} onPress={showMore} />}
    </Section>
  );
}

export function CustomerTickets() {
  const t = useCustomersText();
  const nav = useNav();
  const { shown, showMore } = useShowMore(useTickets(), 3);
  if (shown.length === 0) return null;
  return (
    <Section title={t('tickets')}>
      <ListGroup>
        {shown.map(({ id, subject, status }) => (
          <ListItem
            key={id}
            title={subject}
            trailing={<TicketStatusChip status={status} />}
            onPress={() => nav.to('Inbox', { ticketId: id })}
          />
        ))}
      </ListGroup>
      {showMore && <Button variant="quiet" label={t('more')} onPress={showMore} />}
    </Section>
  );
}
