import { LinearGradient } from 'expo-linear-gradient';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { applyOpacity, colors, spacing } from '../../styles';
import { getDistanceM, getRegionAround } from '../../utils/geo';
import Button from '../Button';
import IconButton from '../IconButton';
import BarClusters from '../map/BarClusters';
import MapCanvas from '../map/MapCanvas';
import UserDot from '../map/UserDot';

// The camera frames the smallest of these parts of the radius that holds FRAMED_BAR_COUNT bars.
const FRAMED_RADIUS_RATIOS = [0.18, 0.35, 0.6, 1];
const FRAMED_BAR_COUNT = 5;
// Panning this part of the radius away from the centre offers a new search.
const PANNED_RADIUS_RATIO = 0.6;
const SCRIM_COLORS = [0.9, 0.9, 0].map((opacity) => applyOpacity(colors.mapLand, opacity));

function getFramedRadiusM(bars, center, radiusM) {
  const distancesM = bars.map((bar) => getDistanceM(center, bar));
  const requiredCount = Math.min(FRAMED_BAR_COUNT, bars.length);
  return FRAMED_RADIUS_RATIOS.map((ratio) => ratio * radiusM).find(
    (framedM) => distancesM.filter((distanceM) => distanceM <= framedM).length >= requiredCount,
  );
}

/**
 * The bars around `center`, with the buttons that float over them. `topInset` is the height of what
 * covers the top of the map. `onChangeCenter(null)` asks to follow the device again.
 */
export default function DiscoverMap({
  center,
  radiusM,
  position,
  bars,
  topInset,
  style,
  onChangeCenter,
  onPressBar,
}) {
  const [cameraKey, setCameraKey] = useState(0);
  const [view, setView] = useState(null);
  const isPannedAway =
    view !== null &&
    view.center === center &&
    getDistanceM(view.region, center) > radiusM * PANNED_RADIUS_RATIO;

  function recenter() {
    setCameraKey(cameraKey + 1);
    onChangeCenter(null);
  }

  return (
    <View style={style}>
      <MapCanvas
        style={StyleSheet.absoluteFill}
        region={center && getRegionAround(center, getFramedRadiusM(bars, center, radiusM))}
        padding={{ top: topInset }}
        cameraKey={cameraKey}
        onRegionChange={(region) => setView({ center, region })}
      >
        <BarClusters bars={bars} onPressBar={onPressBar} />
        {position && <UserDot point={position} />}
      </MapCanvas>
      <LinearGradient
        colors={SCRIM_COLORS}
        locations={[0, 0.82, 1]}
        style={[styles.scrim, { height: topInset + spacing.xl }]}
      />
      {isPannedAway && (
        <Button
          label="Search this area"
          icon={RotateCw}
          variant="secondary"
          compact
          style={[styles.searchArea, { top: topInset + spacing.xs }]}
          onPress={() => onChangeCenter({ lat: view.region.lat, lon: view.region.lon })}
        />
      )}
      {position && (
        <IconButton
          icon={LocateFixed}
          label="Show my area"
          style={styles.locate}
          onPress={recenter}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // Fades out the pins that pass under the search bar and the filters.
  scrim: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
  searchArea: { position: 'absolute', alignSelf: 'center' },
  // Clears the credit link.
  locate: { position: 'absolute', right: spacing.gutter, bottom: 44 },
});
