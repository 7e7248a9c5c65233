import type { MenuItem } from '@lawn/domain/services/pricing';
import { setPriceSchema, type SetPrice } from '@lawn/domain/types/price';
import PlusIcon from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { z } from 'zod';
import { useServicesText } from '../../../providers/language/translations/useServicesText';
import { useMenuNames } from '../../../providers/queries/useMenuNames';
import { Button } from '../../ui/Button';
import { Checkbox } from '../../ui/Checkbox';
import { Field } from '../../ui/Field';
import { FormMoney } from '../../ui/form/FormMoney';
import { useFormField } from '../../ui/form/useFormField';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { typedPriceSchema } from '../prices/typedPriceSchema';

/** The sets that the yard has, in order, and one that is being added. */
export const setFieldsSchema = z.object({
  setCents: z.record(z.string(), typedPriceSchema.default(null)).default({}),
  newSet: setPriceSchema.optional(),
});

/** A set that was begun and then emptied is no set. */
export function withoutEmptySet({ newSet, ...values }: { newSet?: Partial<SetPrice> }) {
  const { services = [], priceCents } = newSet ?? {};
  return services.length > 0 || priceCents ? { ...values, newSet: { services, priceCents } } : values;
}

/** A key that a form takes as one name, and that no two sets share. */
export const keyOfSet = ({ services }: Pick<SetPrice, 'services'>) => services.join('-');

function NewSet({ items }: { items: MenuItem[] }) {
  const t = useServicesText();
  const namesOf = useMenuNames();
  const { value: chosen = [], onChange, error } = useFormField<string[] | undefined>('newSet.services');
  return (
    <>
      <Field role="group" label={t('setServices')} error={error}>
        {items.map(({ serviceCode: code }) => (
          <Checkbox
            key={code}
            label={namesOf([code])}
            value={chosen.includes(code)}
            onChange={(isIn) => onChange(isIn ? [...chosen, code] : chosen.filter((other) => other !== code))}
          />
        ))}
      </Field>
      <FormMoney name="newSet.priceCents" label={t('setPrice')} />
    </>
  );
}

export function SetPrices({ sets, items }: { sets: SetPrice[]; items: MenuItem[] }) {
  const t = useServicesText();
  const namesOf = useMenuNames();
  const [isAdding, setIsAdding] = useState(false);
  return (
    <Section title={t('sets')}>
      <Text tone="muted">{t('setsHelp')}</Text>
      {sets.map((set) => (
        <FormMoney
          key={keyOfSet(set)}
          name={`setCents.${keyOfSet(set)}`}
          label={namesOf(set.services)}
          hint={t('setPriceHint')}
        />
      ))}
      {isAdding ? (
        <NewSet items={items} />
      ) : (
        <Button variant="secondary" icon={PlusIcon} label={t('addSet')} onPress={() => setIsAdding(true)} />
      )}
    </Section>
  );
}
