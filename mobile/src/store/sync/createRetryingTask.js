const RETRY_DELAYS_MS = [5_000, 30_000, 300_000, 3_600_000];

/** 5 s, 30 s, 5 min, then hourly. */
export const getRetryDelay = (failureCount) =>
  RETRY_DELAYS_MS[Math.min(failureCount, RETRY_DELAYS_MS.length) - 1];

/**
 * Runs `task` one call at a time, and again on the retry schedule after a failure for which
 * `shouldRetry()` holds.
 */
export default function createRetryingTask(task, shouldRetry) {
  let currentRun = null;
  let nextRun = null;
  let retryTimer = null;
  let failureCount = 0;

  function cancelRetry() {
    clearTimeout(retryTimer);
    retryTimer = null;
  }

  async function runTask() {
    cancelRetry();
    try {
      await task();
      failureCount = 0;
    } catch (error) {
      if (shouldRetry()) {
        failureCount += 1;
        retryTimer = setTimeout(request, getRetryDelay(failureCount));
      }
      throw error;
    } finally {
      currentRun = null;
    }
  }

  /** Settles with a run that starts after this call. Calls made during a run share the next one. */
  function run() {
    if (nextRun) return nextRun;
    if (!currentRun) {
      currentRun = runTask();
      return currentRun;
    }
    const startNextRun = () => {
      nextRun = null;
      return run();
    };
    nextRun = currentRun.then(startNextRun, startNextRun);
    return nextRun;
  }

  /** Like `run`, for callers that leave a failure to the retry schedule. */
  function request() {
    run().catch(() => {});
  }

  return { run, request, cancelRetry };
}
