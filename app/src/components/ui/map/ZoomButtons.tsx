import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { View } from 'react-native';
import { useMapText } from '../../../providers/language/translations/useMapText';
import { makeStyles } from '../../../providers/theme/makeStyles';
import { radius, space } from '../../../providers/theme/tokens';
import { IconButton } from '../IconButton';

/** A step of one doubles the scale. */
export function ZoomButtons({ onZoom }: { onZoom: (steps: number) => void }) {
  const t = useMapText();
  return (
    <View style={useStyles().buttons}>
      <IconButton icon={Plus} label={t('zoomIn')} onPress={() => onZoom(1)} />
      <IconButton icon={Minus} label={t('zoomOut')} onPress={() => onZoom(-1)} />
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  buttons: {
    position: 'absolute',
    top: space.sm,
    right: space.sm,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
}));
