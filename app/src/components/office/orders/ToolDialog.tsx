import type { OrderDetail } from '@lawn/domain/types/order';
import { ChangeDateDialog } from '../../orders/ChangeDateDialog';
import { MoveJobDialog } from '../board/MoveJobDialog';
import { CompleteDialog } from './CompleteDialog';
import { QuestionDialog } from './QuestionDialog';
import { RedoDialog } from './RedoDialog';
import { RefundDialog } from './RefundDialog';
import type { Tool } from './toolsFor';

type Props = { tool: Exclude<Tool, 'pay'>; order: OrderDetail; onClose: () => void };

export function ToolDialog({ tool, ...props }: Props) {
  switch (tool) {
    case 'complete':
      return <CompleteDialog {...props} />;
    case 'reschedule':
      return <ChangeDateDialog {...props} />;
    case 'assign':
      return <MoveJobDialog orderId={props.order.id} onClose={props.onClose} />;
    case 'redo':
      return <RedoDialog {...props} />;
    case 'refund':
      return <RefundDialog {...props} />;
    default:
      return <QuestionDialog tool={tool} {...props} />;
  }
}
