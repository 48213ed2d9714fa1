import {useSyncExternalStore} from 'react';

import {getLanguage, subscribeToLanguage} from './translate';
import type {Language} from './types';

/** Returns the active language and re-renders the caller when it changes. */
export function useLanguage(): Language {
  return useSyncExternalStore(subscribeToLanguage, getLanguage);
}
