import { LinearGradient } from 'expo-linear-gradient';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { BAR_KINDS } from '../../constants/barKinds';
import { applyOpacity, colors, motion, radius } from '../../styles';
import { createArtworkGeometry, ROUTE_BOUNDS } from './artworkGeometry';

const PIN_SIZE = 36;
const FADE_COLORS = [applyOpacity(colors.background, 0), colors.background];
const LINE_PROPS = { fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' };

/** A decorative night map with a crawl on it, scaled so that the whole route fits. */
export default function WelcomeArtwork({ style }) {
  const [geometry] = useState(createArtworkGeometry);
  const [size, setSize] = useState(null);

  return (
    <View
      aria-hidden
      style={[styles.artwork, style]}
      onLayout={({ nativeEvent: { layout } }) => layout.height > 0 && setSize(layout)}
    >
      {size && <CityMap geometry={geometry} width={size.width} height={size.height} />}
    </View>
  );
}

function CityMap({ geometry, width, height }) {
  const scale = Math.min(width / ROUTE_BOUNDS.width, height / ROUTE_BOUNDS.height);
  const viewBox = [-width / 2, -height / 2, width, height].map((value) => value / scale).join(' ');

  return (
    <>
      <Svg width={width} height={height} viewBox={viewBox} style={StyleSheet.absoluteFill}>
        <Path d={geometry.buildings} fill={colors.mapBuilding} />
        <Path d={geometry.parks} fill={colors.mapPark} />
        <Path d={geometry.streets} stroke={colors.mapStreet} strokeWidth={2.5} {...LINE_PROPS} />
        <Path d={geometry.river} stroke={colors.mapStreet} strokeWidth={50} {...LINE_PROPS} />
        <Path d={geometry.river} stroke={colors.mapWater} strokeWidth={45} {...LINE_PROPS} />
        <Path
          d={geometry.mainStreets}
          stroke={colors.mapMainStreet}
          strokeWidth={5}
          {...LINE_PROPS}
        />
        <Path
          d={geometry.route}
          stroke={colors.glow}
          strokeWidth={20}
          opacity={0.1}
          {...LINE_PROPS}
        />
        <Path
          d={geometry.route}
          stroke={colors.glow}
          strokeWidth={11}
          opacity={0.25}
          {...LINE_PROPS}
        />
        <Path d={geometry.route} stroke={colors.routeLine} strokeWidth={4.5} {...LINE_PROPS} />
      </Svg>
      <LinearGradient colors={FADE_COLORS} style={styles.fade} />
      {geometry.stops.map(({ kind, x, y }, index) => {
        const { icon: Icon, color } = BAR_KINDS[kind];
        const placement = {
          left: (width - PIN_SIZE) / 2 + x * scale,
          top: (height - PIN_SIZE) / 2 + y * scale,
          backgroundColor: color,
          boxShadow: `0 0 20px ${applyOpacity(color, 0.45)}`,
        };
        return (
          <Animated.View
            key={index}
            entering={ZoomIn.duration(motion.spring).delay(index * motion.fade)}
            style={[styles.pin, placement]}
          >
            <Icon size={18} color={colors.textInverse} />
          </Animated.View>
        );
      })}
    </>
  );
}

const styles = StyleSheet.create({
  artwork: { overflow: 'hidden', backgroundColor: colors.mapLand },
  fade: { position: 'absolute', right: 0, bottom: -1, left: 0, height: '24%' },
  pin: {
    position: 'absolute',
    width: PIN_SIZE,
    height: PIN_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.mapLand,
    borderRadius: radius.pill,
  },
});
