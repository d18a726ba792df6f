import { patchAccount, postVerifyPassword } from '../../api/account';
import { selectUser } from '../session/slice';
import { readLockRecord, writeLockRecord } from './lockRecord';
import { addFailure, canAttemptPin, hashPin, isMatchingPin, NO_FAILURES } from './pin';
import { beginChallenge, selectLockRecord, updateLock } from './slice';

/** Locks unless `isPasswordVerified`. A failed read gives the status 'loadFailed', never no lock. */
export function loadLock({ isPasswordVerified = false } = {}) {
  return async (dispatch, getState, { services }) => {
    const userId = selectUser(getState()).id;
    const record = await readLockRecord(services, userId).catch(() => null);
    if (selectUser(getState())?.id !== userId) return;
    if (!record) {
      dispatch(updateLock({ status: 'loadFailed' }));
      return;
    }
    dispatch(updateLock({ userId, record }));
    if (!isPasswordVerified || services.appState.getCurrent() === 'background') {
      dispatch(beginChallenge());
    }
    dispatch(updateLock({ status: 'ready' }));
  };
}

/**
 * Stores the fields that `getFields(record)` returns, one change at a time, and only then updates
 * the state. Resolves to false, and writes nothing, if it returns null.
 */
function changeRecord(getFields) {
  return (dispatch, getState, { services, enqueueLockWrite }) => {
    const { userId } = getState().lock;
    const isSameAccount = () => userId !== null && getState().lock.userId === userId;
    return enqueueLockWrite(async () => {
      const storedRecord = selectLockRecord(getState());
      const fields = isSameAccount() && getFields(storedRecord);
      if (!fields) return false;
      const record = { ...storedRecord, ...fields };
      await writeLockRecord(services, userId, record);
      if (isSameAccount()) dispatch(updateLock({ record }));
      return true;
    });
  };
}

/** Tells the server whether the lock is on, if it has not been told. It never rejects. */
export function mirrorLock() {
  return async (dispatch, getState, { api }) => {
    const { isEnabled, isMirrored } = selectLockRecord(getState());
    if (isMirrored) return;
    try {
      await patchAccount(api, { appLock: isEnabled });
      await dispatch(changeRecord((record) => ({ isMirrored: record.isEnabled === isEnabled })));
    } catch {
      // `isMirrored` stays false, so the next sync repeats the request.
    }
  };
}

function configureLock(fields) {
  return async (dispatch) => {
    await dispatch(changeRecord(() => ({ ...fields, ...NO_FAILURES, isMirrored: false })));
    dispatch(mirrorLock());
  };
}

/** Turns the lock on with the phone's own check, which replaces any PIN. */
export const enableDeviceLock = () => configureLock({ isEnabled: true, pin: null });

export const disableLock = () => configureLock({ isEnabled: false, pin: null });

/** Turns the lock on with a PIN, which replaces biometrics and the phone's passcode. */
export function setPin(digits) {
  return async (dispatch, _getState, { services }) =>
    dispatch(configureLock({ isEnabled: true, pin: await hashPin(services, digits) }));
}

/** A failed write leaves too high a count, which is no reason to refuse a correct answer. */
const clearFailures = (dispatch) => dispatch(changeRecord(() => NO_FAILURES)).catch(() => {});

/**
 * Resolves to whether `digits` is the PIN, and to false during a delay. The attempt is stored as
 * a failure before the comparison, so that ending the process cannot leave it uncounted.
 */
export function verifyPin(digits) {
  return async (dispatch, getState, { services }) => {
    const { pin } = selectLockRecord(getState());
    const isCounted = await dispatch(
      changeRecord((record) => (canAttemptPin(record) ? addFailure(record) : null)),
    );
    if (!isCounted || !(await isMatchingPin(services, pin, digits))) return false;
    await clearFailures(dispatch);
    return true;
  };
}

/** Ends any PIN delay. Rejects with an ApiError unless `password` is the account's. */
export function verifyPassword(password) {
  return async (dispatch, _getState, { api }) => {
    await postVerifyPassword(api, password);
    await clearFailures(dispatch);
  };
}
