const FIRST_RETRY_DELAY_MS = 2_000;
const MAX_RETRY_DELAY_MS = 30_000;

/**
 * Sends items one at a time, in order, and backs off exponentially after a failure.
 *
 * @param {object} options
 * @param {() => object | undefined} options.getNextItem The next item that can be sent now.
 * @param {(item: object) => Promise<boolean>} options.attempt False when the item must wait.
 * @param {() => void} options.onIdle Called when the lane is empty or has to wait.
 */
export function createLane({ getNextItem, attempt, onIdle }) {
  let isRunning = false;
  let retryDelayMs = FIRST_RETRY_DELAY_MS;
  let retryTimer;

  async function run() {
    if (isRunning) return;
    isRunning = true;
    clearTimeout(retryTimer);
    for (let item = getNextItem(); item; item = getNextItem()) {
      if (!(await attempt(item))) {
        scheduleRetry();
        break;
      }
      retryDelayMs = FIRST_RETRY_DELAY_MS;
    }
    isRunning = false;
    onIdle();
  }

  function scheduleRetry() {
    if (!getNextItem()) return;
    retryTimer = setTimeout(run, retryDelayMs);
    retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
  }

  return { run, cancelRetry: () => clearTimeout(retryTimer) };
}
