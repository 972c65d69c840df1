import { fireEvent, render, screen } from '@testing-library/react-native';
import Stepper from './Stepper';

test('a step past max is clamped to max', () => {
  const onChange = jest.fn();
  render(<Stepper label="minutes" value={115} min={10} max={120} step={15} onChange={onChange} />);
  fireEvent.press(screen.getByRole('button', { name: 'Increase minutes' }));

  expect(onChange).toHaveBeenCalledWith(120);
});

test('the decrease button is disabled at min', () => {
  render(<Stepper label="par" value={1} min={1} max={6} onChange={jest.fn()} />);

  expect(screen.getByRole('button', { name: 'Decrease par' })).toBeDisabled();
});
