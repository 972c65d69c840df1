import { act, fireEvent, render, screen } from '@testing-library/react-native';
import {
  DeviceEventEmitter,
  KeyboardAvoidingView,
  Platform,
  RefreshControl,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { spacing } from '../styles';
import Screen from './Screen';
import Text from './Text';

const FRAME = { x: 0, y: 0, width: 390, height: 844 };
const INSETS = { top: 59, bottom: 34, left: 0, right: 0 };
const KEYBOARD_HEIGHT = 336;
const KEYBOARD_EVENTS = Platform.select({
  ios: { show: 'keyboardWillShow', hide: 'keyboardWillHide' },
  android: { show: 'keyboardDidShow', hide: 'keyboardDidHide' },
});

function renderFrame(props) {
  render(
    <SafeAreaProvider initialMetrics={{ frame: FRAME, insets: INSETS }}>
      <Screen {...props} />
    </SafeAreaProvider>,
  );
}

const getRootView = () => screen.UNSAFE_getByType(KeyboardAvoidingView).findByType(View);

/** The total bottom padding of the views around the footer. */
function getFooterClearance() {
  let clearance = 0;
  for (let node = screen.getByTestId('footer'); node; node = node.parent) {
    if (node.type === 'View') clearance += StyleSheet.flatten(node.props.style)?.paddingBottom ?? 0;
  }
  return clearance;
}

async function emitKeyboardEvent(eventName, height) {
  const endCoordinates = { screenY: FRAME.height - height, height };
  await act(async () => DeviceEventEmitter.emit(eventName, { endCoordinates }));
}

test('the content starts below the status bar and ends above the home bar', () => {
  renderFrame();
  const { contentContainerStyle } = screen.UNSAFE_getByType(ScrollView).props;

  expect(StyleSheet.flatten(getRootView().props.style).paddingTop).toBe(INSETS.top);
  expect(StyleSheet.flatten(contentContainerStyle).paddingBottom).toBe(INSETS.bottom + spacing.xl);
});

test('the footer moves from above the home bar to above the keyboard, and back', async () => {
  renderFrame({ footer: <View testID="footer" /> });
  fireEvent(getRootView(), 'layout', { nativeEvent: { layout: FRAME }, persist() {} });

  await emitKeyboardEvent(KEYBOARD_EVENTS.show, KEYBOARD_HEIGHT);
  expect(getFooterClearance()).toBe(KEYBOARD_HEIGHT + spacing.md);

  await emitKeyboardEvent(KEYBOARD_EVENTS.hide, 0);
  expect(getFooterClearance()).toBe(INSETS.bottom + spacing.md);
});

test('pull to refresh spins until the refresh has settled', async () => {
  let finishRefresh;
  renderFrame({ onRefresh: () => new Promise((resolve) => (finishRefresh = resolve)) });
  const getControl = () => screen.UNSAFE_getByType(RefreshControl);

  fireEvent(getControl(), 'refresh');
  expect(getControl().props.refreshing).toBe(true);

  await act(async () => finishRefresh());
  expect(getControl().props.refreshing).toBe(false);
});

test('text grows less in the footer than in the content', () => {
  renderFrame({ footer: <Text>Footer</Text>, children: <Text>Content</Text> });
  const getMaxScale = (text) => screen.getByText(text).props.maxFontSizeMultiplier;
  expect([getMaxScale('Content'), getMaxScale('Footer')]).toEqual([2, 1.4]);
});
