import { Circle } from 'react-native-maps';

import { toLatLng } from './coordinates';

export default function NativeCircle({ center, radiusM, strokeColor, fillColor }) {
  return (
    <Circle
      center={toLatLng(center)}
      radius={radiusM}
      strokeColor={strokeColor}
      strokeWidth={1}
      fillColor={fillColor}
    />
  );
}
