import type { ServiceCode } from '@lawn/domain/types/price';
import type { Catalog } from '@lawn/domain/types/service';
import { useState } from 'react';
import { useToast } from '../../../providers/feedback/useToast';
import { usePriceSettingsText } from '../../../providers/language/translations/usePriceSettingsText';
import { useNav } from '../../../providers/navigation/useNav';
import { useChangePrice, useCatalog } from '../../../providers/queries/useCatalog';
import { useMenuNames } from '../../../providers/queries/useMenuNames';
import { Card } from '../../ui/Card';
import { Form, notSent } from '../../ui/form/Form';
import { SubmitButton } from '../../ui/form/SubmitButton';
import { Note } from '../../ui/Note';
import { QueryPlaceholder } from '../../ui/QueryView';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { changedPrices, gridOf, priceGridSchema } from './priceGrid';
import { SizeFields } from './SizeFields';
import { useConfirmPausing } from './useConfirmPausing';

function ServiceFields({ serviceCode }: { serviceCode: ServiceCode }) {
  const service = useMenuNames()([serviceCode]);
  return (
    <Card gap="md">
      <Text variant="heading">{service}</Text>
      <SizeFields name={serviceCode} service={service} />
    </Card>
  );
}

function PricesForm({ catalog }: { catalog: Catalog }) {
  const t = usePriceSettingsText();
  const nav = useNav();
  const toast = useToast();
  const changePrice = useChangePrice();
  const confirmPausing = useConfirmPausing();
  const [before] = useState(catalog.prices);
  return (
    <Form
      schema={priceGridSchema}
      initialValues={gridOf(before)}
      onSubmit={async (grid) => {
        const changes = changedPrices(before, grid);
        const removedPrices = changes.filter(({ active }) => active === false);
        if (removedPrices.length > 0 && !(await confirmPausing({ removedPrices }))) return notSent;
        for (const change of changes) await changePrice.mutateAsync(change);
        toast(t('saved'));
        return nav.back();
      }}
    >
      <Screen title={t('prices')} width="wide" footer={<SubmitButton label={t('savePrices')} />}>
        <Text tone="muted">{t('pricesHelp')}</Text>
        {catalog.services
          .filter(({ retired, byQuote }) => !retired && !byQuote)
          .map(({ code }) => (
            <ServiceFields key={code} serviceCode={code} />
          ))}
        <Note>{t('pricesEffect')}</Note>
      </Screen>
    </Form>
  );
}

export function EditPricesScreen() {
  const t = usePriceSettingsText();
  const catalog = useCatalog();
  if (catalog.data) return <PricesForm catalog={catalog.data} />;
  return (
    <Screen title={t('prices')} width="wide">
      <QueryPlaceholder query={catalog} />
    </Screen>
  );
}
