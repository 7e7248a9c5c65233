import type { ComponentType } from 'react';
import { View } from 'react-native';
import type { BoxProps } from './baseProps';

/** A View with no ref or handler, which is nearly every one. A browser draws it for much less than a View. */
export const Box: ComponentType<BoxProps> = View;
