import type { PhoneCall } from '@lawn/domain/types/phoneCall';
import CheckIcon from 'lucide-react-native/icons/check';
import { usePhoneCallsText } from '../../../providers/language/translations/usePhoneCallsText';
import { useFormats } from '../../../providers/language/useFormats';
import { useNav } from '../../../providers/navigation/useNav';
import { useCompany } from '../../../providers/queries/useCompany';
import { useFinishPhoneCall, usePhoneCalls } from '../../../providers/queries/usePhoneCalls';
import { Button } from '../../ui/Button';
import { capitalized } from '../../ui/capitalized';
import { Card } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { ListScreen } from '../../ui/ListScreen';
import { Note } from '../../ui/Note';
import { Row } from '../../ui/Row';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { CallButton } from '../customers/CallButton';
import { dotted } from '../../ui/dotted';

type Callee = PhoneCall['customer'] & { news: PhoneCall[] };

/** One call tells it all. The latest news comes first, since it may overrule the rest. */
function byCustomer(oldestFirst: PhoneCall[]) {
  const callees = new Map<string, Callee>();
  for (const call of oldestFirst) {
    const earlier = callees.get(call.customer.id)?.news ?? [];
    callees.set(call.customer.id, { ...call.customer, news: [call, ...earlier] });
  }
  return [...callees.values()];
}

function CallCard({ callee: { id, name, phone, news } }: { callee: Callee }) {
  const t = usePhoneCallsText();
  const formats = useFormats();
  const nav = useNav();
  const finish = useFinishPhoneCall();
  const timeZone = useCompany().data?.timeZone;
  const orderId = news[0]?.orderId;
  return (
    <Card gap="md">
      <Row wrap justify="between" gap="sm">
        <Text variant="heading">{name}</Text>
        {phone && <CallButton phone={phone} />}
      </Row>
      {news.map((call, index) => (
        <Stack key={call.id} gap="xs">
          <Note>
            {capitalized(dotted(index > 0 && t('earlier'), formats.instant(call.createdAt, timeZone)))}
          </Note>
          <Text variant="strong" tone={index > 0 ? 'muted' : 'text'}>
            {call.subject}
          </Text>
          <Text tone="muted">{call.text}</Text>
        </Stack>
      ))}
      <Row wrap stacks gap="sm">
        <Button
          writes
          size="small"
          icon={CheckIcon}
          label={t('told')}
          aria-label={t('toldName', { name })}
          busy={finish.isPending && news.some((call) => call.id === finish.variables)}
          onPress={() => news.forEach((call) => finish.mutate(call.id))}
        />
        <Button
          variant="quiet"
          size="small"
          label={t(orderId ? 'openOrder' : 'openCustomer')}
          onPress={() => (orderId ? nav.to('OrderDetail', { id: orderId }) : nav.to('Customers', { id }))}
        />
      </Row>
    </Card>
  );
}

export function ToPhoneScreen() {
  const t = usePhoneCallsText();
  const calls = usePhoneCalls();
  return (
    <ListScreen
      title={t('title')}
      subtitle={t('subtitle')}
      query={{ ...calls, items: calls.items && byCustomer(calls.items) }}
      renderItem={(callee) => <CallCard callee={callee} />}
      empty={<EmptyState art="done" title={t('emptyTitle')} message={t('emptyMessage')} />}
    />
  );
}
