import type { BoxProps } from './baseProps';
import { styleAttributes } from './styleAttributes';

export function Box({ style, testID, accessible: _accessible, ...props }: BoxProps) {
  return <div {...props} {...styleAttributes('box', style)} data-testid={testID} />;
}
