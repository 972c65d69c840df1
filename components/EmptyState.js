import { StyleSheet, View } from 'react-native';
import { useLargeTextLayout } from '../hooks/useLargeTextLayout';
import { spacing } from '../styles';
import Button from './Button';
import IconTile from './IconTile';
import Text from './Text';

/** An icon, one line and the next action. `children` holds further actions. */
export default function EmptyState({
  icon,
  color,
  title,
  message,
  actionLabel,
  actionIcon,
  onAction,
  children,
  style,
}) {
  const { isLargeText } = useLargeTextLayout();
  return (
    <View style={[styles.container, style]}>
      {!isLargeText && <IconTile icon={icon} color={color} size={72} round />}
      <View style={styles.text}>
        <Text variant="subheading" align="center">
          {title}
        </Text>
        {message ? (
          <Text variant="small" muted align="center">
            {message}
          </Text>
        ) : null}
      </View>
      {actionLabel ? (
        <Button
          label={actionLabel}
          icon={actionIcon}
          variant="secondary"
          compact
          onPress={onAction}
          style={styles.action}
        />
      ) : null}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    paddingVertical: spacing.xl,
  },
  text: { maxWidth: 300, gap: spacing.xs },
  action: { minWidth: 140 },
});
