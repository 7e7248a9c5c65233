import { useId, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, ClipPath, Defs, G, Path, Rect } from 'react-native-svg';
import type { Colors } from '../../providers/theme/tokens';
import { useColors } from '../../providers/theme/useColors';

/** Each subject stands on the same lawn, in one line weight. */
const subjects = {
  yard: (c) => (
    <>
      <Path d="M50 108V72l30-25 30 25v36z" />
      <Path d="M42 76l38-32 38 32" fill="none" />
      <Path d="M72 108V86h16v22" fill={c.sun} />
    </>
  ),
  orders: (c) => (
    <>
      <Rect x={48} y={48} width={64} height={60} rx={9} />
      <Path d="M48 66h64M64 41v13M96 41v13" fill="none" />
      <Circle cx={80} cy={87} r={9} fill={c.sun} />
    </>
  ),
  chat: (c) => (
    <>
      <Path d="M50 46h42a9 9 0 019 9v20a9 9 0 01-9 9H66l-13 12V84h-3a9 9 0 01-9-9V55a9 9 0 019-9z" />
      <Path d="M56 60h30M56 71h18" fill="none" />
      <Path d="M92 74h20a8 8 0 018 8v10a8 8 0 01-8 8v9l-10-9H92a8 8 0 01-8-8V82a8 8 0 018-8z" fill={c.sun} />
    </>
  ),
  card: (c) => (
    <>
      <Rect x={40} y={56} width={80} height={52} rx={9} />
      <Path d="M40 72h80M88 94h20" fill="none" />
      <Rect x={51} y={85} width={17} height={12} rx={3} fill={c.sun} />
    </>
  ),
  route: (c) => (
    <>
      <Path d="M80 110C64 92 54 80 54 66a26 26 0 0152 0c0 14-10 26-26 44z" />
      <Circle cx={80} cy={66} r={10} fill={c.sun} />
    </>
  ),
  done: (c) => (
    <>
      <Circle cx={80} cy={76} r={32} />
      <Path d="M65 77l11 11 20-22" fill="none" strokeWidth={5} />
      <Circle cx={122} cy={44} r={6} fill={c.sun} stroke="none" />
    </>
  ),
  search: (c) => (
    <>
      <Path d="M93 88l19 19" strokeWidth={7} />
      <Circle cx={75} cy={70} r={25} />
      <Path d="M61 68a14 14 0 0112-12" fill="none" stroke={c.sun} />
    </>
  ),
  offline: (c) => (
    <>
      <Circle cx={104} cy={52} r={14} fill={c.sun} stroke="none" />
      <Path d="M58 92a16 16 0 01-2-32 23 23 0 0144-2 17 17 0 011 34z" />
    </>
  ),
  chart: (c) => (
    <>
      <Rect x={46} y={82} width={18} height={26} rx={4} />
      <Rect x={71} y={66} width={18} height={42} rx={4} />
      <Rect x={96} y={46} width={18} height={62} rx={4} fill={c.sun} />
    </>
  ),
  people: (c) => (
    <>
      <Circle cx={100} cy={68} r={10} fill={c.sun} />
      <Path d="M82 108v-4a19 19 0 0138 0v4z" fill={c.sun} />
      <Circle cx={66} cy={60} r={13} />
      <Path d="M42 108v-4a24 24 0 0148 0v4z" />
    </>
  ),
} satisfies Record<string, (colors: Colors) => ReactNode>;

export type Art = keyof typeof subjects;

export function Illustration({ art, size = 152 }: { art: Art; size?: number }) {
  const colors = useColors();
  const clipId = `disc${useId().replace(/\W/g, '')}`;
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 160 160">
        <Defs>
          <ClipPath id={clipId}>
            <Circle cx={80} cy={80} r={78} />
          </ClipPath>
        </Defs>
        <G clipPath={`url(#${clipId})`}>
          <Rect width={160} height={160} fill={colors.primaryTint} />
          <Rect y={108} width={160} height={52} fill={colors.grass} />
          <Path
            d="M14 108h22l-34 52h-34zM58 108h22l-8 52H36zM102 108h22l20 52h-36zM146 108h22l48 52h-36z"
            fill={colors.grassDark}
          />
        </G>
        <G
          fill={colors.surface}
          stroke={colors.primary}
          strokeWidth={3.5}
          strokeLinecap="round"
          strokeLinejoin="round"
        >
          {subjects[art](colors)}
        </G>
      </Svg>
    </View>
  );
}
