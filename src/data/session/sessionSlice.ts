import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

import {type Account, api} from '../api';

/** An `expired` session needs a new sign-in, and keeps its account's cache and offline queue. */
export type SessionStatus = 'signedOut' | 'signedIn' | 'expired';

interface SessionState {
  status: SessionStatus;
  account: Account | null;
}

const initialState: SessionState = {status: 'signedOut', account: null};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionStarted: (_state, {payload}: PayloadAction<Account>) => ({
      status: 'signedIn' as const,
      account: payload,
    }),
    sessionExpired(state) {
      state.status = state.account ? 'expired' : 'signedOut';
    },
    /** Every slice that holds data of the account resets on this action. */
    sessionEnded: () => initialState,
  },
  extraReducers: builder =>
    builder.addMatcher(
      api.endpoints.getAccount.matchFulfilled,
      (state, {payload}) => {
        if (state.account?.id === payload.id) {
          state.account = payload;
        }
      },
    ),
  selectors: {
    selectSessionStatus: state => state.status,
    selectAccount: state => state.account,
    selectSignedInAccountId: state =>
      state.status === 'signedIn' ? state.account?.id : undefined,
  },
});

export const {sessionStarted, sessionExpired, sessionEnded} =
  sessionSlice.actions;
export const {selectSessionStatus, selectAccount, selectSignedInAccountId} =
  sessionSlice.selectors;
