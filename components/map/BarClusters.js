import { memo, useCallback, useContext, useMemo } from 'react';

import {
  clusterPoints,
  filterVisiblePoints,
  getExpansionRegion,
  getZoom,
} from '../../utils/mapClusters';
import BarPin from './BarPin';
import ClusterMarker from './ClusterMarker';
import { MapContext } from './MapContext';

/** Draws `bars` as pins, merging those that would overlap into a count that zooms in on a tap. */
function BarClusters({ bars, onPressBar }) {
  const { visibleRegion, size, focusRegion } = useContext(MapContext);
  const clusters = useMemo(
    () =>
      clusterPoints(filterVisiblePoints(bars, visibleRegion), getZoom(visibleRegion, size.width)),
    [bars, visibleRegion, size.width],
  );

  const expandCluster = useCallback(
    (cluster) => focusRegion(getExpansionRegion(cluster.points)),
    [focusRegion],
  );

  return clusters.map((cluster) => {
    const [firstBar] = cluster.points;
    return cluster.points.length > 1 ? (
      <ClusterMarker key={firstBar.id} cluster={cluster} onPress={expandCluster} />
    ) : (
      <BarPin key={firstBar.id} bar={firstBar} onPress={onPressBar} />
    );
  });
}

export default memo(BarClusters);
