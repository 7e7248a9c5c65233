import WifiOff from 'lucide-react-native/icons/wifi-off';
import { View } from 'react-native';
import { useIsOnline } from '../../providers/connectivity/useIsOnline';
import { useCommonText } from '../../providers/language/translations/useCommonText';
import { makeStyles } from '../../providers/theme/makeStyles';
import { space } from '../../providers/theme/tokens';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

export function OfflineBanner() {
  const t = useCommonText();
  const styles = useStyles();
  if (useIsOnline()) return null;
  return (
    <View role="alert" style={styles.banner}>
      <Icon icon={WifiOff} tone="warning" size={16} />
      <Text variant="label" tone="warning">
        {t('offline')}
      </Text>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    padding: 6,
    backgroundColor: colors.warningTint,
  },
}));
