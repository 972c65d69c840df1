import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Polyline } from 'react-native-svg';

import { colors } from '../../styles';
import { layOutBadges } from '../../utils/badgeLayout';
import { decodePolyline, getRegionContaining } from '../../utils/geo';
import { fitCamera, projectPoint } from '../../utils/mapProjection';
import StopBadge from '../crawls/StopBadge';

const PADDING = { top: 18, right: 18, bottom: 18, left: 18 };
const MIN_RADIUS_M = 30;
const BADGE_SIZE = 24;
const BADGE_GAP = 2;
// More badges would hide the line, so a longer route numbers only its ends.
const MAX_BADGE_COUNT = 8;

/** The route as a glowing line with numbered stops. Unlike a native map, it can be captured. */
export default function RouteSketch({ stops, height }) {
  const [width, setWidth] = useState(0);
  const visibleStops = stops.filter((stop) => stop.bar);
  const routePoints = visibleStops.flatMap(({ leg, bar }) => [
    ...decodePolyline(leg?.geometry),
    bar,
  ]);
  if (routePoints.length === 0) return null;

  const size = { width, height };
  const camera = fitCamera(getRegionContaining(routePoints, MIN_RADIUS_M), size, PADDING);
  function projectToCanvas(point) {
    const { x, y } = projectPoint(point);
    return {
      x: (x - camera.x) * camera.scale + size.width / 2,
      y: (y - camera.y) * camera.scale + size.height / 2,
    };
  }
  const lineProps = {
    points: routePoints
      .map(projectToCanvas)
      .map(({ x, y }) => `${x},${y}`)
      .join(' '),
    fill: 'none',
    stroke: colors.routeLine,
    strokeLinecap: 'round',
    strokeLinejoin: 'round',
  };
  const numberedStops =
    visibleStops.length > MAX_BADGE_COUNT ? [visibleStops[0], visibleStops.at(-1)] : visibleStops;
  const dottedStops = visibleStops.filter((stop) => !numberedStops.includes(stop));
  const stopPoints = numberedStops.map(({ bar }) => projectToCanvas(bar));
  const badgeCenters = layOutBadges(stopPoints, BADGE_SIZE + BADGE_GAP, size);

  return (
    <View
      accessible
      role="img"
      aria-label={`Route: ${visibleStops.map(({ bar }) => bar.name).join(', ')}`}
      style={{ height }}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {width > 0 && (
        <>
          <Svg width={width} height={height}>
            <Polyline {...lineProps} strokeWidth={12} strokeOpacity={0.18} />
            <Polyline {...lineProps} strokeWidth={4} />
            {stopPoints.map(({ x, y }, index) => (
              <Line
                key={index}
                x1={x}
                y1={y}
                x2={badgeCenters[index].x}
                y2={badgeCenters[index].y}
                stroke={colors.textMuted}
              />
            ))}
            {dottedStops.map(({ id, bar }) => {
              const { x, y } = projectToCanvas(bar);
              return (
                <Circle
                  key={id}
                  cx={x}
                  cy={y}
                  r={4}
                  fill={colors.primary}
                  stroke={colors.text}
                  strokeWidth={1.5}
                />
              );
            })}
          </Svg>
          {numberedStops.map(({ id, order }, index) => {
            const { x, y } = badgeCenters[index];
            return (
              <StopBadge key={id} number={order} style={[styles.badge, { left: x, top: y }]} />
            );
          })}
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    margin: -BADGE_SIZE / 2,
    borderWidth: 1.5,
  },
});
