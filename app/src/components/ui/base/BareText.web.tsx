import type { Ref } from 'react';
import type { BareTextProps } from './baseProps';
import { styleAttributes } from './styleAttributes';

export function BareText({ style, testID, ref, selectable: _selectable, ...props }: BareTextProps) {
  const level = props['aria-level'];
  const Tag = level ? (`h${level}` as const) : 'div';
  return (
    <Tag
      ref={ref as Ref<HTMLDivElement>}
      // What users write may run from right to left.
      dir="auto"
      {...props}
      {...styleAttributes('text', style)}
      data-testid={testID}
    />
  );
}
