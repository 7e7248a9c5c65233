import { useCommonText } from '../../../providers/language/translations/useCommonText';
import { usePriceSettingsText } from '../../../providers/language/translations/usePriceSettingsText';
import { useNav } from '../../../providers/navigation/useNav';
import { useCatalog } from '../../../providers/queries/useCatalog';
import { useIsOwner } from '../../../providers/session/useIsOwner';
import { Button } from '../../ui/Button';
import { QueryView } from '../../ui/QueryView';
import { Section } from '../../ui/Section';
import { ServiceCards } from './ServiceCards';

export function PriceList() {
  const t = usePriceSettingsText();
  const common = useCommonText();
  const nav = useNav();
  const isOwner = useIsOwner();
  return (
    <Section
      title={t('prices')}
      action={
        isOwner && (
          <Button
            variant="quiet"
            size="small"
            label={common('edit')}
            aria-label={t('editPrices')}
            onPress={() => nav.to('EditPrices')}
          />
        )
      }
    >
      <QueryView query={useCatalog()}>{(catalog) => <ServiceCards catalog={catalog} />}</QueryView>
    </Section>
  );
}
