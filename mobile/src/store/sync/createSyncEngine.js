/**
 * Decides when one account syncs and classifies. The two run as separate tasks, so that a backlog
 * of classifications never delays a push.
 */
import ApiError from '../../api/ApiError';
import createClassificationQueue from './createClassificationQueue';
import createLiveConnection from './createLiveConnection';
import createRetryingTask from './createRetryingTask';
import pullChanges from './pullChanges';
import pushChanges, { needsCurrentEpoch } from './pushChanges';
import { updateSyncStatus } from './slice';

export default function createSyncEngine(context) {
  const { store, services, vault, getToken } = context;
  const { network, appState } = services;
  let isStopped = false;
  let hasDeferredNotice = false;
  let unsubscribers = [];

  const canRun = () => !isStopped && network.isOnline();
  /** Time offline, a 401 and a storage error do not count against an entry. */
  const isFailure = (error) => canRun() && error instanceof ApiError && error.status !== 401;

  function setStatus(status) {
    if (!isStopped) store.dispatch(updateSyncStatus(status));
  }

  async function exchangeChanges() {
    if (await vault.read(needsCurrentEpoch)) await pullChanges(context);
    await pushChanges(context);
    const { isNewEpoch } = await pullChanges(context);
    if (isNewEpoch) await exchangeChanges();
  }

  async function runSync() {
    if (!canRun()) throw new ApiError({ code: 'unreachable' });
    hasDeferredNotice = false;
    setStatus({ isSyncing: true });
    try {
      await exchangeChanges();
      if (store.getState().sync.hasFailed) classificationQueue.cancelRetries();
      setStatus({ hasFailed: false });
      classificationQueue.request();
      if (hasDeferredNotice) syncTask.request();
    } catch (error) {
      setStatus({ hasFailed: canRun() });
      if (isFailure(error)) await classificationQueue.recordSyncFailure();
      throw error;
    } finally {
      setStatus({ isSyncing: false, pullProgress: null });
    }
  }

  const syncTask = createRetryingTask(runSync, canRun);
  const classificationQueue = createClassificationQueue(context, {
    canRun,
    isFailure,
    // The server may have classified a newer text than this phone's, which the pull brings.
    onClassified: syncTask.request,
  });
  const liveConnection = createLiveConnection({
    services,
    getToken,
    onOpened: handleLiveConnectionOpened,
    onChanged: handleChangeNotice,
  });

  /** The server answers again, so a failed sync need not wait for its retry. */
  function handleLiveConnectionOpened() {
    if (store.getState().sync.hasFailed) syncTask.request();
  }

  /** A push whose response is lost causes a notice itself, which must not bypass the schedule. */
  function handleChangeNotice() {
    if (store.getState().sync.hasFailed) hasDeferredNotice = true;
    else syncTask.request();
  }

  function resumeSync() {
    setStatus({ isOnline: network.isOnline() });
    if (canRun() && appState.getCurrent() !== 'background') liveConnection.connect();
    else liveConnection.disconnect();
    classificationQueue.cancelRetries();
    syncTask.request();
  }

  function handleAppStateChange(state) {
    if (state === 'active') resumeSync();
    if (state === 'background') liveConnection.disconnect();
    // The system may end the process at any time from here, and a draft may be unwritten.
    if (state !== 'active') vault.flush().catch(() => {});
  }

  function handleNetworkChange(isOnline) {
    if (isOnline !== store.getState().sync.isOnline) resumeSync();
  }

  function start() {
    unsubscribers = [
      network.subscribe(handleNetworkChange),
      appState.subscribe(handleAppStateChange),
    ];
    resumeSync();
  }

  function stop() {
    isStopped = true;
    for (const unsubscribe of unsubscribers) unsubscribe();
    syncTask.cancelRetry();
    classificationQueue.cancelRetries();
    liveConnection.disconnect();
  }

  return { start, stop, requestSync: syncTask.request, syncNow: syncTask.run };
}
