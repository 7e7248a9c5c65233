import { menuFor } from '@lawn/domain/services/pricing';
import type { Yard } from '@lawn/domain/types/yard';
import PlusIcon from 'lucide-react-native/icons/plus';
import { useCommonText } from '../../../providers/language/translations/useCommonText';
import { useCustomersText } from '../../../providers/language/translations/useCustomersText';
import { useDomainText } from '../../../providers/language/translations/useDomainText';
import { useServicesText } from '../../../providers/language/translations/useServicesText';
import { useFormats } from '../../../providers/language/useFormats';
import { useNav } from '../../../providers/navigation/useNav';
import { useCatalog } from '../../../providers/queries/useCatalog';
import { useMenuNames } from '../../../providers/queries/useMenuNames';
import { useYards } from '../../../providers/queries/useYards';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Chip } from '../../ui/Chip';
import { QueryView } from '../../ui/QueryView';
import { Row } from '../../ui/Row';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { DialogButton } from '../DialogButton';
import { dotted } from '../../ui/dotted';
import { addressLine } from '../phrases';
import { OwnPricesDialog } from './OwnPricesDialog';

function YardCard({ yard }: { yard: Yard }) {
  const t = useCustomersText();
  const common = useCommonText();
  const names = useDomainText();
  const namesOf = useMenuNames();
  const servicesText = useServicesText();
  const catalog = useCatalog().data;
  const formats = useFormats();
  const nav = useNav();

  const address = yard.line1;
  const ownPrices = [
    ...yard.setPrices.map(({ services, priceCents }) => `${namesOf(services)} ${formats.money(priceCents)}`),
    ...yard.ownPrices.map(
      ({ serviceCode, priceCents }) => `${namesOf([serviceCode])} ${formats.money(priceCents)}`,
    ),
  ];
  return (
    <Card>
      <Text variant="strong">{addressLine(yard)}</Text>
      <Row wrap gap="sm">
        <Chip label={names(`size.${yard.sizeTier}`)} />
        {catalog && menuFor(yard, catalog).needsQuote && (
          <Chip tone="warning" label={servicesText('needsQuote')} />
        )}
        {yard.hasDog && <Chip label={t('hasDog')} />}
        {yard.lat === null && <Chip tone="warning" label={t('noPin')} />}
        {yard.rateBasisPoints === null && <Chip tone="warning" label={t('notServed')} />}
      </Row>
      {yard.gateNotes ? <Text tone="muted">{yard.gateNotes}</Text> : null}
      {ownPrices.length > 0 && <Text variant="caption">{`${t('ownPrices')}: ${dotted(...ownPrices)}`}</Text>}
      <Row wrap stacks gap="sm">
        <Button
          variant="secondary"
          size="small"
          label={common('edit')}
          aria-label={t('editYard', { address })}
          onPress={() => nav.to('EditYard', { id: yard.id })}
        />
        <DialogButton variant="secondary" label={t('ownPrices')} aria-label={t('ownPricesOf', { address })}>
          {(close) => <OwnPricesDialog yard={yard} onClose={close} />}
        </DialogButton>
      </Row>
    </Card>
  );
}

export function CustomerYards() {
  const t = useCustomersText();
  const nav = useNav();
  return (
    <Section
      title={t('yards')}
      action={
        <Button
          variant="quiet"
          size="small"
          icon={PlusIcon}
          label={t('addYard')}
          onPress={() => nav.to('AddYard')}
        />
      }
    >
      <QueryView query={useYards()}>
        {({ items }) =>
          items.length > 0 ? (
            items.map((yard) => <YardCard key={yard.id} yard={yard} />)
          ) : (
            <Text tone="muted">{t('noYards')}</Text>
          )
        }
      </QueryView>
    </Section>
  );
}
