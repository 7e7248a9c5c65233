import type { ComponentProps } from 'react';
import { Text } from './Text';

/** Small, muted words beside the main ones. With nothing to say it takes no room. */
export function Note(props: ComponentProps<typeof Text>) {
  return props.children ? <Text variant="caption" tone="muted" {...props} /> : null;
}
