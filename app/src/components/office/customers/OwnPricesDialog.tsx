import { menuFor } from '@lawn/domain/services/pricing';
import { serviceCodeSchema } from '@lawn/domain/types/price';
import type { Yard } from '@lawn/domain/types/yard';
import { useState } from 'react';
import { z } from 'zod';
import { useCommonText } from '../../../providers/language/translations/useCommonText';
import { useCustomersText } from '../../../providers/language/translations/useCustomersText';
import { useFormats } from '../../../providers/language/useFormats';
import { useChangeOwnPrices } from '../../../providers/queries/useCustomers';
import { useCatalog, useChangeSetPrice } from '../../../providers/queries/useCatalog';
import { useMenuNames } from '../../../providers/queries/useMenuNames';
import { Dialog } from '../../ui/Dialog';
import { Form } from '../../ui/form/Form';
import { FormMoney } from '../../ui/form/FormMoney';
import { SubmitButton } from '../../ui/form/SubmitButton';
import { QueryView } from '../../ui/QueryView';
import { Text } from '../../ui/Text';
import { typedPriceSchema } from '../prices/typedPriceSchema';
import { keyOfSet, SetPrices, setFieldsSchema, withoutEmptySet } from './SetPrices';

/** An emptied field must reach the server as "the list price", not as "unchanged". */
const formSchema = setFieldsSchema.extend({
  cents: z.record(serviceCodeSchema, typedPriceSchema.default(null)).default({}),
});

export function OwnPricesDialog({ yard, onClose }: { yard: Yard; onClose: () => void }) {
  const t = useCustomersText();
  const common = useCommonText();
  const namesOf = useMenuNames();
  const formats = useFormats();
  const change = useChangeOwnPrices(yard.id);
  const changeSet = useChangeSetPrice(yard.id);
  const [{ ownPrices, setPrices: sets }] = useState(yard);
  const before = {
    cents: Object.fromEntries(ownPrices.map((line) => [line.serviceCode, line.priceCents])),
    setCents: Object.fromEntries(sets.map((set) => [keyOfSet(set), set.priceCents])),
  };

  // Only what was edited is sent, so that another agent's change stands.
  async function save({ cents, setCents, newSet }: z.infer<typeof formSchema>) {
    const edited = Object.entries(cents).filter(
      ([code, priceCents]) => priceCents !== (before.cents[code] ?? null),
    );
    if (edited.length > 0) await change.mutateAsync(Object.fromEntries(edited));
    for (const set of sets) {
      const priceCents = setCents[keyOfSet(set)] ?? null;
      if (priceCents !== set.priceCents) await changeSet.mutateAsync({ ...set, priceCents });
    }
    if (newSet) await changeSet.mutateAsync(newSet);
    onClose();
  }

  return (
    <Dialog title={t('ownPricesOf', { address: yard.line1 })} onClose={onClose}>
      <QueryView query={useCatalog()}>
        {(catalog) => (
          <Form schema={formSchema} initialValues={before} toInput={withoutEmptySet} onSubmit={save}>
            <Text tone="muted">{t('ownPricesHelp')}</Text>
            {menuFor({ sizeTier: yard.sizeTier }, catalog).items.map(({ serviceCode, priceCents }) => (
              <FormMoney
                key={serviceCode}
                name={`cents.${serviceCode}`}
                label={namesOf([serviceCode])}
                hint={t('listPrice', { amount: formats.money(priceCents) })}
              />
            ))}
            <SetPrices sets={sets} items={menuFor({ sizeTier: yard.sizeTier }, catalog).items} />
            <SubmitButton label={common('save')} />
          </Form>
        )}
      </QueryView>
    </Dialog>
  );
}
