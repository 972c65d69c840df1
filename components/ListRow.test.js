import { render, screen } from '@testing-library/react-native';
import { LARGE_TEXT_WINDOW, setWindow, SMALL_WINDOW } from '../test/window';
import ListRow from './ListRow';

test.each([
  ['default', SMALL_WINDOW, 2],
  ['large', LARGE_TEXT_WINDOW, 4],
])('a title in %s text has its own line limit', (_, dimensions, expectedLineCount) => {
  setWindow(dimensions);
  render(<ListRow title="Ateljée Bar Hotel Torni" />);
  expect(screen.getByText(/Torni/).props.numberOfLines).toBe(expectedLineCount);
});
