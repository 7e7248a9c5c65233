import { menuFor } from '@lawn/domain/services/pricing';
import { serviceCodeSchema } from '@lawn/domain/types/price';
import type { Yard } from '@lawn/domain/types/yard';
import { z } from 'zod';
import { useCommonText } from '../../../providers/language/translations/useCommonText';
import { useCustomersText } from '../../../providers/language/translations/useCustomersText';
import { useFormats } from '../../../providers/language/useFormats';
import { useChangeOwnPrices } from '../../../providers/queries/useCustomers';
import { useCatalog } from '../../../providers/queries/useCatalog';
import { useMenuNames } from '../../../providers/queries/useMenuNames';
import { Dialog } from '../../ui/Dialog';
import { Form } from '../../ui/form/Form';
import { FormMoney } from '../../ui/form/FormMoney';
import { onlyEdited } from '../../ui/form/onlyEdited';
import { SubmitButton } from '../../ui/form/SubmitButton';
import { QueryView } from '../../ui/QueryView';
import { Text } from '../../ui/Text';
import { typedPriceSchema } from '../prices/typedPriceSchema';

/** An emptied field must reach the server as "the list price", not as "unchanged". */
const formSchema = z.record(serviceCodeSchema, typedPriceSchema.default(null));

export function OwnPricesDialog({ yard, onClose }: { yard: Yard; onClose: () => void }) {
  const t = useCustomersText();
  const common = useCommonText();
  const namesOf = useMenuNames();
  const formats = useFormats();
  const change = useChangeOwnPrices(yard.id);
  return (
    <Dialog title={t('ownPricesOf', { address: yard.line1 })} onClose={onClose}>
      <QueryView query={useCatalog()}>
        {(catalog) => (
          <Form
            schema={formSchema}
            initialValues={Object.fromEntries(
              yard.ownPrices.map((line) => [line.serviceCode, line.priceCents]),
            )}
            onSubmit={(input, form) => change.mutateAsync(onlyEdited(input, form)).then(onClose)}
          >
            <Text tone="muted">{t('ownPricesHelp')}</Text>
            {menuFor({ sizeTier: yard.sizeTier }, catalog).items.map(({ serviceCode, priceCents }) => (
              <FormMoney
                key={serviceCode}
                name={serviceCode}
                label={namesOf([serviceCode])}
                hint={t('listPrice', { amount: formats.money(priceCents) })}
              />
            ))}
            <SubmitButton label={common('save')} />
          </Form>
        )}
      </QueryView>
    </Dialog>
  );
}
