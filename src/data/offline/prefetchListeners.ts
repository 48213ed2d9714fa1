import {selectSignedInAccountId, sessionStarted} from '../session/sessionSlice';
import type {AppStartListening} from '../store/types';
import {offlineEndpoints} from './offlineEndpoints';

/** Keeps the prefetched queries subscribed during a session, so that invalidation refetches them. */
export function addPrefetchListeners(startListening: AppStartListening): void {
  startListening({
    actionCreator: sessionStarted,
    async effect(_action, {dispatch, condition}) {
      const subscriptions = offlineEndpoints
        .flatMap(({prefetches}) => prefetches)
        .map(subscribe => dispatch(subscribe));
      await condition((_next, state) => !selectSignedInAccountId(state));
      subscriptions.forEach(subscription => subscription.unsubscribe());
    },
  });
}
