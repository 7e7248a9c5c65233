import Svg, { Circle, Path, Rect, Text } from 'react-native-svg';
import { useColors } from '../../../providers/theme/useColors';
import { markSize, pinShape, type Mark } from './mapScene';

/** A stop or a base. Its number is part of the picture: the list beside a map says the same in text that scales. */
export function MarkArt({ mark }: { mark: Mark }) {
  const { surface, onPrimary } = useColors();
  const { stop, color } = mark;
  return (
    <Svg width={markSize(mark)} height={markSize(mark)} viewBox="0 0 26 26">
      {stop ? (
        <>
          <Circle
            cx={13}
            cy={13}
            r={12}
            strokeWidth={2}
            fill={stop.done ? surface : color}
            stroke={stop.done ? color : surface}
          />
          <Text
            x={13}
            y={17.5}
            fontSize={12.5}
            fontWeight="700"
            fontFamily="sans-serif"
            textAnchor="middle"
            fill={stop.done ? color : onPrimary}
          >
            {stop.number}
          </Text>
        </>
      ) : (
        <Rect x={2} y={2} width={22} height={22} rx={6} strokeWidth={4} fill={surface} stroke={color} />
      )}
    </Svg>
  );
}

export function PinArt() {
  const { primary, surface } = useColors();
  return (
    <Svg width={pinShape.width} height={pinShape.height}>
      <Path d={pinShape.path} fill={primary} stroke={surface} strokeWidth={2} />
      <Circle {...pinShape.hole} fill={surface} />
    </Svg>
  );
}
