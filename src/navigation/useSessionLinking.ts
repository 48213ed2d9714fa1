import {
  getActionFromState,
  getStateFromPath,
  type LinkingOptions,
  type NavigationAction,
  type NavigationContainerRef,
} from '@react-navigation/native';
import {useEffect, useMemo, useRef} from 'react';

import {linking} from './linking';
import type {StackParamList} from './types';

function createLinkAction(path: string): NavigationAction | undefined {
  const state = getStateFromPath(path, linking.config);
  return state && state.routes.at(-1)?.name !== 'SignIn'
    ? getActionFromState(state, linking.config)
    : undefined;
}

/** Defers a link that launches or reaches the app while signed out, until sign-in. */
export function useSessionLinking(
  isSignedIn: boolean,
  navigation: NavigationContainerRef<StackParamList>,
): LinkingOptions<StackParamList> {
  const deferredAction = useRef<NavigationAction>(undefined);

  useEffect(() => {
    if (isSignedIn && deferredAction.current) {
      navigation.dispatch(deferredAction.current);
      deferredAction.current = undefined;
    }
  }, [isSignedIn, navigation]);

  return useMemo(() => {
    function deferLink(path: string): undefined {
      deferredAction.current = createLinkAction(path);
    }

    return isSignedIn ? linking : {...linking, getStateFromPath: deferLink};
  }, [isSignedIn]);
}
