import {createAction, createSlice, type PayloadAction} from '@reduxjs/toolkit';

import {sessionEnded} from '../session/sessionSlice';
import type {QueuedMatch} from './queuedMatch';

interface OfflineQueueState {
  /** A copy of the current account's stored queue, oldest first. */
  matches: QueuedMatch[];
  sendingIds: string[];
}

const initialState: OfflineQueueState = {matches: [], sendingIds: []};

export const flushRequested = createAction('offlineQueue/flushRequested');

export const offlineQueueSlice = createSlice({
  name: 'offlineQueue',
  initialState,
  reducers: {
    queueStored(state, {payload}: PayloadAction<QueuedMatch[]>) {
      state.matches = payload;
    },
    sendStarted(state, {payload: matchId}: PayloadAction<string>) {
      state.sendingIds.push(matchId);
    },
    sendFinished(state, {payload: matchId}: PayloadAction<string>) {
      state.sendingIds = state.sendingIds.filter(id => id !== matchId);
    },
  },
  extraReducers: builder => builder.addCase(sessionEnded, () => initialState),
  selectors: {
    selectQueuedMatches: state => state.matches,
    selectQueuedMatch: (state, matchId: string | undefined) =>
      state.matches.find(({report}) => report.id === matchId),
    selectIsSending: (state, matchId: string) =>
      state.sendingIds.includes(matchId),
    selectHasWaitingMatches: state =>
      state.matches.some(({refusal}) => !refusal),
  },
});

export const {queueStored, sendStarted, sendFinished} =
  offlineQueueSlice.actions;
export const {
  selectQueuedMatches,
  selectQueuedMatch,
  selectIsSending,
  selectHasWaitingMatches,
} = offlineQueueSlice.selectors;
