import { createSlice } from '@reduxjs/toolkit';

const initialState = { isOnline: true, isSyncing: false, hasFailed: false, pullProgress: null };

const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    updateSyncStatus: (state, { payload }) => Object.assign(state, payload),
    resetSyncStatus: () => initialState,
  },
});

export const { resetSyncStatus, updateSyncStatus } = syncSlice.actions;
export default syncSlice.reducer;
