import type { OrderDetail } from '@lawn/domain/types/order';
import { cancelOrderSchema, weatherDelaySchema, writeOffSchema } from '@lawn/domain/types/orderRequests';
import { z } from 'zod';
import { useToast } from '../../../providers/feedback/useToast';
import { useOrderToolsText } from '../../../providers/language/translations/useOrderToolsText';
import { useFormats } from '../../../providers/language/useFormats';
import { useOrderAction } from '../../../providers/queries/useOrders';
import { Dialog } from '../../ui/Dialog';
import { Form } from '../../ui/form/Form';
import { FormText } from '../../ui/form/FormText';
import { SubmitButton } from '../../ui/form/SubmitButton';
import { Text } from '../../ui/Text';

type Question = {
  action: Parameters<typeof useOrderAction>[1];
  schema: z.ZodType<object>;
  field?: { name: string; label: 'optionalNote' | 'optionalReason' | 'reason'; isSeenByCustomer?: boolean };
  isDanger?: boolean;
};

type QuestionTool = 'start' | 'weather_delay' | 'cancel' | 'write_off';

const questions: Record<QuestionTool, Question> = {
  start: { action: 'start', schema: z.object({}) },
  weather_delay: {
    action: 'weather-delay',
    schema: weatherDelaySchema,
    field: { name: 'note', label: 'optionalNote', isSeenByCustomer: true },
  },
  cancel: {
    action: 'cancel',
    schema: cancelOrderSchema,
    field: { name: 'reason', label: 'optionalReason', isSeenByCustomer: true },
    isDanger: true,
  },
  write_off: {
    action: 'write-off',
    schema: writeOffSchema,
    field: { name: 'reason', label: 'reason' },
    isDanger: true,
  },
};

type Props = { tool: QuestionTool; order: OrderDetail; onClose: () => void };

/** Says what a tool will do, and takes its reason. */
export function QuestionDialog({ tool, order, onClose }: Props) {
  const t = useOrderToolsText();
  const toast = useToast();
  const amount = useFormats().money(order.paymentDueCents);
  const { action, schema, field, isDanger } = questions[tool];
  const write = useOrderAction(order.id, action);
  const submit = async (input: object) => {
    await write.mutateAsync(input);
    toast(t(`done.${tool}`));
    onClose();
  };
  return (
    <Dialog title={t(`question.${tool}`, { number: order.number, amount })} onClose={onClose}>
      <Form schema={schema} onSubmit={submit}>
        <Text tone="muted">{t(`effect.${tool}`)}</Text>
        {field && (
          <FormText
            name={field.name}
            label={t(field.label)}
            hint={field.isSeenByCustomer ? t('seenByCustomer') : undefined}
          />
        )}
        <SubmitButton label={t(`tool.${tool}`)} variant={isDanger ? 'danger' : 'primary'} />
      </Form>
    </Dialog>
  );
}
