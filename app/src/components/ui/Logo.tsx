import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import mark from '../../../assets/mark.json';

/** The app's icon. The same shapes make the files in assets. */
export function Logo({ size }: { size: number }) {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Rect width={100} height={100} rx={24} fill={mark.background} />
        {mark.blades.map((blade) => (
          <Path key={blade.d} {...blade} />
        ))}
      </Svg>
    </View>
  );
}
