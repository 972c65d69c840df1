import { StyleSheet, View } from 'react-native';

import { BAR_KINDS } from '../../constants/barKinds';
import { colors, getTint, radius, sizes, spacing } from '../../styles';
import { playSelectionHaptic } from '../../utils/haptics';
import Text from '../Text';
import Touchable from '../Touchable';

/** One tile for each kind of bar, on one line where they fit. `value` is a key of BAR_KINDS. */
export default function KindPicker({ value, onChange }) {
  return (
    <View role="radiogroup" aria-label="Kind" style={styles.row}>
      {Object.entries(BAR_KINDS).map(([kind, { label, icon: Icon, color }]) => {
        const isSelected = kind === value;
        return (
          <Touchable
            key={kind}
            role="radio"
            aria-label={label}
            aria-checked={isSelected}
            style={[
              styles.tile,
              isSelected && { borderColor: color, backgroundColor: getTint(color) },
            ]}
            onPress={() => {
              playSelectionHaptic();
              onChange(kind);
            }}
          >
            <Icon size={sizes.icon} color={color} />
            <Text variant="captionStrong" muted={!isSelected}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  tile: {
    flexGrow: 1,
    minWidth: '16%',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.tile,
    backgroundColor: colors.surface,
  },
});
