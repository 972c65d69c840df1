import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';

import { applyOpacity, colors } from '../../styles';

const SCRIM_COLORS = [0.9, 0.55, 0].map((opacity) => applyOpacity(colors.background, opacity));

/** Darkens the top `height` pt of a map, so that the status bar and the header stand out. */
export default function MapScrim({ height }) {
  return (
    <LinearGradient
      colors={SCRIM_COLORS}
      locations={[0, 0.7, 1]}
      style={[styles.scrim, { height }]}
    />
  );
}

const styles = StyleSheet.create({
  scrim: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
});
