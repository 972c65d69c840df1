import { useEffect, useState } from 'react';
import { Marker } from 'react-native-maps';

import { toLatLng } from './coordinates';

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };
const VIEW_TRACKING_MS = 500;

/**
 * Android draws a marker from a bitmap of its children. Tracking view changes refreshes that
 * bitmap continuously, so it is on only just after `appearanceKey` changes.
 */
export default function NativeMarker({
  point,
  appearanceKey = '',
  zIndex,
  accessibilityLabel,
  onPress,
  children,
}) {
  const [capturedKey, setCapturedKey] = useState(null);

  useEffect(() => {
    const timeoutId = setTimeout(() => setCapturedKey(appearanceKey), VIEW_TRACKING_MS);
    return () => clearTimeout(timeoutId);
  }, [appearanceKey]);

  return (
    <Marker
      coordinate={toLatLng(point)}
      anchor={CENTER_ANCHOR}
      zIndex={zIndex}
      tracksViewChanges={capturedKey !== appearanceKey}
      stopPropagation
      onPress={() => onPress?.()}
      accessible
      accessibilityRole={onPress ? 'button' : 'image'}
      accessibilityLabel={accessibilityLabel}
    >
      {children}
    </Marker>
  );
}
