import type { Customer } from '@lawn/domain/types/office';
import CalendarPlusIcon from 'lucide-react-native/icons/calendar-plus';
import ScrollTextIcon from 'lucide-react-native/icons/scroll-text';
import { useToast } from '../../../providers/feedback/useToast';
import { useCommonText } from '../../../providers/language/translations/useCommonText';
import { useCustomersText } from '../../../providers/language/translations/useCustomersText';
import { useFormats } from '../../../providers/language/useFormats';
import { useNav } from '../../../providers/navigation/useNav';
import { useCompany } from '../../../providers/queries/useCompany';
import { useCustomer, useInviteCustomer } from '../../../providers/queries/useCustomers';
import { ActingForContext } from '../../../providers/session/useActingFor';
import { OpenQuotes } from '../../quotes/OpenQuotes';
import { AfterFirstFrame } from '../../ui/AfterFirstFrame';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Chip } from '../../ui/Chip';
import { QueryView } from '../../ui/QueryView';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { DialogButton } from '../DialogButton';
import { CallButton } from './CallButton';
import { CustomerCards } from './CustomerCards';
import { CustomerOrders } from './CustomerOrders';
import { CustomerTickets } from './CustomerTickets';
import { CustomerYards } from './CustomerYards';
import { EditCustomerDialog } from './EditCustomerDialog';
import { OfficeNotes } from './OfficeNotes';
import { PaymentDueNotice } from './PaymentDueNotice';

function reachOf({ usesApp, email, invitedAt }: Customer) {
  if (usesApp) return 'usesApp';
  if (!email) return 'byPhone';
  return invitedAt ? 'invited' : 'notInvited';
}

function Contact({ customer }: { customer: Customer }) {
  const t = useCustomersText();
  const common = useCommonText();
  const toast = useToast();
  const invite = useInviteCustomer(customer.id);

  const { email, phone, usesApp } = customer;
  return (
    <Card gap="md">
      <Row wrap gap="sm">
        <Chip tone={usesApp ? 'primary' : 'info'} label={t(reachOf(customer))} />
        {customer.language === 'es' && <Chip label={t('speaksSpanish')} />}
        {email && <Text selectable>{email}</Text>}
      </Row>
      <Row wrap stacks gap="sm">
        {phone && <CallButton phone={phone} />}
        <DialogButton variant="secondary" label={common('edit')} aria-label={t('editTitle')}>
          {(close) => <EditCustomerDialog customer={customer} onClose={close} />}
        </DialogButton>
        {email && !usesApp && (
          <Button
            writes
            variant="secondary"
            size="small"
            label={t(customer.invitedAt ? 'inviteAgain' : 'invite')}
            busy={invite.isPending}
            onPress={() => invite.mutate(undefined, { onSuccess: () => toast(t('inviteSent', { email })) })}
          />
        )}
      </Row>
    </Card>
  );
}

function CustomerPage({ id }: { id: string }) {
  const t = useCustomersText();
  const formats = useFormats();
  const nav = useNav();
  const query = useCustomer(id);
  const timeZone = useCompany().data?.timeZone ?? 'UTC';
  const known = query.data;
  return (
    <Screen
      title={known?.name ?? t('aCustomer')}
      subtitle={known && t('since', { day: formats.dayOf(known.createdAt, timeZone, 'withYear') })}
      accessory={
        known && (
          <Button size="small" icon={CalendarPlusIcon} label={t('book')} onPress={() => nav.to('BookYard')} />
        )
      }
    >
      <QueryView query={query}>
        {(customer) => (
          <>
            {customer.paymentDueCents > 0 && <PaymentDueNotice customer={customer} />}
            <Contact customer={customer} />
            <OfficeNotes customer={customer} />
            <CustomerYards />
            <OpenQuotes />
            <CustomerOrders customerId={id} />
            <AfterFirstFrame>
              <CustomerCards />
              <CustomerTickets />
              <Button
                variant="quiet"
                icon={ScrollTextIcon}
                label={t('changes')}
                onPress={() => nav.to('Audit', { subjectId: id })}
              />
            </AfterFirstFrame>
          </>
        )}
      </QueryView>
    </Screen>
  );
}

/** Everything within acts for the customer, so it uses the homeowner's own hooks and screens. */
export const CustomerPane = ({ id }: { id: string }) => (
  <ActingForContext value={id}>
    <CustomerPage id={id} />
  </ActingForContext>
);
