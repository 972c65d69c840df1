import { StyleSheet, View } from 'react-native';
import { getErrorMessage } from '../api/client';
import { spacing } from '../styles';
import Banner from './Banner';
import Button from './Button';
import Sheet from './Sheet';
import Text from './Text';

/** Asks before an action. The caller closes it, so it can show `loading` and then `error`. */
export default function ConfirmSheet({
  visible,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  destructive = false,
  loading = false,
  error,
  onConfirm,
  onClose,
  children,
}) {
  return (
    <Sheet visible={visible} title={title} onClose={onClose}>
      {message ? <Text muted>{message}</Text> : null}
      {children}
      {error ? <Banner tone="danger" message={getErrorMessage(error)} /> : null}
      <View style={styles.actions}>
        <Button
          label={confirmLabel}
          variant={destructive ? 'danger' : 'primary'}
          loading={loading}
          onPress={() => onConfirm()}
        />
        <Button label={cancelLabel} variant="secondary" onPress={() => onClose()} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.md, marginTop: spacing.sm },
});
