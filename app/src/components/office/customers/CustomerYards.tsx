import { menuFor } from '@lawn/domain/services/pricing';
import type { Yard } from '@lawn/domain/types/yard';
import PlusIcon from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useCommonText } from '../../../providers/language/translations/useCommonText';
import { useCustomersText } from '../../../providers/language/translations/useCustomersText';
import { useDomainText } from '../../../providers/language/translations/useDomainText';
import { useQuotesText } from '../../../providers/language/translations/useQuotesText';
import { useServicesText } from '../../../providers/language/translations/useServicesText';
import { useOwnersText } from '../../../providers/language/translations/useOwnersText';
import { useFormats } from '../../../providers/language/useFormats';
import { useNav } from '../../../providers/navigation/useNav';
import { useCatalog } from '../../../providers/queries/useCatalog';
import { useMenuNames } from '../../../providers/queries/useMenuNames';
import { useYards } from '../../../providers/queries/useYards';
import { useIsOwner } from '../../../providers/session/useIsOwner';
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
import { OfferDialog } from '../quotes/OfferDialog';
import { SearchField } from '../SearchField';
import { CustomerPlans } from './CustomerPlans';
import { OwnPricesDialog } from './OwnPricesDialog';
import { YardMinutes, YardMinutesButton } from './YardMinutes';

function YardCard({ yard }: { yard: Yard }) {
  const t = useCustomersText();
  const common = useCommonText();
  const quoteText = useQuotesText();
  const names = useDomainText();
  const namesOf = useMenuNames();
  const servicesText = useServicesText();
  const catalog = useCatalog().data;
  const formats = useFormats();
  const nav = useNav();
  const isOwner = useIsOwner();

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
      <YardMinutes yard={yard} />
      <Row wrap stacks gap="sm">
        <Button
          variant="secondary"
          size="small"
          label={common('edit')}
          aria-label={t('editYard', { address })}
          onPress={() => nav.to('EditYard', { id: yard.id })}
        />
        {isOwner && (
          <DialogButton variant="secondary" label={t('ownPrices')} aria-label={t('ownPricesOf', { address })}>
            {(close) => <OwnPricesDialog yard={yard} onClose={close} />}
          </DialogButton>
        )}
        <YardMinutesButton yard={yard} />
        <DialogButton
          writes
          variant="secondary"
          label={quoteText('new')}
          aria-label={quoteText('newAt', { address })}
        >
          {(close) => <OfferDialog yardId={yard.id} onClose={close} />}
        </DialogButton>
      </Row>
    </Card>
  );
}

const shownAtFirst = 3;

const plain = (address: string) => address.toLowerCase().replace(/[\s,.]+/g, ' ');

function YardCards({ yards }: { yards: Yard[] }) {
  const common = useCommonText();
  const [showsAll, setShowsAll] = useState(false);
  if (yards.length === 0) return <Text tone="muted">{common('noMatches')}</Text>;
  return (
    <>
      {(showsAll ? yards : yards.slice(0, shownAtFirst)).map((yard) => (
        <YardCard key={yard.id} yard={yard} />
      ))}
      {!showsAll && yards.length > shownAtFirst && (
        <Button variant="quiet" size="small" label={common('showMore')} onPress={() => setShowsAll(true)} />
      )}
    </>
  );
}

/** The yards and then their plans, which one search narrows together. */
export function CustomerYards() {
  const owners = useOwnersText();
  const query = useYards();
  const [search, setSearch] = useState('');
  const yards = query.data?.items ?? [];
  const found = yards.filter((yard) => plain(addressLine(yard)).includes(plain(search)));
  const t = useCustomersText();
  const nav = useNav();
  return (
    <>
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
        {(yards.length > shownAtFirst || search !== '') && (
          <SearchField label={owners('findYard', { count: yards.length })} onSearch={setSearch} />
        )}
        <QueryView query={query}>
          {({ items }) =>
            items.length > 0 ? <YardCards yards={found} /> : <Text tone="muted">{t('noYards')}</Text>
          }
        </QueryView>
      </Section>
      <CustomerPlans yardIds={search ? found.map(({ id }) => id) : undefined} />
    </>
  );
}
