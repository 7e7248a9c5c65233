import { Platform, type ViewStyle } from 'react-native';

/**
 * For a screen that another covers. A browser would go on drawing it, and the Tab key would reach its controls.
 * `display: 'none'` will not do: a list then measures its rows as flat, draws them all and loses its place.
 */
export const lyingBehind = (Platform.OS === 'web' ? { contentVisibility: 'hidden' } : {}) as ViewStyle;
