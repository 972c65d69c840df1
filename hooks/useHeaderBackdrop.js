import {
  interpolate,
  useAnimatedScrollHandler,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';

const FADE_DISTANCE = 24;

/** Fades in a FloatingHeader's backdrop as an Animated.ScrollView starts to scroll under it. */
export function useHeaderBackdrop() {
  const scrollOffset = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler((event) => scrollOffset.set(event.contentOffset.y));
  const backdropStyle = useAnimatedStyle(() => ({
    opacity: interpolate(scrollOffset.get(), [0, FADE_DISTANCE], [0, 1], 'clamp'),
  }));
  return { handleScroll, backdropStyle };
}
