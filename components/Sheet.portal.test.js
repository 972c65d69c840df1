import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { act, render, screen } from '@testing-library/react-native';
import { OpenSheetsProvider } from '../context/OpenSheetsContext';
import Sheet from './Sheet';

// The library's mock has no portal. Jest computes no layout, so the open animation never starts.
jest.mock('@gorhom/bottom-sheet', () => jest.requireActual('@gorhom/bottom-sheet'));

function Providers({ children }) {
  return (
    <OpenSheetsProvider>
      <BottomSheetModalProvider>{children}</BottomSheetModalProvider>
    </OpenSheetsProvider>
  );
}

async function presentSheet(onClose) {
  render(<Sheet visible scroll={false} title="Invite" onClose={onClose} />, { wrapper: Providers });
  await act(() => jest.advanceTimersByTimeAsync(100));
  expect(screen.getByText('Invite')).toBeOnTheScreen();
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a sheet that is hidden before its open animation starts leaves the portal', async () => {
  await presentSheet(jest.fn());

  screen.rerender(<Sheet visible={false} />);

  expect(screen.queryByText('Invite')).toBeNull();
});

test('hiding a sheet does not call onClose', async () => {
  const onClose = jest.fn();
  await presentSheet(onClose);

  screen.rerender(<Sheet visible={false} />);

  expect(onClose).not.toHaveBeenCalled();
});
