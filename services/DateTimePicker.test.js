import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { renderWithProviders } from '../test/render';
import DateTimePicker from './DateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'NativePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

const NOW = new Date(2027, 0, 10, 20, 0);
const CHOSEN_DAY = new Date(2027, 0, 16, 20, 0);
const CHOSEN_TIME = new Date(2027, 0, 16, 19, 30);

const getAndroidDialog = () => DateTimePickerAndroid.open.mock.lastCall[0];

async function renderPicker(props) {
  const callbacks = { onConfirm: jest.fn(), onCancel: jest.fn() };
  await renderWithProviders(<DateTimePicker title="Start" value={NOW} {...callbacks} {...props} />);
  return callbacks;
}

/** Does what a user does on this platform, with one value for each of Android's dialogs. */
function choose(...values) {
  if (Platform.OS === 'android') {
    values.forEach((value) => getAndroidDialog().onValueChange({}, value));
  } else {
    fireEvent(screen.UNSAFE_getByType('NativePicker'), 'valueChange', {}, values.at(-1));
    fireEvent.press(screen.getByRole('button', { name: 'Done' }));
  }
}

test('a date is confirmed', async () => {
  const { onConfirm } = await renderPicker({ mode: 'date' });
  choose(CHOSEN_DAY);
  expect(onConfirm.mock.calls).toEqual([[CHOSEN_DAY]]);
});

test('a date and a time are confirmed together, once', async () => {
  const { onConfirm } = await renderPicker({ mode: 'datetime', minimumDate: NOW });
  choose(CHOSEN_DAY, CHOSEN_TIME);
  expect(onConfirm.mock.calls).toEqual([[CHOSEN_TIME]]);
});

test('dismissing cancels', async () => {
  const { onCancel } = await renderPicker({ mode: 'datetime' });
  if (Platform.OS === 'android') {
    getAndroidDialog().onDismiss();
  } else {
    fireEvent.press(screen.getByRole('button', { name: 'Close' }));
  }
  expect(onCancel).toHaveBeenCalledTimes(1);
});
