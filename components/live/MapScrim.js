import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';

import { applyOpacity, colors } from '../../styles';

const FADE_HEIGHT = 28;

/** Fades out the top `height` pt of a map, so that no marker shows behind the header's controls. */
export default function MapScrim({ height }) {
  return (
    <LinearGradient
      colors={[colors.background, applyOpacity(colors.background, 0)]}
      locations={[1 - FADE_HEIGHT / height, 1]}
      style={[styles.scrim, { height }]}
    />
  );
}

const styles = StyleSheet.create({
  scrim: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
});
