import type { TaxRate } from '@lawn/domain/types/price';
import PencilIcon from 'lucide-react-native/icons/pencil';
import TrashIcon from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useConfirm } from '../../../providers/feedback/useConfirm';
import { useCommonText } from '../../../providers/language/translations/useCommonText';
import { usePriceSettingsText } from '../../../providers/language/translations/usePriceSettingsText';
import { useFormats } from '../../../providers/language/useFormats';
import { useRemoveTaxRate, useTaxRates } from '../../../providers/queries/useServiceArea';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { IconButton } from '../../ui/IconButton';
import { ListGroup } from '../../ui/ListGroup';
import { ListItem } from '../../ui/ListItem';
import { QueryView } from '../../ui/QueryView';
import { Row } from '../../ui/Row';
import { Section } from '../../ui/Section';
import { useShowMore } from '../useShowMore';
import { TaxRateDialog } from './TaxRateDialog';
import { percentOf, taxPlaceName } from './taxWording';

export function TaxRates() {
  const t = usePriceSettingsText();
  const common = useCommonText();
  const formats = useFormats();
  const confirm = useConfirm();
  const rates = useTaxRates();
  const removeRate = useRemoveTaxRate();
  // The server's order is by state code, which puts Alaska before Alabama.
  const items = [...(rates.items ?? [])].sort((a, b) => taxPlaceName(a).localeCompare(taxPlaceName(b)));
  const { shown, showMore } = useShowMore({ ...rates, items }, 6);
  const [editing, setEditing] = useState<{ rate?: TaxRate }>();

  async function remove(rate: TaxRate) {
    const title = t('removeTaxRateTitle', { place: taxPlaceName(rate) });
    const message = t(rate.postalCode ? 'removeZipRate' : 'removeStateRate');
    if (await confirm({ title, message, confirmLabel: t('remove'), danger: true })) removeRate.mutate(rate);
  }

  const rowOf = (rate: TaxRate) => {
    const place = taxPlaceName(rate);
    return (
      <ListItem
        key={place}
        title={place}
        subtitle={`${formats.number(percentOf(rate.rateBasisPoints), 4)}%`}
        trailing={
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
              onPress={() => void remove(rate)}
            />
          </Row>
        }
      />
    );
  };

  return (
    <Section
      title={t('taxRates')}
      action={
        <Button
          variant="quiet"
          size="small"
          label={common('add')}
          aria-label={t('addTaxRate')}
          onPress={() => setEditing({})}
        />
      }
    >
      <QueryView query={rates}>
        {() =>
          shown.length > 0 ? (
            <ListGroup>{shown.map(rowOf)}</ListGroup>
          ) : (
            <Banner tone="warning" message={t('noTaxRates')} />
          )
        }
      </QueryView>
      {showMore && <Button variant="quiet" label={t('showAll')} onPress={showMore} />}
      {editing && <TaxRateDialog rate={editing.rate} onClose={() => setEditing(undefined)} />}
    </Section>
  );
}
