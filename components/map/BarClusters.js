import { memo, useCallback, useContext, useMemo } from 'react';

import {
  createClusterIndex,
  getExpansionRegion,
  getZoom,
  queryClusters,
} from '../../utils/mapClusters';
import BarPin from './BarPin';
import ClusterMarker from './ClusterMarker';
import { MapContext } from './MapContext';

/** Draws `bars` as pins, merging those that would overlap into a count that zooms in on a tap. */
function BarClusters({ bars, onPressBar }) {
  const { visibleRegion, size, focusRegion } = useContext(MapContext);
  const zoom = getZoom(visibleRegion, size.width);
  const index = useMemo(() => createClusterIndex(bars, zoom), [bars, zoom]);
  const visible = queryClusters(index, visibleRegion, zoom);

  const expandCluster = useCallback(
    (cluster) => focusRegion(getExpansionRegion(index, cluster.id)),
    [index, focusRegion],
  );

  return (
    <>
      {visible.clusters.map((cluster) => (
        <ClusterMarker key={cluster.id} cluster={cluster} onPress={expandCluster} />
      ))}
      {visible.bars.map((bar) => (
        <BarPin key={bar.id} bar={bar} onPress={onPressBar} />
      ))}
    </>
  );
}

export default memo(BarClusters);
