import type { OrderDetail } from '@lawn/domain/types/order';
import { Fragment, useState, type ReactNode } from 'react';
import { useOrderToolsText } from '../../../providers/language/translations/useOrderToolsText';
import { useNav } from '../../../providers/navigation/useNav';
import { PriceLines } from '../../booking/PriceLines';
import { OrderHistory } from '../../orders/OrderHistory';
import { OrderPayments } from '../../orders/OrderPayments';
import { PriceQuestion } from '../../orders/PriceQuestion';
import { RedoNotice } from '../../orders/RedoNotice';
import { PhotoGallery } from '../../photos/PhotoGallery';
import { AfterFirstFrame } from '../../ui/AfterFirstFrame';
import { Button } from '../../ui/Button';
import { Grid } from '../../ui/Grid';
import { Row } from '../../ui/Row';
import { Section } from '../../ui/Section';
import { MoneyNotes } from './MoneyNotes';
import { OrderFacts } from './OrderFacts';
import { OrderFlags } from './OrderFlags';
import { ToolDialog } from './ToolDialog';
import { toolsByFlag, toolsFor, type Tool } from './toolsFor';
import { WorkReports } from './WorkReports';

type Props = {
  order: OrderDetail;
  /** Drawn under the flags. */
  customer?: ReactNode;
  /** In a side column, whose first windowful ends above the figures. */
  isNarrow?: boolean;
};

/** An order with all that an agent can do about it. */
export function OrderWorkbench({ order, customer, isNarrow }: Props) {
  const t = useOrderToolsText();
  const nav = useNav();
  const [dialog, setDialog] = useState<Exclude<Tool, 'pay'>>();
  const onTool = (tool: Tool) =>
    tool === 'pay' ? nav.to('PayOrder', { id: order.id, customerId: order.customerId }) : setDialog(tool);
  const besideFlags = order.flags?.flatMap((flag) => toolsByFlag[flag]) ?? [];
  const offered = toolsFor(order).filter((tool) => !besideFlags.includes(tool));
  const tools = offered.filter((tool) => tool !== 'refund');

  const Figures = isNarrow ? AfterFirstFrame : Fragment;

  const paymentActions = (
    <Row wrap gap="sm" align="start">
      {offered.includes('refund') && (
        <Button
          writes
          variant="quiet"
          size="small"
          label={t('tool.refund')}
          onPress={() => onTool('refund')}
        />
      )}
      {order.status === 'completed' && (
        <Button
          variant="quiet"
          size="small"
          label={t('tool.receipt')}
          onPress={() => nav.to('Receipt', { id: order.id })}
        />
      )}
    </Row>
  );

  return (
    <>
      <PriceQuestion order={order} />
      <RedoNotice order={order} />
      <OrderFlags order={order} onTool={onTool} />
      <WorkReports order={order} />
      {customer}
      <OrderFacts order={order} />
      {tools.length > 0 && (
        <Grid gap="sm">
          {tools.map((tool) => (
            <Button
              key={tool}
              writes
              size="small"
              variant={tool === 'cancel' ? 'danger' : 'secondary'}
              label={t(`tool.${tool}`)}
              onPress={() => onTool(tool)}
            />
          ))}
        </Grid>
      )}
      <Section title={t('payments')} action={paymentActions}>
        <MoneyNotes order={order} />
        <Figures>
          <PriceLines order={order} />
          <OrderPayments order={order} />
        </Figures>
      </Section>
      <AfterFirstFrame>
        <PhotoGallery order={order} />
        <Section title={t('history')}>
          <OrderHistory order={order} />
        </Section>
      </AfterFirstFrame>
      {dialog && <ToolDialog tool={dialog} order={order} onClose={() => setDialog(undefined)} />}
    </>
  );
}
