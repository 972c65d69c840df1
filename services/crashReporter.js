import { getApps } from '@react-native-firebase/app';
import { getCrashlytics, recordError } from '@react-native-firebase/crashlytics';

const PERSONAL_DATA_PATTERNS = [
  /\S+@\S+\.\w+/g, // email addresses
  /\b\w+:\/\/\S+/g, // URLs, which hold join codes, signatures and file paths
  /\beyJ[\w.-]+/g, // JSON Web Tokens
  /\b[\da-f]{8}-[\da-f-]{27}\b/gi, // UUIDs
  /-?\d+\.\d{3,}/g, // coordinates
  /\{.*\}/gs, // serialized objects
];

/** A copy of `error` with its stack frames and a redacted message, and none of its other fields. */
export function redactError(error) {
  const { name, message, stack = '' } = error instanceof Error ? error : new Error(String(error));
  const redactedMessage = PERSONAL_DATA_PATTERNS.reduce(
    (text, pattern) => text.replace(pattern, '[redacted]'),
    message,
  );
  const redactedStack = stack.replace(message, () => redactedMessage);
  return Object.assign(new Error(redactedMessage), { name, stack: redactedStack });
}

/** Reports to Crashlytics, without a user id. A build with no Firebase files reports nothing. */
export function createCrashReporter() {
  if (getApps().length === 0) return { recordError() {} };

  // This installs Crashlytics's handler of uncaught errors, which would send their messages whole.
  const crashlytics = getCrashlytics();
  const reportUncaughtError = global.ErrorUtils.getGlobalHandler();
  global.ErrorUtils.setGlobalHandler((error, isFatal) =>
    reportUncaughtError(redactError(error), isFatal),
  );
  return { recordError: (error) => recordError(crashlytics, redactError(error)) };
}
