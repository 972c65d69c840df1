import { fireEvent, render, screen } from '@testing-library/react-native';
import ErrorBoundary from './ErrorBoundary';
import Text from './Text';

test('a render error is reported, and Restart mounts the app again', () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const error = new Error('render failed');
  const Content = jest.fn(() => {
    throw error;
  });
  const onError = jest.fn();
  render(
    <ErrorBoundary onError={onError}>
      <Content />
    </ErrorBoundary>,
  );
  expect(onError).toHaveBeenCalledWith(error);

  Content.mockImplementation(() => <Text>Discover</Text>);
  fireEvent.press(screen.getByRole('button', { name: 'Restart' }));
  expect(screen.getByText('Discover')).toBeOnTheScreen();
});
