import type { OrderDetail } from '@lawn/domain/types/order';
import { cancelOrderSchema, weatherDelaySchema, writeOffSchema } from '@lawn/domain/types/orderRequests';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { useToast } from '../../../providers/feedback/useToast';
import { useOrderToolsText } from '../../../providers/language/translations/useOrderToolsText';
import { useFormats } from '../../../providers/language/useFormats';
import { useOrderAction } from '../../../providers/queries/useOrders';
import { ChangeDateDialog } from '../../orders/ChangeDateDialog';
import type { ButtonProps } from '../../ui/Button';
import { Dialog } from '../../ui/Dialog';
import { Form } from '../../ui/form/Form';
import { FormText } from '../../ui/form/FormText';
import { SubmitButton } from '../../ui/form/SubmitButton';
import { Text } from '../../ui/Text';
import { MoveJobDialog } from '../board/MoveJobDialog';
import { CompleteDialog } from './CompleteDialog';
import { RefundDialog } from './RefundDialog';

type Props = { order: OrderDetail; onClose: () => void };

type AskProps<Input> = {
  title: string;
  message: string;
  schema: z.ZodType<Input>;
  send: (input: Input) => Promise<unknown>;
  button: Pick<ButtonProps, 'label' | 'variant'>;
  doneMessage: string;
  onClose: () => void;
  children?: ReactNode;
};

/** Says what an action will do, and takes its reason. */
function Ask<Input>({
  title,
  message,
  schema,
  send,
  button,
  doneMessage,
  onClose,
  children,
}: AskProps<Input>) {
  const toast = useToast();
  const submit = async (input: Input) => {
    await send(input);
    toast(doneMessage);
    onClose();
  };
  return (
    <Dialog title={title} onClose={onClose}>
      <Form schema={schema} onSubmit={submit}>
        <Text tone="muted">{message}</Text>
        {children}
        <SubmitButton {...button} />
      </Form>
    </Dialog>
  );
}

function StartDialog({ order, onClose }: Props) {
  const t = useOrderToolsText();
  const start = useOrderAction(order.id, 'start');
  return (
    <Ask
      title={t('startTitle')}
      message={t('startMessage')}
      schema={z.object({})}
      send={start.mutateAsync}
      button={{ label: t('tool.start') }}
      doneMessage={t('started')}
      onClose={onClose}
    />
  );
}

function DelayDialog({ order, onClose }: Props) {
  const t = useOrderToolsText();
  const delay = useOrderAction(order.id, 'weather-delay');
  return (
    <Ask
      title={t('delayTitle')}
      message={t('delayMessage')}
      schema={weatherDelaySchema}
      send={delay.mutateAsync}
      button={{ label: t('tool.weather_delay') }}
      doneMessage={t('delayed')}
      onClose={onClose}
    >
      <FormText name="note" label={t('optionalNote')} hint={t('seenByCustomer')} />
    </Ask>
  );
}

function CancelDialog({ order, onClose }: Props) {
  const t = useOrderToolsText();
  const cancel = useOrderAction(order.id, 'cancel');
  return (
    <Ask
      title={t('cancelTitle', { number: order.number })}
      message={t('cancelMessage')}
      schema={cancelOrderSchema}
      send={cancel.mutateAsync}
      button={{ label: t('tool.cancel'), variant: 'danger' }}
      doneMessage={t('cancelled')}
      onClose={onClose}
    >
      <FormText name="reason" label={t('optionalReason')} hint={t('seenByCustomer')} />
    </Ask>
  );
}

function WriteOffDialog({ order, onClose }: Props) {
  const t = useOrderToolsText();
  const writeOff = useOrderAction(order.id, 'write-off');
  const amount = useFormats().money(order.paymentDueCents);
  return (
    <Ask
      title={t('writeOffTitle', { amount })}
      message={t('writeOffMessage')}
      schema={writeOffSchema}
      send={writeOff.mutateAsync}
      button={{ label: t('tool.write_off'), variant: 'danger' }}
      doneMessage={t('writtenOff')}
      onClose={onClose}
    >
      <FormText name="reason" label={t('reason')} />
    </Ask>
  );
}

const MoveDialog = ({ order, onClose }: Props) => <MoveJobDialog orderId={order.id} onClose={onClose} />;

const dialogs = {
  complete: CompleteDialog,
  reschedule: ChangeDateDialog,
  assign: MoveDialog,
  start: StartDialog,
  weather_delay: DelayDialog,
  refund: RefundDialog,
  write_off: WriteOffDialog,
  cancel: CancelDialog,
};

export function ToolDialog({ tool, ...props }: Props & { tool: keyof typeof dialogs }) {
  const Chosen = dialogs[tool];
  return <Chosen {...props} />;
}
