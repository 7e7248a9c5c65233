import { auditTopicSchema, type AuditEntry } from '@lawn/domain/types/office';
import { useAuditText } from '../../../providers/language/translations/useAuditText';
import { useFormats } from '../../../providers/language/useFormats';
import { useNav } from '../../../providers/navigation/useNav';
import { useParams } from '../../../providers/navigation/useParams';
import { useCompany } from '../../../providers/queries/useCompany';
import { useCustomer } from '../../../providers/queries/useCustomers';
import { useAuditEntries } from '../../../providers/queries/useOffice';
import { Avatar } from '../../ui/Avatar';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { ListItem } from '../../ui/ListItem';
import { ListScreen } from '../../ui/ListScreen';
import { Note } from '../../ui/Note';
import { Segmented } from '../../ui/Segmented';
import { Text } from '../../ui/Text';
import { dotted } from '../../ui/dotted';
import { joinImports } from './joinImports';
import { useAuditDetails } from './useAuditDetails';

function AuditRow({ entry }: { entry: AuditEntry }) {
  const t = useAuditText();
  const formats = useFormats();
  const nav = useNav();
  const timeZone = useCompany().data?.timeZone;
  const { subject, order } = entry;
  const about = dotted(
    useAuditDetails()(entry),
    subject?.name,
    order && t('order', { number: order.number }),
  );
  const openSubject = subject
    ? () =>
        subject.role === 'agent'
          ? nav.to('Staff')
          : nav.to(subject.role === 'mower' ? 'Team' : 'Customers', { id: subject.id })
    : undefined;
  return (
    <ListItem
      title={t(`action.${entry.action}`)}
      leading={<Avatar name={entry.agentName} />}
      onPress={order ? () => nav.to('OrderDetail', { id: order.id }) : openSubject}
    >
      {about ? <Text>{about}</Text> : null}
      <Note>{dotted(entry.agentName, formats.instant(entry.at, timeZone))}</Note>
    </ListItem>
  );
}

export function AuditScreen() {
  const t = useAuditText();
  const nav = useNav();
  const params = useParams<'Audit'>();
  const topic = auditTopicSchema.safeParse(params.topic).data;
  const subject = useCustomer(params.subjectId).data;
  const entries = useAuditEntries({ topic, subjectId: params.subjectId });
  const topics = [undefined, ...auditTopicSchema.options].map((value) => ({
    value,
    label: t(`topic.${value ?? 'all'}`),
  }));
  return (
    <ListScreen
      title={t('title')}
      subtitle={subject ? t('about', { name: subject.name }) : t('subtitle')}
      accessory={
        params.subjectId ? (
          <Button
            variant="secondary"
            size="small"
            label={t('everyone')}
            onPress={() => nav.setParams({ subjectId: undefined })}
          />
        ) : undefined
      }
      header={
        <Segmented
          hideLabel
          label={t('show')}
          options={topics}
          value={topic}
          onChange={(value) => nav.setParams({ topic: value })}
        />
      }
      query={entries}
      items={entries.items && joinImports(entries.items)}
      keyOf={(entry) => String(entry.id)}
      renderItem={(entry) => <AuditRow entry={entry} />}
      empty={<EmptyState art="orders" title={t('emptyTitle')} message={t('emptyMessage')} />}
    />
  );
}
