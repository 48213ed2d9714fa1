import {type Account, api, type SignIn} from '../api';
import {selectIsOffline} from '../connectivity/connectivitySlice';
import type {AppThunk} from '../store/types';
import {
  selectAccount,
  sessionEnded,
  sessionExpired,
  sessionStarted,
} from './sessionSlice';

/** `purge()` is not used, because redux-persist would write the state in memory back afterwards. */
function eraseAccountState(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, {flushPersistedState}) => {
    dispatch(sessionEnded());
    dispatch(api.util.resetApiState());
    await flushPersistedState();
  };
}

function fetchAccount(): AppThunk<Promise<Account | undefined>> {
  return async dispatch => {
    const {data} = await dispatch(
      api.endpoints.getAccount.initiate(undefined, {subscribe: false}),
    );
    return data;
  };
}

/** Resumes the keychain's session. It waits for the network only if no account is stored. */
export function restoreSession(): AppThunk<Promise<void>> {
  return async (dispatch, getState, {services, tokenManager}) => {
    const hasTokens = await tokenManager.restoreSession().catch(error => {
      services.crashReporter.reportError(error);
      return false;
    });
    const account = hasTokens
      ? (selectAccount(getState()) ?? (await dispatch(fetchAccount())))
      : undefined;
    dispatch(account ? sessionStarted(account) : sessionExpired());
  };
}

export function startSession({
  account,
  accessToken,
  refreshToken,
}: SignIn): AppThunk<Promise<void>> {
  return async (dispatch, getState, {tokenManager}) => {
    // Erased before the tokens are saved, so that a crash cannot pair them with another account's data.
    if (selectAccount(getState())?.id !== account.id) {
      await dispatch(eraseAccountState());
    }
    await tokenManager.openSession({accessToken, refreshToken});
    dispatch(sessionStarted(account));
  };
}

/** Erases the account's tokens, offline queue and cache without contacting the server. */
export function eraseLocalSession(): AppThunk<Promise<void>> {
  return async (dispatch, getState, {tokenManager, queueStorage}) => {
    const account = selectAccount(getState());
    await tokenManager.closeSession();
    if (account) {
      await queueStorage.eraseQueue(account.id);
    }
    await dispatch(eraseAccountState());
  };
}

/** Revokes the session if the server is reachable, then erases the account's local data. */
export function signOut(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (!selectIsOffline(getState())) {
      await dispatch(api.endpoints.signOut.initiate());
    }
    await dispatch(eraseLocalSession());
  };
}
