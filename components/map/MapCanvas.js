import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../../context/ServicesContext';
import { colors } from '../../styles';
import { getRegionContaining } from '../../utils/geo';
import { fitCamera, getVisibleRegion } from '../../utils/mapProjection';
import { MapContext } from './MapContext';
import MapCredit from './MapCredit';

const MIN_FIT_RADIUS_M = 120;
const DEFAULT_PADDING = { top: 22, right: 28, bottom: 38, left: 28 };

/**
 * A map that shows `region`, or else all of `fitPoints`, inside `padding`. The camera moves when
 * one of them changes by value or `cameraKey` changes; otherwise it stays where the user left it.
 */
export default function MapCanvas({
  region,
  fitPoints,
  padding,
  cameraKey,
  creditInset = 0,
  style,
  ...viewProps
}) {
  const [size, setSize] = useState(null);
  const targetRegion =
    region ?? (fitPoints?.length > 0 ? getRegionContaining(fitPoints, MIN_FIT_RADIUS_M) : null);

  const handleLayout = ({ nativeEvent: { layout } }) => {
    if (layout.width > 0 && layout.height > 0) {
      setSize({ width: layout.width, height: layout.height });
    }
  };

  return (
    <View testID="map-canvas" style={[styles.canvas, style]} onLayout={handleLayout}>
      {size && targetRegion && (
        <MeasuredMap
          {...viewProps}
          serializedTarget={JSON.stringify({
            region: targetRegion,
            padding: { ...(region ? null : DEFAULT_PADDING), ...padding },
            size,
            cameraKey,
          })}
        />
      )}
      {targetRegion && <MapCredit bottom={creditInset} />}
    </View>
  );
}

function MeasuredMap({ serializedTarget, interactive = true, onRegionChange, children }) {
  const { MapView } = useServices().map;
  const target = useMemo(() => JSON.parse(serializedTarget), [serializedTarget]);
  const [focus, setFocus] = useState(null);
  const [reportedRegion, setReportedRegion] = useState(null);

  const cameraRegion = useMemo(() => {
    const region = focus?.target === target ? focus.region : target.region;
    return getVisibleRegion(fitCamera(region, target.size, target.padding), target.size);
  }, [target, focus]);

  const context = useMemo(
    () => ({
      visibleRegion: reportedRegion ?? cameraRegion,
      size: target.size,
      focusRegion: (region) => setFocus({ target, region }),
    }),
    [reportedRegion, cameraRegion, target],
  );

  const handleRegionChange = (region) => {
    setReportedRegion(region);
    onRegionChange?.(region);
  };

  return (
    <MapContext value={context}>
      <View style={[StyleSheet.absoluteFill, !interactive && styles.inert]}>
        <MapView
          region={cameraRegion}
          size={target.size}
          interactive={interactive}
          onRegionChange={handleRegionChange}
        >
          {children}
        </MapView>
      </View>
    </MapContext>
  );
}

const styles = StyleSheet.create({
  canvas: { backgroundColor: colors.mapLand, overflow: 'hidden' },
  inert: { pointerEvents: 'none' },
});
