import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { useCommonText } from '../../providers/language/translations/useCommonText';
import { space } from '../../providers/theme/tokens';
import { Dialog } from './Dialog';
import { Field, useBoxStyles } from './Field';
import { Icon } from './Icon';
import { RadioCards, type OneOfProps } from './RadioCards';
import { Text } from './Text';
import { TextField } from './TextField';
import { Touchable } from './Touchable';

type Props<T> = OneOfProps<T> & { placeholder?: string; disabled?: boolean };

const searchableFrom = 12;

// People type Jose for José.
const plain = (text: string) =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();

function Choices<T>({ options, ...props }: OneOfProps<T>) {
  const t = useCommonText();
  const [search, setSearch] = useState('');
  const matches = options.filter(({ label, description = '' }) =>
    plain(`${label} ${description}`).includes(plain(search.trim())),
  );
  return (
    <>
      {options.length >= searchableFrom && (
        <TextField hideLabel kind="search" label={t('search')} value={search} onChange={setSearch} />
      )}
      {matches.length > 0 ? (
        <RadioCards hideLabel options={matches} {...props} />
      ) : (
        <Text tone="muted">{t('noMatches')}</Text>
      )}
    </>
  );
}

/** One of many choices, picked in a dialog. */
export function Select<T>({ options, value, onChange, placeholder, disabled, ...field }: Props<T>) {
  const t = useCommonText();
  const box = useBoxStyles();
  const [isOpen, setIsOpen] = useState(false);
  const chosen = options.find((option) => option.value === value);
  const shown = chosen?.label ?? placeholder ?? t('choose');
  const pick = (picked: T) => {
    setIsOpen(false);
    onChange(picked);
  };
  return (
    <Field {...field}>
      <Touchable
        aria-label={`${field.label}: ${shown}`}
        disabled={disabled}
        onPress={() => setIsOpen(true)}
        style={[box.box, field.error !== undefined && box.invalid, disabled && box.off]}
      >
        <Text tone={chosen ? 'text' : 'muted'} style={{ flexGrow: 1, paddingVertical: space.md }}>
          {shown}
        </Text>
        <Icon icon={ChevronDown} tone="muted" />
      </Touchable>
      {isOpen && (
        <Dialog dismissable title={field.label} onClose={() => setIsOpen(false)}>
          <Choices label={field.label} options={options} value={value} onChange={pick} />
        </Dialog>
      )}
    </Field>
  );
}
