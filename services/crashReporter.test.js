import { getApps } from '@react-native-firebase/app';
import { getCrashlytics, recordError } from '@react-native-firebase/crashlytics';
import { createCrashReporter, redactError } from './crashReporter';

jest.mock('@react-native-firebase/app', () => ({ getApps: jest.fn() }));
jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: jest.fn(),
  recordError: jest.fn(),
}));

const crashlyticsHandler = jest.fn();

beforeEach(() => {
  jest.clearAllMocks();
  getApps.mockReturnValue([{ name: '[DEFAULT]' }]);
  global.ErrorUtils = { getGlobalHandler: () => crashlyticsHandler, setGlobalHandler: jest.fn() };
});

test.each([
  'mia@example.com',
  'https://hopline.example/join/K7M2Q9XA',
  'eyJhbGciOiJIUzI1NiJ9.eyJzdWIiOiIxIn0.c2ln',
  '7d444840-9dc0-11d1-b245-5ffdce74fad2',
  '60.16991',
  '{"displayName":"Mia"}',
])('%s is removed from the message and the stack', (personalData) => {
  const { message, stack } = redactError(new TypeError(`Cannot use ${personalData} here`));
  expect(message).toBe('Cannot use [redacted] here');
  expect(stack.split('\n')[0]).toBe('TypeError: Cannot use [redacted] here');
});

test("a report has the error's frames and none of its other fields", () => {
  const error = Object.assign(new Error('failed'), { config: { headers: 'Bearer abc' } });
  createCrashReporter().recordError(error);
  const [, reportedError] = recordError.mock.lastCall;
  expect(reportedError.stack).toBe(error.stack);
  expect(reportedError.config).toBeUndefined();
});

test('an uncaught error is redacted before Crashlytics sees it', () => {
  createCrashReporter();
  global.ErrorUtils.setGlobalHandler.mock.lastCall[0](new Error('No user mia@example.com'), true);
  expect(crashlyticsHandler).toHaveBeenCalledWith(new Error('No user [redacted]'), true);
});

test('a build without Firebase files never touches Crashlytics', () => {
  getApps.mockReturnValue([]);
  createCrashReporter().recordError(new Error('failed'));
  expect(getCrashlytics).not.toHaveBeenCalled();
});
