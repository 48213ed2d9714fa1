import {useCallback, useState} from 'react';

import type {Account, SignIn} from '../api';
import {selectQueuedMatches} from '../offlineQueue/offlineQueueSlice';
import {useAppDispatch, useAppSelector} from '../store/hooks';
import {useAsyncSubmit} from '../useSubmit';
import {
  selectAccount,
  selectSessionStatus,
  type SessionStatus,
} from './sessionSlice';
import {signOut, startSession} from './sessionThunks';

export function useSessionStatus(): SessionStatus {
  return useAppSelector(selectSessionStatus);
}

/** Returns the account of a signed-in or expired session. */
export function useOptionalAccount(): Account | null {
  return useAppSelector(selectAccount);
}

/** For signed-in screens. One that renders again during sign-out receives its first account. */
export function useAccount(): Account {
  const currentAccount = useOptionalAccount();
  const [initialAccount] = useState(currentAccount);
  const account = currentAccount ?? initialAccount;
  if (!account) {
    throw new Error('useAccount() was called without a session.');
  }
  return account;
}

export function useSuspension() {
  const account = useOptionalAccount();
  return {
    isSuspended: account?.status === 'suspended',
    reason: account?.suspensionReason ?? null,
  };
}

export function useStartSession() {
  const dispatch = useAppDispatch();
  return useCallback(
    (result: SignIn) => dispatch(startSession(result)),
    [dispatch],
  );
}

export function useSignOut() {
  const dispatch = useAppDispatch();
  const {submit, isSubmitting} = useAsyncSubmit(() => dispatch(signOut()));
  return {
    signOut: () => submit(undefined),
    isSigningOut: isSubmitting,
    unsentMatchCount: useAppSelector(selectQueuedMatches).length,
  };
}
