import { MAX_ACCURACY_M } from '../../constants/checkIn';

export const SAMPLE_TIMEOUT_MS = 15_000;

/**
 * Samples GPS until a fix is within MAX_ACCURACY_M. After SAMPLE_TIMEOUT_MS or a provider error it
 * resolves with the most accurate fix so far, or with null when there was none.
 *
 * @param {import('./locationService').LocationService} location
 * @returns {Promise<import('./locationService').Position | null>}
 */
export async function samplePosition(location) {
  let bestPosition = null;
  let timer;
  let stopWatch;

  await new Promise((resolve) => {
    timer = setTimeout(resolve, SAMPLE_TIMEOUT_MS);
    stopWatch = location.watchPosition({
      distanceIntervalM: 0,
      onError: () => resolve(),
      onPosition: (position) => {
        if (!bestPosition || position.accuracyM < bestPosition.accuracyM) bestPosition = position;
        if (position.accuracyM <= MAX_ACCURACY_M) resolve();
      },
    });
  });

  clearTimeout(timer);
  stopWatch();
  return bestPosition;
}
