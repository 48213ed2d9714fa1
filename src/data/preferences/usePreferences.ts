import type {LanguagePreference} from '@/i18n';
import type {ThemePreference} from '@/theme';

import {useAppDispatch, useAppSelector} from '../store/hooks';
import {applyLanguage, getPreferredLanguage} from './applyLanguage';
import {preferencesChanged, preferencesSlice} from './preferencesSlice';

export function usePreferences() {
  const dispatch = useAppDispatch();
  const preferences = useAppSelector(preferencesSlice.selectSlice);
  return {
    ...preferences,
    language: getPreferredLanguage(preferences.languagePreference),
    setThemePreference(themePreference: ThemePreference): void {
      dispatch(preferencesChanged({themePreference}));
    },
    setLanguagePreference(languagePreference: LanguagePreference): void {
      dispatch(applyLanguage(languagePreference));
      dispatch(preferencesChanged({languagePreference}));
    },
  };
}
