import { useQuery } from '@tanstack/react-query';
import { fireEvent, screen } from '@testing-library/react-native';
import { apiClient } from '../api/client';
import Button from '../components/Button';
import { mockApi } from './api';
import { renderScreen } from './render';

function SampleScreen({ navigation, route }) {
  const { data: bar } = useQuery({
    queryKey: ['bar'],
    queryFn: async () => (await apiClient.get(`/bars/${route.params.barId}`)).data,
  });
  return bar && <Button label={bar.name} onPress={() => navigation.replace('Next', { bar })} />;
}

test('renderScreen answers requests and follows navigation to any route', async () => {
  mockApi({ 'GET /bars/:barId': ({ params }) => ({ name: `Bar ${params.barId}` }) });
  const { getRoute } = await renderScreen(SampleScreen, { params: { barId: 'n-1' } });
  fireEvent.press(await screen.findByRole('button', { name: 'Bar n-1' }));
  expect(getRoute()).toEqual({ name: 'Next', params: { bar: { name: 'Bar n-1' } } });
});
