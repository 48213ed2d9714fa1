import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

import type {PermissionStatus} from '@/services';

interface PermissionState {
  /** Null until the system has been asked for the status. */
  status: PermissionStatus | null;
}

const initialState: PermissionState = {status: null};

export const permissionSlice = createSlice({
  name: 'notificationPermission',
  initialState,
  reducers: {
    permissionRead(state, {payload}: PayloadAction<PermissionStatus>) {
      state.status = payload;
    },
  },
  selectors: {selectPermissionStatus: state => state.status},
});

export const {permissionRead} = permissionSlice.actions;
export const {selectPermissionStatus} = permissionSlice.selectors;
