import type { Point } from '@lawn/domain/types/address';
import { useState } from 'react';
import { Pressable, StyleSheet, useColorScheme, View, type GestureResponderEvent } from 'react-native';
import Svg, { Polyline } from 'react-native-svg';
import { MarkArt, PinArt } from './MarkArt';
import { markSize, pinShape, type CanvasProps } from './mapScene';
import { PlainTiles } from './PlainTiles';
import { TileCredit } from './TileCredit';
import { useFraming } from './useFraming';
import { useStreets } from './useStreets';
import { ZoomButtons } from './ZoomButtons';

const marginPoints = 56;

/** A map that zooms but does not pan, for Android without a Google Maps key. A tap places the pin. */
export function PlainCanvas(props: CanvasProps) {
  const { scene, pin, label, onPinChange, onStopPress } = props;
  const { view, placePin } = useFraming(props);
  const { tiles, height, hasFailed, noteShown, noteFailed } = useStreets(props);
  const isDark = useColorScheme() === 'dark';
  const [laidOutWidth, setWidth] = useState<number>();
  const width = laidOutWidth || height;
  const [zoomed, setZoomed] = useState<{ from: typeof view; steps: number; centre: Point }>();
  const { steps, centre } = zoomed?.from === view ? zoomed : { steps: 0, centre: view };

  const squeeze = Math.cos((view.lat * Math.PI) / 180);
  const fitting = Math.min(
    (height - marginPoints) / view.latSpan,
    (width - marginPoints) / (view.lngSpan * squeeze),
  );
  const pointsPerDegree = fitting * 2 ** steps;
  const x = ({ lng }: Point) => width / 2 + (lng - centre.lng) * squeeze * pointsPerDegree;
  const y = ({ lat }: Point) => height / 2 - (lat - centre.lat) * pointsPerDegree;

  const placeAt = ({ nativeEvent: { locationX, locationY } }: GestureResponderEvent) =>
    placePin(
      centre.lat - (locationY - height / 2) / pointsPerDegree,
      centre.lng + (locationX - width / 2) / (pointsPerDegree * squeeze),
    );

  return (
    <>
      <View
        style={{ height, overflow: 'hidden' }}
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      >
        {tiles && Boolean(laidOutWidth) && (
          <View style={[StyleSheet.absoluteFill, isDark && !tiles.darkUrl && { opacity: 0.3 }]}>
            <PlainTiles
              url={(isDark && tiles.darkUrl) || tiles.url}
              centre={centre}
              pointsPerLngDegree={pointsPerDegree * squeeze}
              width={width}
              height={height}
              onLoad={noteShown}
              onError={noteFailed}
            />
          </View>
        )}
        <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
          {scene.lines.map(({ key, color, points }) => (
            <Polyline
              key={key}
              points={points.map((point) => `${x(point)},${y(point)}`).join(' ')}
              fill="none"
              stroke={color}
              strokeWidth={3}
              strokeLinejoin="round"
            />
          ))}
        </Svg>
        <Pressable
          aria-label={label}
          role="img"
          onPress={onPinChange && placeAt}
          style={StyleSheet.absoluteFill}
        />
        {scene.marks.map((mark) => (
          <Pressable
            key={mark.key}
            aria-hidden
            hitSlop={10}
            onPress={() => mark.stop && onStopPress?.(mark.stop.id)}
            style={{
              position: 'absolute',
              left: x(mark) - markSize(mark) / 2,
              top: y(mark) - markSize(mark) / 2,
            }}
          >
            <MarkArt mark={mark} />
          </Pressable>
        ))}
        {pin && (
          <View
            style={{
              position: 'absolute',
              pointerEvents: 'none',
              left: x(pin) - pinShape.width / 2,
              top: y(pin) - pinShape.height,
            }}
          >
            <PinArt />
          </View>
        )}
        <ZoomButtons
          onZoom={(more) =>
            setZoomed({ from: view, steps: Math.max(-6, Math.min(steps + more, 14)), centre: pin ?? centre })
          }
        />
      </View>
      {tiles && <TileCredit tiles={tiles} hasFailed={hasFailed} />}
    </>
  );
}
