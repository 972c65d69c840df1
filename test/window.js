import { act } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

const DEFAULT_WINDOW = Dimensions.get('window');

export const SMALL_WINDOW = { width: 320, height: 568, fontScale: 1 };
export const LARGE_TEXT_WINDOW = { width: 390, height: 844, fontScale: 2 };

/** Changes the window's dimensions until the end of the test. */
export function setWindow(changes) {
  act(() => Dimensions.set({ window: { ...DEFAULT_WINDOW, ...changes } }));
}

afterEach(() => setWindow({}));
