// The server enforces these limits. The app repeats them to explain a refusal while offline.
export const CHECK_IN_RADIUS_M = 100;
export const MAX_ACCURACY_M = 75;
export const CHECK_IN_COOLDOWN_MS = 30 * 60 * 1000;
export const FREEZE_DURATION_MS = 5 * 60 * 1000;
