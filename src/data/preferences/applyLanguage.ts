import {getLocales} from 'react-native-localize';

import {
  getLanguage,
  type Language,
  type LanguagePreference,
  resolveLanguage,
  setLanguage,
} from '@/i18n';

import {invalidateAllTags} from '../api/tags';
import type {AppThunk} from '../store/types';

export function getPreferredLanguage(preference: LanguagePreference): Language {
  return resolveLanguage(preference, getLocales()[0]?.languageCode ?? 'en');
}

/** Sets the language of `translateMessage`, and refetches the text that the server translates. */
export function applyLanguage(preference: LanguagePreference): AppThunk {
  return dispatch => {
    const language = getPreferredLanguage(preference);
    const isChanged = language !== getLanguage();
    setLanguage(language);
    if (isChanged) {
      dispatch(invalidateAllTags());
    }
  };
}
