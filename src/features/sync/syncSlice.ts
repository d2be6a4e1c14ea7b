import {type PayloadAction, createSlice} from '@reduxjs/toolkit';
import {INITIAL_SYNC_STATUS, type SyncStatus} from '../../sync/syncEngine';

export const syncSlice = createSlice({
  name: 'sync',
  initialState: INITIAL_SYNC_STATUS,
  reducers: {
    setSyncStatus: (_state, {payload}: PayloadAction<SyncStatus>) => payload,
  },
  selectors: {selectIsRestored: state => state.isRestored},
});

export const {setSyncStatus} = syncSlice.actions;
export const {selectIsRestored} = syncSlice.selectors;
