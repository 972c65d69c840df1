import { memo } from 'react';

import { useServices } from '../../context/ServicesContext';
import { applyOpacity, colors } from '../../styles';
import { decodePolyline } from '../../utils/geo';

const GLOW_COLOR = applyOpacity(colors.routeLine, 0.2);

/** Draws an encoded route: glowing along streets, dashed when it is a straight-line estimate. */
function RouteLine({ geometry, isEstimate = false }) {
  const { Line } = useServices().map;
  const points = decodePolyline(geometry);
  if (points.length < 2) {
    return null;
  }
  return (
    <>
      {!isEstimate && <Line points={points} color={GLOW_COLOR} width={11} />}
      <Line points={points} color={colors.routeLine} width={4} isDashed={isEstimate} />
    </>
  );
}

export default memo(RouteLine);
