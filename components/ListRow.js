import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';
import { useLargeTextLayout } from '../hooks/useLargeTextLayout';
import { colors, radius, sizes, spacing } from '../styles';
import Text from './Text';
import Touchable from './Touchable';

/**
 * `left` and `right` are nodes inside the pressable area; `actions` holds buttons outside it.
 * `card` draws the row as a card. A pressable row with neither `right` nor `actions` has a chevron.
 * Under large text the chevron is dropped, and what does not fit beside the text wraps.
 */
export default function ListRow({
  title,
  titleColor,
  subtitle,
  subtitleColor = colors.textMuted,
  subtitleLineCount,
  icon: Icon,
  iconColor = colors.textMuted,
  left,
  right,
  actions,
  card = false,
  divider = false,
  chevron,
  style,
  ...pressableProps
}) {
  const { isLargeText, rowStyle, textStyle } = useLargeTextLayout();
  const Body = pressableProps.onPress ? Touchable : View;
  const hasChevron = chevron ?? (Boolean(pressableProps.onPress) && !right && !actions);

  return (
    <View
      style={[!isLargeText && styles.row, card && styles.card, divider && styles.divider, style]}
    >
      <Body
        style={[styles.body, isLargeText ? rowStyle : styles.fill, card && styles.cardBody]}
        {...pressableProps}
      >
        {Icon && <Icon size={22} color={iconColor} />}
        {left}
        <View style={[styles.fill, textStyle]}>
          <Text variant="bodyStrong" color={titleColor} numberOfLines={isLargeText ? 4 : 2}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="small" color={subtitleColor} numberOfLines={subtitleLineCount}>
              {subtitle}
            </Text>
          ) : null}
        </View>
        {isLargeText && right ? <View style={styles.wrappedRight}>{right}</View> : right}
        {hasChevron && !isLargeText && <ChevronRight size={sizes.icon} color={colors.textMuted} />}
      </Body>
      {actions && (
        <View
          style={[styles.actions, card && styles.cardActions, isLargeText && styles.stackedActions]}
        >
          {actions}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  card: {
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
  divider: { borderBottomWidth: 1, borderBottomColor: colors.border },
  body: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  cardBody: { paddingHorizontal: spacing.lg, paddingVertical: 14 },
  fill: { flex: 1 },
  wrappedRight: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    maxWidth: '100%',
    marginLeft: 'auto',
  },
  actions: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginLeft: spacing.sm },
  cardActions: { marginLeft: 0, paddingRight: spacing.md },
  stackedActions: { justifyContent: 'flex-end', paddingBottom: spacing.md },
});
