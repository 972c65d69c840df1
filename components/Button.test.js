import { fireEvent, render, screen } from '@testing-library/react-native';
import Button from './Button';

test('a button with a disabledReason displays it and ignores presses', () => {
  const onPress = jest.fn();
  render(<Button label="Publish" disabledReason="Add a second stop." onPress={onPress} />);
  fireEvent.press(screen.getByRole('button', { name: 'Publish', disabled: true }));

  expect(screen.getByText('Add a second stop.')).toBeOnTheScreen();
  expect(onPress).not.toHaveBeenCalled();
});

test('a loading button is busy and ignores presses', () => {
  const onPress = jest.fn();
  render(<Button label="Publish" loading onPress={onPress} />);
  fireEvent.press(screen.getByRole('button', { name: 'Publish', busy: true }));

  expect(onPress).not.toHaveBeenCalled();
});
