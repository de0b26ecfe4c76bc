import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {AppearancePreference} from '@shared/constants';
import type {Language} from '@shared/i18n';

export type LanguagePreference = Language | 'system';

interface DisplaySettingsState {
  language: LanguagePreference;
  appearance: AppearancePreference;
}

const initialState: DisplaySettingsState = {
  language: 'system',
  appearance: 'system',
};

/** These settings belong to the device, so they outlive a sign-out. */
export const displaySettingsSlice = createSlice({
  name: 'displaySettings',
  initialState,
  reducers: {
    languageSelected(state, action: PayloadAction<LanguagePreference>) {
      state.language = action.payload;
    },
    appearanceSelected(state, action: PayloadAction<AppearancePreference>) {
      state.appearance = action.payload;
    },
  },
  selectors: {
    selectLanguagePreference: state => state.language,
    selectAppearancePreference: state => state.appearance,
  },
});

export const {languageSelected, appearanceSelected} =
  displaySettingsSlice.actions;
export const {selectLanguagePreference, selectAppearancePreference} =
  displaySettingsSlice.selectors;
