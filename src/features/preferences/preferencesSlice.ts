import {type PayloadAction, createSlice} from '@reduxjs/toolkit';
import type {Language} from '../../i18n/messages';
import type {PaperWidth, PrinterDevice} from '../../platform/printer';
import type {ColorScheme} from '../../utils/theme';

/** The settings of this phone, whoever is signed in. */
export interface Preferences {
  language: Language | 'system';
  theme: ColorScheme | 'system';
  printerDevice: PrinterDevice | null;
  paperWidth: PaperWidth;
}

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: (): Preferences => ({
    language: 'system',
    theme: 'system',
    printerDevice: null,
    paperWidth: 58,
  }),
  reducers: {
    updatePreferences: (
      state,
      {payload}: PayloadAction<Partial<Preferences>>,
    ) => ({...state, ...payload}),
  },
});

export const {updatePreferences} = preferencesSlice.actions;
