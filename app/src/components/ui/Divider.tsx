import { View } from 'react-native';
import { useColors } from '../../providers/theme/useColors';

export function Divider() {
  return <View style={{ height: 1, backgroundColor: useColors().divider }} />;
}
