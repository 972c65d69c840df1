const listeners = new Set();
let offsetMs = 0;

/** The current time on the server's clock in Unix milliseconds, by the last known offset. */
export function getServerTime() {
  return Date.now() + offsetMs;
}

/** The server's clock minus the device's clock, in milliseconds. */
export function getClockOffset() {
  return offsetMs;
}

export function setClockOffset(nextOffsetMs) {
  offsetMs = nextOffsetMs;
  listeners.forEach((listener) => listener(offsetMs));
}

export function subscribeToClockOffset(listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}
