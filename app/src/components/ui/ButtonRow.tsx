import type { ReactNode } from 'react';
import { InButtonRowContext } from './Button';
import { Row } from './Row';

/** Buttons side by side that share the width, and stack where they do not fit. */
export function ButtonRow({ children }: { children: ReactNode }) {
  return (
    <Row wrap stacks gap="sm" align="start">
      <InButtonRowContext value>{children}</InButtonRowContext>
    </Row>
  );
}
