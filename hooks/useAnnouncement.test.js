import { render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import Banner from '../components/Banner';
import TextField from '../components/TextField';

const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');

beforeEach(() => announce.mockClear());

test("a field's error is announced once, when it appears", () => {
  render(<TextField label="Email" value="" />);
  screen.rerender(<TextField label="Email" value="" error="Enter your email." />);
  screen.rerender(<TextField label="Email" value="m" error="Enter your email." />);

  expect(announce.mock.calls).toEqual([['Enter your email.']]);
});

test('only a banner that reports a failure is announced', () => {
  render(<Banner message="Updated 2 min ago" />);
  screen.rerender(<Banner tone="danger" message="That code has expired." />);

  expect(announce.mock.calls).toEqual([['That code has expired.']]);
});
