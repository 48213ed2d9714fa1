import {type PropsWithChildren, useEffect, useState} from 'react';

import {invalidateTags} from '../api/tags';
import {socketConnected} from '../connectivity/connectivitySlice';
import {useIsOffline} from '../connectivity/useIsOffline';
import {selectSignedInAccountId} from '../session/sessionSlice';
import type {StoreDependencies} from '../store/dependencies';
import {useAppDispatch, useAppSelector} from '../store/hooks';
import {RealtimeContext} from './hooks';
import {createRealtimeClient} from './realtimeClient';

interface Props extends PropsWithChildren {
  dependencies: StoreDependencies;
}

/** Holds a socket while an account is signed in and the server is reachable. */
export function RealtimeProvider({dependencies, children}: Props) {
  const dispatch = useAppDispatch();
  const accountId = useAppSelector(selectSignedInAccountId);
  const isOffline = useIsOffline();
  const [client] = useState(() =>
    createRealtimeClient(
      dependencies.services.apiBaseUrl,
      dependencies.tokenManager,
    ),
  );

  useEffect(() => {
    if (!accountId || isOffline) {
      return undefined;
    }
    const subscriptions = [
      client.addListener('connect', () => dispatch(socketConnected())),
      client.addListener<{tags: string[]}>('data:changed', ({tags}) =>
        dispatch(invalidateTags(tags)),
      ),
    ];
    client.connect();
    return () => {
      subscriptions.forEach(unsubscribe => unsubscribe());
      client.disconnect();
    };
  }, [accountId, client, dispatch, isOffline]);

  return <RealtimeContext value={client}>{children}</RealtimeContext>;
}
