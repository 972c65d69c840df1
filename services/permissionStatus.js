/**
 * Reduces an Expo permission response to what a screen can do next: go ahead, ask, or link to
 * Settings. Android lets an app ask again after a first refusal.
 *
 * @returns {'granted' | 'undetermined' | 'denied'}
 */
export function toPermissionStatus({ granted, canAskAgain }) {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}
