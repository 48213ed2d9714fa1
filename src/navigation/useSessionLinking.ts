import type {LinkingOptions} from '@react-navigation/native';
import {useMemo, useRef} from 'react';
import {Linking} from 'react-native';

import {linking} from './linking';
import type {StackParamList} from './types';

/** Defers a link that reaches the running app while signed out, until sign-in. */
export function useSessionLinking(
  isSignedIn: boolean,
): LinkingOptions<StackParamList> {
  const deferredUrl = useRef<string | null>(null);
  return useMemo(
    () => ({
      ...linking,
      subscribe(openUrl) {
        function receiveUrl({url}: {url: string}) {
          deferredUrl.current = isSignedIn ? null : url;
          if (isSignedIn) {
            openUrl(url);
          }
        }

        if (deferredUrl.current !== null) {
          receiveUrl({url: deferredUrl.current});
        }
        const subscription = Linking.addEventListener('url', receiveUrl);
        return () => subscription.remove();
      },
    }),
    [isSignedIn],
  );
}
