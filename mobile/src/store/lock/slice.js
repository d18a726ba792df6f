import { createSlice, nanoid } from '@reduxjs/toolkit';

import { DEFAULT_RECORD } from './lockRecord';

const initialState = {
  /** 'loading', 'loadFailed' or 'ready'. Nothing of the diary is drawn until it is 'ready'. */
  status: 'loading',
  userId: null,
  record: DEFAULT_RECORD,
  /** The check that covers the app, as `{id, isCancelable, shouldPrompt}`. */
  challenge: null,
  passedChallengeId: null,
  isInForeground: true,
};

const lockSlice = createSlice({
  name: 'lock',
  initialState,
  reducers: {
    updateLock: (state, { payload }) => Object.assign(state, payload),
    resetLock: ({ isInForeground }) => ({ ...initialState, isInForeground }),

    /** A new challenge replaces the current one, and voids any check that is still running. */
    beginChallenge: {
      prepare: ({ isCancelable = false, shouldPrompt = true } = {}) => ({
        payload: { id: nanoid(), isCancelable, shouldPrompt },
      }),
      reducer(state, { payload }) {
        if (state.record.isEnabled) state.challenge = payload;
      },
    },
    passChallenge(state, { payload: challengeId }) {
      if (state.challenge?.id !== challengeId) return;
      state.challenge = null;
      state.passedChallengeId = challengeId;
    },
    cancelChallenge(state) {
      if (state.challenge?.isCancelable) state.challenge = null;
    },
  },
});

export const { beginChallenge, cancelChallenge, passChallenge, resetLock, updateLock } =
  lockSlice.actions;
export default lockSlice.reducer;

export const selectLockStatus = (state) => state.lock.status;
export const selectLockRecord = (state) => state.lock.record;
export const selectIsLockEnabled = (state) => state.lock.record.isEnabled;
export const selectHasPin = (state) => state.lock.record.pin !== null;
export const selectChallenge = (state) => state.lock.challenge;
export const selectIsInForeground = (state) => state.lock.isInForeground;
