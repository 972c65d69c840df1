import { useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import MapView from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';

import { colors } from '../../styles';
import { fromNativeRegion, toNativeRegion } from './coordinates';
import { googleMapStyle } from './googleMapStyle';

const CAMERA_ANIMATION_MS = 300;

export default function NativeMapView({ region, interactive, onRegionChange, children }) {
  const mapRef = useRef(null);
  const appliedRegionRef = useRef(region);
  const [initialRegion] = useState(() => toNativeRegion(region));
  const [isReady, setIsReady] = useState(false);
  const durationMs = useReducedMotion() ? 0 : CAMERA_ANIMATION_MS;

  // Android drops camera commands that arrive before onMapReady.
  useEffect(() => {
    if (isReady && appliedRegionRef.current !== region) {
      appliedRegionRef.current = region;
      mapRef.current.animateToRegion(toNativeRegion(region), durationMs);
    }
  }, [isReady, region, durationMs]);

  return (
    <MapView
      ref={mapRef}
      style={StyleSheet.absoluteFill}
      initialRegion={initialRegion}
      userInterfaceStyle="dark"
      customMapStyle={googleMapStyle}
      loadingEnabled
      loadingBackgroundColor={colors.mapLand}
      loadingIndicatorColor={colors.textMuted}
      showsPointsOfInterests={false}
      showsCompass={false}
      showsIndoors={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      pitchEnabled={false}
      rotateEnabled={false}
      scrollEnabled={interactive}
      zoomEnabled={interactive}
      onMapReady={() => setIsReady(true)}
      onRegionChangeComplete={(nativeRegion) => onRegionChange?.(fromNativeRegion(nativeRegion))}
    >
      {children}
    </MapView>
  );
}
