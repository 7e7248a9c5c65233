import type { PhoneCall } from '@lawn/domain/types/phoneCall';
import CheckIcon from 'lucide-react-native/icons/check';
import { usePhoneCallsText } from '../../../providers/language/translations/usePhoneCallsText';
import { useFormats } from '../../../providers/language/useFormats';
import { useNav } from '../../../providers/navigation/useNav';
import { useCompany } from '../../../providers/queries/useCompany';
import { useFinishPhoneCall, usePhoneCalls } from '../../../providers/queries/usePhoneCalls';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { ListScreen } from '../../ui/ListScreen';
import { Row } from '../../ui/Row';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { CallButton } from '../customers/CallButton';

function CallCard({ call }: { call: PhoneCall }) {
  const t = usePhoneCallsText();
  const formats = useFormats();
  const nav = useNav();
  const finish = useFinishPhoneCall();
  const timeZone = useCompany().data?.timeZone;
  const { customer, orderId } = call;
  return (
    <Card gap="md">
      <Row wrap justify="between" gap="sm">
        <Stack gap={2} style={{ flexShrink: 1 }}>
          <Text variant="heading">{customer.name}</Text>
          <Text variant="caption" tone="muted">
            {formats.instant(call.createdAt, timeZone)}
          </Text>
        </Stack>
        {customer.phone && <CallButton phone={customer.phone} />}
      </Row>
      <Stack gap="xs">
        <Text variant="strong">{call.subject}</Text>
        <Text tone="muted">{call.text}</Text>
      </Stack>
      <Row wrap stacks gap="sm">
        <Button
          writes
          size="small"
          icon={CheckIcon}
          label={t('told')}
          aria-label={t('toldName', { name: customer.name })}
          busy={finish.isPending && finish.variables === call.id}
          onPress={() => finish.mutate(call.id)}
        />
        <Button
          variant="quiet"
          size="small"
          label={t(orderId ? 'openOrder' : 'openCustomer')}
          onPress={() =>
            orderId ? nav.to('OrderDetail', { id: orderId }) : nav.to('Customers', { id: customer.id })
          }
        />
      </Row>
    </Card>
  );
}

export function ToPhoneScreen() {
  const t = usePhoneCallsText();
  return (
    <ListScreen
      title={t('title')}
      subtitle={t('subtitle')}
      query={usePhoneCalls()}
      renderItem={(call) => <CallCard call={call} />}
      empty={<EmptyState art="done" title={t('emptyTitle')} message={t('emptyMessage')} />}
    />
  );
}
