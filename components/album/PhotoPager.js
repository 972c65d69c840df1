import { Image } from 'expo-image';
import { useEffect } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { motion } from '../../styles';
import { describePhoto, getThumbnailSource } from './PhotoThumbnail';

const MAX_SCALE = 4;
const DOUBLE_TAP_SCALE = 2.5;
/** A swipe turns the page if its momentum, over this time, carries it a quarter of the width. */
const MOMENTUM_S = 0.15;
const TIMING = { duration: motion.push };

/** Swipe turns the page, pinch and double tap zoom. Only `index` and its neighbours are mounted. */
export default function PhotoPager({ photos, index, onIndexChange }) {
  const { width } = useWindowDimensions();
  const height = useSharedValue(0);
  const scrollX = useSharedValue(index * width);
  const scale = useSharedValue(1);
  const panX = useSharedValue(0);
  const panY = useSharedValue(0);
  const lastIndex = photos.length - 1;

  useEffect(() => {
    scrollX.set(withTiming(index * width, TIMING));
    scale.set(1);
  }, [index, width, scrollX, scale]);

  /** Keeps the zoomed page covering a viewport side of `size`. */
  function limitPan(offset, size) {
    'worklet';
    const limit = (size * (scale.get() - 1)) / 2;
    return clamp(offset, -limit, limit);
  }

  const pan = Gesture.Pan()
    .onChange(({ changeX, changeY, numberOfPointers }) => {
      if (scale.get() > 1) {
        panX.set(limitPan(panX.get() + changeX, width));
        panY.set(limitPan(panY.get() + changeY, height.get()));
      } else if (numberOfPointers === 1) {
        scrollX.set(clamp(scrollX.get() - changeX, 0, lastIndex * width));
      }
    })
    .onEnd(({ velocityX }) => {
      const distance = scrollX.get() - index * width - velocityX * MOMENTUM_S;
      const isTurning = scale.get() === 1 && Math.abs(distance) > width / 4;
      const nextIndex = clamp(index + (isTurning ? Math.sign(distance) : 0), 0, lastIndex);
      scrollX.set(withTiming(nextIndex * width, TIMING));
      scheduleOnRN(onIndexChange, nextIndex);
    });

  const pinch = Gesture.Pinch().onChange(({ scaleChange }) => {
    scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE));
  });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(20)
    .onEnd(({ x, y }) => {
      const isZoomed = scale.get() > 1;
      if (!isZoomed) {
        panX.set((width / 2 - x) * (DOUBLE_TAP_SCALE - 1));
        panY.set((height.get() / 2 - y) * (DOUBLE_TAP_SCALE - 1));
      }
      scale.set(withTiming(isZoomed ? 1 : DOUBLE_TAP_SCALE, TIMING));
    });

  const stripStyle = useAnimatedStyle(() => ({ transform: [{ translateX: -scrollX.get() }] }));
  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: limitPan(panX.get(), width) },
      { translateY: limitPan(panY.get(), height.get()) },
      { scale: scale.get() },
    ],
  }));

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pan, pinch, doubleTap)}>
      <View
        accessible
        role="img"
        aria-label={describePhoto(photos[index])}
        style={styles.viewport}
        onLayout={(event) => height.set(event.nativeEvent.layout.height)}
      >
        <Animated.View style={[styles.fill, zoomStyle]}>
          <Animated.View style={[styles.fill, stripStyle]}>
            {photos.map(
              (photo, photoIndex) =>
                Math.abs(photoIndex - index) <= 1 && (
                  <Page key={photo.id} photo={photo} frame={{ left: photoIndex * width, width }} />
                ),
            )}
          </Animated.View>
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

function Page({ photo, frame }) {
  return (
    <Image
      source={{ uri: photo.url, cacheKey: photo.storageKey }}
      placeholder={getThumbnailSource(photo)}
      contentFit="contain"
      placeholderContentFit="contain"
      allowDownscaling={false}
      style={[styles.page, frame]}
    />
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  fill: { flex: 1 },
  page: { position: 'absolute', top: 0, bottom: 0, pointerEvents: 'none' },
});
