import { fireEvent, render, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { OpenSheetsProvider } from '../context/OpenSheetsContext';
import Sheet from './Sheet';

afterEach(() => jest.restoreAllMocks());

test('a hidden sheet renders nothing', () => {
  render(<Sheet visible={false} title="Invite" onClose={jest.fn()} />, {
    wrapper: OpenSheetsProvider,
  });

  expect(screen.queryByText('Invite')).toBeNull();
});

test('the close button calls onClose', () => {
  const onClose = jest.fn();
  render(<Sheet visible title="Invite" onClose={onClose} />, { wrapper: OpenSheetsProvider });
  fireEvent.press(screen.getByRole('button', { name: 'Close' }));

  expect(onClose).toHaveBeenCalledTimes(1);
});

describe('on Android', () => {
  let subscription;

  beforeEach(() => {
    subscription = { remove: jest.fn() };
    jest.replaceProperty(Platform, 'OS', 'android');
    jest.spyOn(BackHandler, 'addEventListener').mockReturnValue(subscription);
  });

  test('the back button calls the latest onClose and is consumed', () => {
    const onClose = jest.fn();
    render(<Sheet visible title="Invite" onClose={jest.fn()} />, { wrapper: OpenSheetsProvider });
    screen.rerender(<Sheet visible title="Invite" onClose={onClose} />);
    const [[, handleBackPress]] = BackHandler.addEventListener.mock.calls;

    expect(handleBackPress()).toBe(true);
    expect(onClose).toHaveBeenCalledTimes(1);
  });

  test('a closed sheet releases the back button', () => {
    render(<Sheet visible title="Invite" onClose={jest.fn()} />, { wrapper: OpenSheetsProvider });
    screen.rerender(<Sheet visible={false} title="Invite" onClose={jest.fn()} />);

    expect(subscription.remove).toHaveBeenCalledTimes(1);
  });
});
