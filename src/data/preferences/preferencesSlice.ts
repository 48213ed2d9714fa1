import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

import type {LanguagePreference} from '@/i18n';
import type {ThemePreference} from '@/theme';

interface PreferencesState {
  themePreference: ThemePreference;
  languagePreference: LanguagePreference;
}

const initialState: PreferencesState = {
  themePreference: 'system',
  languagePreference: 'system',
};

/** Settings of the phone. They are kept after sign-out. */
export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    preferencesChanged: (
      state,
      {payload}: PayloadAction<Partial<PreferencesState>>,
    ) => ({...state, ...payload}),
  },
});

export const {preferencesChanged} = preferencesSlice.actions;
