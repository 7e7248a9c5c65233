import { View } from 'react-native';
import { makeStyles } from '../../providers/theme/makeStyles';

export function Divider() {
  return <View style={useStyles().line} />;
}

const useStyles = makeStyles((colors) => ({ line: { height: 1, backgroundColor: colors.divider } }));
