import { createLocationStandIn } from '../../dev/location';
import { SAMPLE_TIMEOUT_MS, samplePosition } from './samplePosition';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('resolves with the first fix within 75 m', async () => {
  const location = createLocationStandIn({ accuracyM: 140 });
  const sample = samplePosition(location);

  await jest.advanceTimersByTimeAsync(4000);
  location.setState({ accuracyM: 75 });

  await expect(sample).resolves.toMatchObject({ accuracyM: 75 });
});

test('resolves with the most accurate fix after 15 s without an accurate one', async () => {
  const location = createLocationStandIn({ accuracyM: 140 });
  const sample = samplePosition(location);

  location.setState({ accuracyM: 90 });
  location.setState({ accuracyM: 200 });
  await jest.advanceTimersByTimeAsync(SAMPLE_TIMEOUT_MS);

  await expect(sample).resolves.toMatchObject({ accuracyM: 90 });
});

test('resolves with null when GPS never answers', async () => {
  const sample = samplePosition(createLocationStandIn({ position: null }));

  await jest.advanceTimersByTimeAsync(SAMPLE_TIMEOUT_MS);

  await expect(sample).resolves.toBeNull();
});

test('stops the watch and the timer after a provider error', async () => {
  const stopWatch = jest.fn();
  const watchPosition = ({ onError }) => {
    onError('unavailable');
    return stopWatch;
  };

  await expect(samplePosition({ watchPosition })).resolves.toBeNull();

  expect(stopWatch).toHaveBeenCalledTimes(1);
  expect(jest.getTimerCount()).toBe(0);
});
