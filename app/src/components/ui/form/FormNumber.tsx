import { typedNumberSchemas } from '@lawn/domain/services/typedNumber';
import type { FormInputProps } from './FormInput';
import { ParsedInput } from './ParsedInput';

type Props = FormInputProps & { mostDecimals: keyof typeof typedNumberSchemas };

/** Held as a number. Blank is null. */
export function FormNumber({ mostDecimals, ...props }: Props) {
  return <ParsedInput kind="number" schema={typedNumberSchemas[mostDecimals]} show={String} {...props} />;
}
