import { ticketCategorySchema, type TicketCategory } from '@lawn/domain/types/ticket';
import { useSupportText } from '../../providers/language/translations/useSupportText';
import { useLayout } from '../../providers/theme/useLayout';
import { Field } from '../ui/Field';
import { Row } from '../ui/Row';
import { Segment } from '../ui/Segment';

type Props = { value: TicketCategory | undefined; onChange: (value: TicketCategory) => void; error?: string };

/** Two by two, since the four do not fit across a phone. */
export function CategoryPicker({ value, onChange, error }: Props) {
  const t = useSupportText();
  const { isLargeText } = useLayout();
  return (
    <Field role="radiogroup" label={t('categoryLabel')} error={error}>
      <Row wrap gap="sm">
        {ticketCategorySchema.options.map((category) => (
          <Segment
            key={category}
            role="radio"
            label={t(`category.${category}`)}
            checked={category === value}
            onPress={() => onChange(category)}
            style={!isLargeText && { flexBasis: '40%' }}
          />
        ))}
      </Row>
    </Field>
  );
}
