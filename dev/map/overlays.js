import { useContext } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { getPointsPerMetre, toScreenPosition, toSvgPath, ViewportContext } from './viewport';

export function SvgMarker({ point, zIndex, accessibilityLabel, onPress, children }) {
  const { x, y } = toScreenPosition(point, useContext(ViewportContext));
  const Container = onPress ? Pressable : View;
  return (
    <Container
      accessibilityRole={onPress ? 'button' : 'image'}
      accessibilityLabel={accessibilityLabel}
      onPress={onPress && (() => onPress())}
      style={[styles.marker, !onPress && styles.inert, { left: x, top: y, zIndex }]}
    >
      {children}
    </Container>
  );
}

export function SvgLine({ points, color, width, isDashed }) {
  const viewport = useContext(ViewportContext);
  return (
    <Svg {...viewport.size} style={[StyleSheet.absoluteFill, styles.inert]}>
      <Path
        testID="map-line"
        d={toSvgPath(points.map((point) => toScreenPosition(point, viewport)))}
        fill="none"
        stroke={color}
        strokeWidth={width}
        strokeLinecap="round"
        strokeLinejoin="round"
        strokeDasharray={isDashed ? '2 10' : undefined}
      />
    </Svg>
  );
}

export function SvgCircle({ center, radiusM, strokeColor, fillColor }) {
  const viewport = useContext(ViewportContext);
  const { x, y } = toScreenPosition(center, viewport);
  return (
    <Svg {...viewport.size} style={[StyleSheet.absoluteFill, styles.inert]}>
      <Circle
        cx={x}
        cy={y}
        r={radiusM * getPointsPerMetre(viewport.camera)}
        fill={fillColor}
        stroke={strokeColor}
        strokeDasharray="3 3"
      />
    </Svg>
  );
}

const styles = StyleSheet.create({
  marker: { position: 'absolute', transform: [{ translateX: '-50%' }, { translateY: '-50%' }] },
  inert: { pointerEvents: 'none' },
});
