import type { TaxRate } from '@lawn/domain/types/price';
import PencilIcon from 'lucide-react-native/icons/pencil';
import TrashIcon from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useConfirm } from '../../../providers/feedback/useConfirm';
import { useCommonText } from '../../../providers/language/translations/useCommonText';
import { usePriceSettingsText } from '../../../providers/language/translations/usePriceSettingsText';
import { useWaitingPlansText } from '../../../providers/language/translations/useWaitingPlansText';
import { useRemoveTaxRate, useTaxRates } from '../../../providers/queries/useServiceArea';
import { useCountPausedPlans } from '../../../providers/queries/useWaitingPlans';
import { useIsOwner } from '../../../providers/session/useIsOwner';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { IconButton } from '../../ui/IconButton';
import { ListItem } from '../../ui/ListItem';
import { QueryView } from '../../ui/QueryView';
import { Row } from '../../ui/Row';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { SearchField } from '../SearchField';
import { ShortList } from '../ShortList';
import { useOfficeFormats } from '../useOfficeFormats';
import { taxPlaceName } from './taxPlaceName';
import { TaxRateDialog } from './TaxRateDialog';

const shownAtFirst = 5;

export function TaxRates() {
  const t = usePriceSettingsText();
  const common = useCommonText();
  const formats = useOfficeFormats();
  const confirm = useConfirm();
  const isOwner = useIsOwner();
  const rates = useTaxRates();
  const removeRate = useRemoveTaxRate();
  const countPaused = useCountPausedPlans();
  const planText = useWaitingPlansText();
  const [search, setSearch] = useState('');
  const all = rates.items ?? [];
  // The server's order is by state code, which puts Alaska before Alabama.
  const found = all
    .filter((rate) => `${taxPlaceName(rate)} ${rate.region}`.toLowerCase().includes(search.toLowerCase()))
    .sort((a, b) => taxPlaceName(a).localeCompare(taxPlaceName(b)));
  const [editing, setEditing] = useState<{ rate?: TaxRate }>();

  async function remove(rate: TaxRate, planCount: number) {
    const title = t('removeTaxRateTitle', { place: taxPlaceName(rate) });
    const effect = t(rate.postalCode ? 'removeZipRate' : 'removeStateRate');
    const message =
      planCount === 0
        ? effect
        : `${effect}\n\n${planText('pauses', { count: planCount })}. ${planText('pausesEffect')}`;
    if (await confirm({ title, message, confirmLabel: t('remove'), danger: true })) removeRate.mutate(rate);
  }

  const rowOf = (rate: TaxRate) => {
    const place = taxPlaceName(rate);
    return (
      <ListItem
        key={place}
        title={place}
        subtitle={formats.percent(rate.rateBasisPoints)}
        trailing={
          isOwner && (
            <Row gap={0}>
              <IconButton
                icon={PencilIcon}
                label={t('editTaxRate', { place })}
                onPress={() => setEditing({ rate })}
              />
              <IconButton
                writes
                icon={TrashIcon}
                tone="muted"
                label={t('removeTaxRate', { place })}
                onPress={() =>
                  countPaused.mutate(
                    { removedTaxRate: rate },
                    { onSuccess: ({ planCount }) => void remove(rate, planCount) },
                  )
                }
              />
            </Row>
          )
        }
      />
    );
  };

  return (
    <Section
      title={t('taxRates')}
      action={
        isOwner && (
          <Button
            variant="quiet"
            size="small"
            label={common('add')}
            aria-label={t('addTaxRate')}
            onPress={() => setEditing({})}
          />
        )
      }
    >
      {(all.length > shownAtFirst || search !== '') && (
        <SearchField label={t('findRate')} onSearch={setSearch} />
      )}
      <QueryView query={rates}>
        {() => {
          if (all.length === 0) return <Banner tone="warning" message={t('noTaxRates')} />;
          if (found.length === 0) return <Text tone="muted">{common('noMatches')}</Text>;
          return (
            <ShortList items={found} firstCount={shownAtFirst}>
              {rowOf}
            </ShortList>
          );
        }}
      </QueryView>
      {editing && <TaxRateDialog rate={editing.rate} onClose={() => setEditing(undefined)} />}
    </Section>
  );
}
