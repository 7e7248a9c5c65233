import { asItLooks } from '@lawn/domain/services/pastedText';
import { useEffect, useState } from 'react';
import { useLayout } from '../../providers/theme/useLayout';
import { TextField } from '../ui/TextField';

const pauseMs = 200;
// A placeholder cannot wrap, so in a narrower window the label stands above the field.
const placeholderWindowWidth = 360;

/** Reports what was typed once the typing pauses, so the list under it is not drawn again for each letter. */
export function SearchField({ label, onSearch }: { label: string; onSearch: (words: string) => void }) {
  const [typed, setTyped] = useState('');
  const { width, fontScale } = useLayout();
  useEffect(() => {
    const timer = setTimeout(() => onSearch(asItLooks(typed)), pauseMs);
    return () => clearTimeout(timer);
  }, [typed, onSearch]);
  return (
    <TextField
      hideLabel={width / fontScale >= placeholderWindowWidth}
      kind="search"
      label={label}
      maxLength={100}
      value={typed}
      onChange={setTyped}
    />
  );
}
