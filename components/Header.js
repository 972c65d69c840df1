import { StyleSheet, View } from 'react-native';
import { maxFontScales, sizes, spacing } from '../styles';
import BackButton from './BackButton';
import Text from './Text';

/** `large` is the header of a tab, with no back button. `back` is a BackButton kind. */
export default function Header({ title, large = false, back = 'back', onBack, right, style }) {
  return (
    <View style={[styles.header, style]}>
      {!large && <BackButton kind={back} onPress={onBack} />}
      <View style={styles.title}>
        {title ? (
          <Text
            role="heading"
            variant={large ? 'largeTitle' : 'subheading'}
            numberOfLines={1}
            maxFontSizeMultiplier={maxFontScales.pinned}
          >
            {title}
          </Text>
        ) : null}
      </View>
      {right && <View style={styles.actions}>{right}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.touchTarget + 2 * spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
  },
  title: { flex: 1 },
  actions: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
