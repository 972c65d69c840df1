import { Polyline } from 'react-native-maps';

import { toLatLng } from './coordinates';

const DASH_PATTERN = [2, 10];

export default function NativeLine({ points, color, width, isDashed }) {
  return (
    <Polyline
      // Android ignores the removal of a dash pattern, so a change of style needs a new polyline.
      key={isDashed ? 'dashed' : 'solid'}
      coordinates={points.map(toLatLng)}
      strokeColor={color}
      strokeWidth={width}
      lineCap="round"
      lineJoin="round"
      lineDashPattern={isDashed ? DASH_PATTERN : undefined}
    />
  );
}
