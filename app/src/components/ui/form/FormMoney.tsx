import { typedMoneySchema } from '@lawn/domain/services/typedMoney';
import type { FormInputProps } from './FormInput';
import { ParsedInput } from './ParsedInput';

/** Typed in dollars, held in cents. Blank is null. */
export function FormMoney(props: FormInputProps) {
  return (
    <ParsedInput
      kind="money"
      schema={typedMoneySchema}
      show={(cents) => (cents / 100).toFixed(2)}
      {...props}
    />
  );
}
