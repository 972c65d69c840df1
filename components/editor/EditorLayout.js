import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '../../styles';
import Screen from '../Screen';

const MIN_HEIGHT_TO_PIN_MAP = 760;

/**
 * On a tall screen the map is pinned, so it can be panned and stays in view during a reorder. On a
 * short one, or under large text, it scrolls away.
 * `renderMap(isPinned)` returns it, or nothing.
 */
export default function EditorLayout({ header, renderMap, children, ...screenProps }) {
  const { height, fontScale } = useWindowDimensions();
  const isMapPinned = height / Math.max(1, fontScale) >= MIN_HEIGHT_TO_PIN_MAP;
  return (
    <Screen
      {...screenProps}
      padded={false}
      header={
        <>
          {header}
          {isMapPinned && renderMap(true)}
        </>
      }
    >
      {!isMapPinned && renderMap(false)}
      <View style={styles.content}>{children}</View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingTop: spacing.md },
});
