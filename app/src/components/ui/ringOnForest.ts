import type { ViewStyle } from 'react-native';

/** The focus ring of a control on a dark green bar: light, and inside it, where no neighbour or edge cuts it. */
export const ringOnForest = ({ onForest }: { onForest: string }): ViewStyle => ({
  outlineColor: onForest,
  outlineOffset: -2,
});
