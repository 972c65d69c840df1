import { listBars } from '../api/bars';
import { generateCrawl } from '../api/generator';
import { getServerTime } from '../api/serverClock';
import { MAX_STOP_COUNT, MIN_STOP_COUNT, SECONDS_PER_STOP, VIBES } from '../constants/vibes';
import { selectCandidates } from '../utils/generatorCandidates';
import { useCrawlMutation } from './useCrawls';
import { useIdempotentRequest } from './useIdempotentRequest';

const NEAR_RADIUS_M = 1500;
const FAR_RADIUS_M = 5000;
const MIN_CANDIDATES_PER_STOP = 2;

async function loadCandidates({ vibe, stopCount, startAt, lat, lon }) {
  const startTime = startAt ? Date.parse(startAt) : getServerTime();
  // Bars are asked for at the middle of the night out, and clubs at its last stop.
  const loadBars = async (kind, radius, stopIndex) => {
    const openAt = new Date(startTime + stopIndex * SECONDS_PER_STOP * 1000).toISOString();
    return (await listBars({ lat, lon, radius, kind, openAt })).items;
  };
  const lastIndex = stopCount - 1;
  const [nearBars, clubs] = await Promise.all([
    loadBars(VIBES[vibe].kinds, NEAR_RADIUS_M, lastIndex / 2),
    vibe === 'clubbing' ? loadBars(['club'], FAR_RADIUS_M, lastIndex) : [],
  ]);
  const bars =
    nearBars.length >= stopCount * MIN_CANDIDATES_PER_STOP
      ? nearBars
      : await loadBars(VIBES[vibe].kinds, FAR_RADIUS_M, lastIndex / 2);
  return selectCandidates({ vibe, bars, clubs });
}

/** A mutation of a GeneratorInput without `bars`, which it chooses. It resolves to the crawl. */
export function useGenerateCrawl() {
  const sendRequest = useIdempotentRequest();
  return useCrawlMutation(async (request) => {
    const bars = await loadCandidates(request);
    return sendRequest(request, (idempotencyKey) =>
      generateCrawl({ ...request, bars }, idempotencyKey),
    );
  });
}

/** "Try another": a mutation of a generated draft that gives it a different plan near its first stop. */
export function useRegenerateCrawl() {
  return useCrawlMutation(async (crawl) => {
    const { lat, lon } = crawl.stops[0].bar;
    const request = {
      replaceCrawlId: crawl.id,
      vibe: crawl.vibe,
      stopCount: Math.min(MAX_STOP_COUNT, Math.max(MIN_STOP_COUNT, crawl.stops.length)),
      startAt: crawl.startAt,
      lat,
      lon,
    };
    return generateCrawl({ ...request, bars: await loadCandidates(request) });
  });
}
