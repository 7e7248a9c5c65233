import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { useColors } from '../../providers/theme/useColors';

const stripes = [-3, -2, -1, 0, 1, 2, 3]
  .map((index) => `M${300 + index * 92} 168h46l${index * 96 + 48} 132h-94z`)
  .join('');

/** A house on a striped lawn, with the mower still on it. It crops at the sides to fill any width. */
export function LawnScene({ height }: { height: number }) {
  const colors = useColors();
  const outlined = {
    stroke: colors.primary,
    strokeWidth: 4,
    strokeLinecap: 'round',
    strokeLinejoin: 'round',
  } as const;
  return (
    <View
      aria-hidden
      style={{ height, borderRadius: 22, overflow: 'hidden', backgroundColor: colors.primaryTint }}
    >
      <Svg width="100%" height="100%" viewBox="0 0 600 300" preserveAspectRatio="xMidYMax slice">
        <Circle cx={432} cy={62} r={26} fill={colors.sun} />
        <Path d="M150 66a13 13 0 016-24 20 20 0 0138 2 11 11 0 012 22z" fill={colors.surface} />
        <G fill={colors.grassDark}>
          <Circle cx={160} cy={160} r={26} />
          <Circle cx={124} cy={166} r={18} />
          <Circle cx={40} cy={158} r={32} />
          <Circle cx={540} cy={160} r={28} />
        </G>
        <Rect y={168} width={600} height={132} fill={colors.grass} />
        <Path d={stripes} fill={colors.grassDark} />
        <G {...outlined} fill={colors.surface}>
          <Path d="M398 168v-44" />
          <Circle cx={398} cy={112} r={27} fill={colors.grass} />
          <Path d="M398 168v-50m0 14l11-9" fill="none" />
          <Path d="M310 82V60h18v36" />
          <Path d="M204 168v-64l68-50 68 50v64z" />
          <Path d="M190 114l82-61 82 61" fill="none" />
          <Path d="M232 168v-46h28v46" fill={colors.sun} />
          <Rect x={282} y={118} width={36} height={28} rx={3} fill={colors.primaryTint} />
          <Path d="M300 118v28" />
        </G>
        <G {...outlined} stroke={colors.forest}>
          <Path d="M340 244l-34-48h-14" fill="none" />
          <Rect x={356} y={220} width={32} height={20} rx={6} fill={colors.forest} />
          <Path d="M330 260v-10a14 14 0 0114-14h48a22 22 0 0122 22v2z" fill={colors.sun} />
          <Circle cx={344} cy={261} r={12} fill={colors.onForest} />
          <Circle cx={400} cy={263} r={10} fill={colors.onForest} />
        </G>
      </Svg>
    </View>
  );
}
