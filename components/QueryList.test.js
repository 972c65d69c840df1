import { useQuery } from '@tanstack/react-query';
import { fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { renderWithProviders } from '../test/render';
import QueryList from './QueryList';
import Text from './Text';

function NameList({ listNames }) {
  const query = useQuery({ queryKey: ['names'], queryFn: listNames });
  return <QueryList query={query} renderItem={({ item }) => <Text>{item}</Text>} />;
}

test('pull to refresh reloads the rows', async () => {
  const listNames = jest.fn().mockResolvedValueOnce(['Mia']).mockResolvedValue(['Jon']);
  await renderWithProviders(<NameList listNames={listNames} />);
  await screen.findByText('Mia');
  fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');

  expect(await screen.findByText('Jon')).toBeOnTheScreen();
});
