import { addStop, dropStop, reorderStops, replaceStopBar } from '../api/livePlan';
import { useNearbyBars } from './useBars';
import { useLiveMutation } from './useLiveCrawl';

const SWAP_RADIUS_M = 500;

export const useAddStop = (crawlId) => useLiveMutation((barId) => addStop(crawlId, barId));

export const useDropStop = (crawlId) => useLiveMutation((stopId) => dropStop(crawlId, stopId));

export const useReplaceStopBar = (crawlId) =>
  useLiveMutation(({ stopId, barId }) => replaceStopBar(crawlId, stopId, barId));

export const useReorderStops = (crawlId) =>
  useLiveMutation((stopIds) => reorderStops(crawlId, stopIds));

/** Returns the nearest bar known to be open for the whole of `stop`, else one with unknown hours. */
export function useSwapSuggestion(stop, stops) {
  const { data } = useNearbyBars({
    center: stop.bar,
    radiusM: SWAP_RADIUS_M,
    openAt: stop.arrivalAt,
  });
  const leaveTime = Date.parse(stop.arrivalAt) + stop.minutes * 60_000;
  const bars = data?.items.filter((bar) => !stops.some(({ barId }) => barId === bar.id)) ?? [];
  const staysOpen = ({ openStatus, closesAt }) =>
    openStatus === 'open' && (!closesAt || Date.parse(closesAt) >= leaveTime);
  return bars.find(staysOpen) ?? bars.find((bar) => bar.openStatus === 'unknown');
}
