import Search from 'lucide-react-native/icons/search';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { StyleSheet, View } from 'react-native';

import { colors, radius, shadows, sizes, spacing } from '../../styles';
import IconButton from '../IconButton';
import Text from '../Text';
import Touchable from '../Touchable';

const LABEL = 'Search a bar or place';

/** Opens search, and the filters. It shows `placeName` while the map is at a searched place. */
export default function SearchBar({ placeName, filterCount, onSearch, onOpenFilters }) {
  return (
    <View style={styles.bar}>
      <Touchable aria-label={LABEL} style={styles.search} onPress={onSearch}>
        <Search size={sizes.icon} color={colors.textMuted} />
        <Text
          muted={!placeName}
          numberOfLines={1}

          style={styles.label}
        >
          {placeName ?? LABEL}
        </Text>
      </Touchable>
      <IconButton
        icon={SlidersHorizontal}
        label="Filters"
        variant="plain"
        badgeCount={filterCount}
        onPress={onOpenFilters}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: spacing.gutter,
    paddingRight: spacing.sm,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
    ...shadows.floating,
  },
  search: {
    flex: 1,
    minHeight: sizes.control - 2,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.lg,
  },
  label: { flex: 1 },
});
