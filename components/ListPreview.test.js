import { fireEvent, render, screen, within } from '@testing-library/react-native';
import { FlatList } from 'react-native';
import { OpenSheetsProvider } from '../context/OpenSheetsContext';
import ListPreview from './ListPreview';
import ListRow from './ListRow';

function renderPreview(itemCount, props) {
  render(
    <ListPreview
      title="Players"
      items={Array.from({ length: itemCount }, (_, index) => `Player ${index + 1}`)}
      previewCount={2}
      getKey={(name) => name}
      getSearchText={(name) => name}
      renderRow={(name, closeSheet) => <ListRow title={name} onPress={closeSheet} />}
      {...props}
    />,
    { wrapper: OpenSheetsProvider },
  );
}

function openSheet(itemCount) {
  renderPreview(itemCount);
  fireEvent.press(screen.getByRole('button', { name: `See all ${itemCount}` }));
}

const listNames = (view) => view.queryAllByText(/^Player \d/).map((text) => text.props.children);
const getList = () => within(screen.UNSAFE_getByType(FlatList));

test('the preview shows the first rows and the pinned ones', () => {
  renderPreview(500, { isPinned: (name) => name === 'Player 77' });

  expect(listNames(screen)).toEqual(['Player 1', 'Player 2', 'Player 77']);
});

test('a list that fits the preview has no See all', () => {
  renderPreview(2);

  expect(screen.queryByText(/^See all/)).toBeNull();
});

test('the sheet of 500 items mounts only the first batch of rows', () => {
  openSheet(500);

  expect(listNames(getList())).toHaveLength(10);
});

test('the sheet of a short list has every row and no search field', () => {
  openSheet(4);

  expect(screen.getByText('Player 4')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Search by name')).toBeNull();
});

test('search finds a row that is not mounted', () => {
  openSheet(500);

  fireEvent.changeText(screen.getByLabelText('Search by name'), ' player 499');

  expect(listNames(getList())).toEqual(['Player 499']);
});

test('a search without a match says so', () => {
  openSheet(500);

  fireEvent.changeText(screen.getByLabelText('Search by name'), 'Mia');

  expect(screen.getByText('Nobody has that name.')).toBeOnTheScreen();
});

test('a row can close the sheet', () => {
  openSheet(500);

  fireEvent.press(getList().getByText('Player 3'));

  expect(screen.queryByText('Players')).toBeNull();
});
