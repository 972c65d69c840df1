import { View } from 'react-native';
import Svg, { Circle, G, Polyline, Text as SvgText } from 'react-native-svg';

import { colors, fonts } from '../../styles';
import { decodePolyline, getRegionContaining } from '../../utils/geo';
import { fitCamera, projectPoint } from '../../utils/mapProjection';

const WIDTH = 340;
const PADDING = { top: 18, right: 18, bottom: 18, left: 18 };
const MIN_RADIUS_M = 30;

/** The route as a glowing line with numbered stops. Unlike a native map, it can be captured. */
export default function RouteSketch({ stops, height }) {
  const visibleStops = stops.filter((stop) => stop.bar);
  const routePoints = visibleStops.flatMap(({ leg, bar }) => [
    ...decodePolyline(leg?.geometry),
    bar,
  ]);
  if (routePoints.length === 0) return null;

  const size = { width: WIDTH, height };
  const camera = fitCamera(getRegionContaining(routePoints, MIN_RADIUS_M), size, PADDING);
  function toCanvas(point) {
    const { x, y } = projectPoint(point);
    return {
      x: (x - camera.x) * camera.scale + size.width / 2,
      y: (y - camera.y) * camera.scale + size.height / 2,
    };
  }
  const line = {
    points: routePoints
      .map(toCanvas)
      .map(({ x, y }) => `${x},${y}`)
      .join(' '),
    fill: 'none',
    stroke: colors.routeLine,
    strokeLinecap: 'round',
    strokeLinejoin: 'round',
  };

  return (
    <View
      accessible
      role="img"
      aria-label={`Route: ${visibleStops.map(({ bar }) => bar.name).join(', ')}`}
      style={{ height }}
    >
      <Svg width="100%" height="100%" viewBox={`0 0 ${size.width} ${size.height}`}>
        <Polyline {...line} strokeWidth={12} strokeOpacity={0.18} />
        <Polyline {...line} strokeWidth={4} />
        {visibleStops.map(({ id, order, bar }) => {
          const { x, y } = toCanvas(bar);
          return (
            <G key={id}>
              <Circle
                cx={x}
                cy={y}
                r={12}
                fill={colors.primary}
                stroke={colors.text}
                strokeWidth={2}
              />
              <SvgText
                x={x}
                y={y + 4}
                fill={colors.text}
                fontFamily={fonts.bold}
                fontSize={12}
                textAnchor="middle"
              >
                {order}
              </SvgText>
            </G>
          );
        })}
      </Svg>
    </View>
  );
}
