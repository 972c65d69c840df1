// The server enforces these limits. The forms repeat them so that they never offer an invalid value.
export const TITLE_MAX_LENGTH = 60;
export const TEAM_NAME_MAX_LENGTH = 24;
export const CLUE_MAX_LENGTH = 300;
export const CHALLENGE_MAX_LENGTH = 200;
export const JOIN_CODE_LENGTH = 8;
export const STOP_COUNT = { min: 2, max: 18 };
export const TEAM_COUNT = { min: 2, max: 8 };
export const STOP_MINUTES = { min: 10, max: 120, initial: 45 };
export const STOP_PAR = { min: 1, max: 6, initial: 3 };
export const EARLY_START_MS = 60 * 60 * 1000;
export const MAX_LIVE_HOURS = 12;
