export { isPredictablePin, MAX_FAILURE_COUNT, PIN_LENGTH } from './pin';
export { default as requireUnlock } from './requireUnlock';
export {
  beginChallenge,
  cancelChallenge,
  passChallenge,
  selectChallenge,
  selectHasPin,
  selectIsInForeground,
  selectIsLockEnabled,
  selectLockRecord,
  selectLockStatus,
} from './slice';
export {
  disableLock,
  enableDeviceLock,
  loadLock,
  setPin,
  verifyPassword,
  verifyPin,
} from './thunks';
