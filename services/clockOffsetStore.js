import { getClockOffset, setClockOffset, subscribeToClockOffset } from '../api/serverClock';

const OFFSET_KEY = 'clockOffsetMs';
// Every reply moves the offset by a few milliseconds, which is not worth a write.
const MIN_CHANGE_MS = 1_000;

/**
 * Restores the last known server clock offset, so that a tap after an offline restart is still
 * corrected, and stores its changes. Returns a function that stops storing.
 */
export function persistClockOffset({ storage, crashReporter }) {
  let storedOffsetMs = 0;

  async function restoreOffset() {
    storedOffsetMs = Number(await storage.getItem(OFFSET_KEY));
    if (getClockOffset() === 0) setClockOffset(storedOffsetMs);
  }

  restoreOffset().catch(crashReporter.recordError);
  return subscribeToClockOffset((offsetMs) => {
    if (Math.abs(offsetMs - storedOffsetMs) < MIN_CHANGE_MS) return;
    storedOffsetMs = offsetMs;
    storage.setItem(OFFSET_KEY, String(offsetMs)).catch(crashReporter.recordError);
  });
}
