import {createAction, createSlice, type PayloadAction} from '@reduxjs/toolkit';

export const probeRequested = createAction('connectivity/probeRequested');
export const socketConnected = createAction('connectivity/socketConnected');
export const appForegrounded = createAction('connectivity/appForegrounded');

/** `isOffline` means that the API is unreachable, which includes a Wi-Fi network with no internet. */
export const connectivitySlice = createSlice({
  name: 'connectivity',
  initialState: {isOffline: false},
  reducers: {
    networkChanged(state, {payload: hasNetwork}: PayloadAction<boolean>) {
      state.isOffline ||= !hasNetwork;
    },
    connectionLost(state) {
      state.isOffline = true;
    },
    connectionRestored(state) {
      state.isOffline = false;
    },
  },
  selectors: {selectIsOffline: state => state.isOffline},
});

export const {networkChanged, connectionLost, connectionRestored} =
  connectivitySlice.actions;
export const {selectIsOffline} = connectivitySlice.selectors;
