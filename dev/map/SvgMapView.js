import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { fitCamera, getVisibleRegion } from '../../utils/mapProjection';
import StreetLayer from './StreetLayer';
import { ViewportContext } from './viewport';

const MIN_SCALE = 2 ** 10;
const MAX_SCALE = 2 ** 28;
const WHEEL_DELTA_PER_DOUBLING = 300;
const IDLE_DELAY_MS = 150;

const panCamera = ({ x, y, scale }, { changeX, changeY }) => ({
  x: x - changeX / scale,
  y: Math.max(0, Math.min(1, y - changeY / scale)),
  scale,
});

const zoomCamera = (camera, factor) => ({
  ...camera,
  scale: Math.max(MIN_SCALE, Math.min(MAX_SCALE, camera.scale * factor)),
});

export default function SvgMapView({
  region,
  size,
  interactive,
  onRegionChange,
  loadStreetTile,
  children,
}) {
  const fittedCamera = useMemo(() => fitCamera(region, size), [region, size]);
  const [moved, setMoved] = useState(null);
  const camera = moved?.region === region ? moved.camera : fittedCamera;
  const viewport = useMemo(() => ({ camera, size }), [camera, size]);

  const moveCamera = (transform) =>
    setMoved((previous) => ({
      region,
      camera: transform(previous?.region === region ? previous.camera : fittedCamera),
    }));

  const reportRegion = useEffectEvent(() => onRegionChange?.(getVisibleRegion(camera, size)));
  useEffect(() => {
    const timeoutId = setTimeout(() => reportRegion(), IDLE_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [camera]);

  const gesture = Gesture.Simultaneous(
    ...[
      Gesture.Pan().onChange((event) => moveCamera((current) => panCamera(current, event))),
      Gesture.Pinch().onChange(({ scaleChange }) =>
        moveCamera((current) => zoomCamera(current, scaleChange)),
      ),
    ].map((handler) => handler.runOnJS(true).enabled(interactive)),
  );

  const handleWheel = ({ deltaY }) =>
    moveCamera((current) => zoomCamera(current, 2 ** (-deltaY / WHEEL_DELTA_PER_DOUBLING)));

  return (
    <ViewportContext value={viewport}>
      <View style={styles.map} onWheel={interactive ? handleWheel : undefined}>
        <GestureDetector gesture={gesture}>
          <View style={StyleSheet.absoluteFill}>
            <StreetLayer loadStreetTile={loadStreetTile} />
          </View>
        </GestureDetector>
        {children}
      </View>
    </ViewportContext>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, overflow: 'hidden' },
});
