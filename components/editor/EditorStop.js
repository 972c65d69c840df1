import GripVertical from 'lucide-react-native/icons/grip-vertical';
import Trash from 'lucide-react-native/icons/trash';
import { StyleSheet, View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import Sortable from 'react-native-sortables';

import { useLargeTextLayout } from '../../hooks/useLargeTextLayout';
import { colors, getTint, radius, sizes, spacing } from '../../styles';
import { formatStopSlot } from '../../utils/stopText';
import Button from '../Button';
import StopSummary from '../crawls/StopSummary';
import Text from '../Text';
import Touchable from '../Touchable';

const DELETE_ACTION_WIDTH = 120;

/** A stop that opens on a tap, is deleted by a swipe to the left and is dragged by its handle. */
export default function EditorStop({
  stop,
  index,
  stopCount,
  mode,
  onEdit,
  onSwap,
  onMove,
  onDelete,
}) {
  const { isLargeText } = useLargeTextLayout();
  const accessibilityActions = [
    index > 0 && { name: 'moveUp', label: 'Move earlier' },
    index < stopCount - 1 && { name: 'moveDown', label: 'Move later' },
    { name: 'delete', label: 'Remove' },
  ].filter(Boolean);

  function handleAccessibilityAction({ nativeEvent: { actionName } }) {
    if (actionName === 'moveUp') onMove(stop, index - 1);
    if (actionName === 'moveDown') onMove(stop, index + 1);
    if (actionName === 'delete') onDelete(stop);
  }

  const swapButton = stop.isClosedOnArrival && (
    <Button
      label="Swap"
      aria-label={`Swap ${stop.bar.name}`}
      variant="text"
      compact
      onPress={() => onSwap(stop)}
    />
  );

  return (
    <Swipeable
      testID={`swipeable-stop-${index + 1}`}
      renderRightActions={() => <DeleteAction />}
      onSwipeableWillOpen={() => onDelete(stop)}
      containerStyle={styles.swipeable}
    >
      <View style={styles.card}>
        <View style={styles.row}>
          <Touchable
            aria-label={`Stop ${index + 1}, ${stop.bar.name}, ${formatStopSlot(stop)}`}
            accessibilityActions={accessibilityActions}
            onAccessibilityAction={handleAccessibilityAction}
            onPress={() => onEdit(stop)}
            style={styles.body}
          >
            <StopSummary
              stop={stop}
              number={index + 1}
              showPar={mode === 'golf' && !stop.isClosedOnArrival}
            >
              {mode === 'race' && <CluePreview clue={stop.clue} isMeetingPoint={index === 0} />}
            </StopSummary>
          </Touchable>
          {!isLargeText && swapButton}
          <Sortable.Handle>
            <View aria-hidden testID={`drag-handle-${index + 1}`} style={styles.handle}>
              <GripVertical size={sizes.icon} color={colors.textMuted} />
            </View>
          </Sortable.Handle>
        </View>
        {isLargeText && swapButton}
      </View>
    </Swipeable>
  );
}

function CluePreview({ clue, isMeetingPoint }) {
  const text = isMeetingPoint ? 'Meeting point' : clue.trim() || 'Add a clue';
  return (
    <Text variant="caption" color={colors.textAccent} numberOfLines={2} style={styles.clue}>
      {text}
    </Text>
  );
}

function DeleteAction() {
  return (
    <View aria-hidden style={styles.deleteAction}>
      <Trash size={sizes.icon} color={colors.danger} />
      <Text variant="smallStrong" color={colors.danger} maxFontSizeMultiplier={1.2}>
        Remove
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  swipeable: { borderRadius: radius.card, backgroundColor: getTint(colors.danger) },
  card: {
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
  row: { flexDirection: 'row', alignItems: 'center' },
  body: { flex: 1 },
  clue: { marginTop: 2 },
  handle: {
    width: sizes.touchTarget,
    height: sizes.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
  deleteAction: {
    width: DELETE_ACTION_WIDTH,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
});
