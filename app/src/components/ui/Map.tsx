import { useMemo } from 'react';
import { View } from 'react-native';
import { makeStyles } from '../../providers/theme/makeStyles';
import { radius } from '../../providers/theme/tokens';
import { useColors } from '../../providers/theme/useColors';
import { MapCanvas } from './map/MapCanvas';
import { sceneOf, type MapProps } from './map/mapScene';

/** A pin to show or place, or routes with numbered stops. A route with no colour takes the theme's next. */
export function Map({ routes, selectedStopId, height = 240, ...props }: MapProps) {
  const { series } = useColors();
  const scene = useMemo(
    () => sceneOf(routes ?? [], series, selectedStopId),
    [routes, series, selectedStopId],
  );
  return (
    <View style={useStyles().frame}>
      <MapCanvas scene={scene} height={height} {...props} />
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  frame: {
    overflow: 'hidden',
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.sunken,
  },
}));
