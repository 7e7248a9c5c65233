import { useState, type ReactNode } from 'react';
import { Button, type ButtonProps } from '../ui/Button';

type Props = Omit<ButtonProps, 'onPress'> & { children: (close: () => void) => ReactNode };

/** A small button, and the dialog that it opens. */
export function DialogButton({ children, ...button }: Props) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button variant="quiet" size="small" {...button} onPress={() => setIsOpen(true)} />
      {isOpen && children(() => setIsOpen(false))}
    </>
  );
}
