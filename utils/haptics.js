import * as Haptics from 'expo-haptics';

// A device without a haptic engine rejects the call, which must not fail the user's action.
function ignoreError() {}

export function playSelectionHaptic() {
  Haptics.selectionAsync().catch(ignoreError);
}

export function playSuccessHaptic() {
  Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success).catch(ignoreError);
}

export function playWarningHaptic() {
  Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning).catch(ignoreError);
}
