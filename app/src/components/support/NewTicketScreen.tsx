import { newTicketSchema, type NewTicket } from '@lawn/domain/types/ticket';
import { useRef } from 'react';
import { useSupportText } from '../../providers/language/translations/useSupportText';
import { useFormats } from '../../providers/language/useFormats';
import { useNav } from '../../providers/navigation/useNav';
import { useParams } from '../../providers/navigation/useParams';
import { usePhotoDrafts } from '../../providers/photos/usePhotoDrafts';
import { useOrder, useOrders } from '../../providers/queries/useOrders';
import { useOpenTicket } from '../../providers/queries/useTickets';
import { DraftPhotos } from '../photos/DraftPhotos';
import { Form } from '../ui/form/Form';
import { FormField } from '../ui/form/FormField';
import { FormText } from '../ui/form/FormText';
import { SubmitButton } from '../ui/form/SubmitButton';
import { Screen } from '../ui/Screen';
import { Select } from '../ui/Select';
import { Stack } from '../ui/Stack';
import { CategoryPicker } from './CategoryPicker';

/** The newest orders, and the one that the screen was opened from however old it is. */
function useOrderOptions(openedFromId: string | undefined) {
  const t = useSupportText();
  const formats = useFormats();
  const recent = useOrders().items ?? [];
  const openedFrom = useOrder(recent.some(({ id }) => id === openedFromId) ? null : openedFromId).data;
  return (openedFrom ? [openedFrom, ...recent] : recent).map((order) => ({
    value: order.id,
    label: `${t('order', { number: order.number })} · ${formats.day(order.serviceByDate)}`,
    description: order.address?.line1,
  }));
}

export function NewTicketScreen() {
  const t = useSupportText();
  const nav = useNav();
  const { orderId, category } = useParams<'NewTicket'>();
  const openTicket = useOpenTicket();
  const orders = useOrderOptions(orderId);

  const photos = usePhotoDrafts('tickets');
  // If a photo fails, sending again adds it to the same ticket.
  const madeId = useRef<string>(undefined);

  async function send(ticket: NewTicket) {
    const ticketId = madeId.current ?? (await openTicket.mutateAsync(ticket)).id;
    madeId.current = ticketId;
    await photos.sendTo(ticketId);
    nav.replace('Ticket', { ticketId });
  }

  return (
    <Form schema={newTicketSchema} initialValues={{ orderId, category }} onSubmit={send}>
      <Screen title={t('newTicket')} footer={<SubmitButton label={t('sendTicket')} />}>
        <Stack gap="lg">
          <FormText name="subject" label={t('subject')} />
          <FormField name="category">{(field) => <CategoryPicker {...field} />}</FormField>
          {orders.length > 0 && (
            <FormField name="orderId">
              {(field) => (
                <Select
                  {...field}
                  value={field.value ?? ''}
                  label={t('orderLabel')}
                  options={[{ value: '', label: t('noOrder') }, ...orders]}
                />
              )}
            </FormField>
          )}
          <FormText name="message" kind="multiline" label={t('message')} />
          <DraftPhotos photos={photos} />
        </Stack>
      </Screen>
    </Form>
  );
}
