import type { ComponentType } from 'react';
import { Text } from 'react-native';
import type { BareTextProps } from './baseProps';

/** What `Text` is drawn with. It has no font or colour of its own. */
export const BareText: ComponentType<BareTextProps> = Text;
