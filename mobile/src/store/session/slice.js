import { createSlice } from '@reduxjs/toolkit';

import { applyVaultChanges } from '../vaultState';

const sessionSlice = createSlice({
  name: 'session',
  initialState: { status: 'loading', isReturningUser: false, signOutReason: null },
  reducers: {
    updateSession: (state, { payload }) => ({ ...state, ...payload }),
  },
});

export const { updateSession } = sessionSlice.actions;
export default sessionSlice.reducer;

/** @returns {'loading' | 'loadFailed' | 'signedOut' | 'signedIn'} */
export const selectSessionStatus = (state) => state.session.status;

/** Whether this installation has signed in before. */
export const selectIsReturningUser = (state) => state.session.isReturningUser;

/** @returns {null | 'expired' | 'accountDeleted'} */
export const selectSignOutReason = (state) => state.session.signOutReason;

/** Returns null while no vault is open. */
export const selectUser = (state) => (state.vault.user.id ? state.vault.user : null);

export const receiveUser = (user) => applyVaultChanges({ user });
