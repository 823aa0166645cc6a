import type { Language } from '@kayoeru/contract/language';
import { type PayloadAction, createSlice, nanoid } from '@reduxjs/toolkit';
import { getLocales } from 'expo-localization';

/** What belongs to the phone and not to whoever is signed in on it. */
export interface DeviceState {
  id: string;
  /** Null follows the system. */
  language: Language | null;
}

export const systemLanguage: Language = getLocales()[0].languageCode === 'ja' ? 'ja' : 'en';

export const deviceSlice = createSlice({
  name: 'device',
  initialState: (): DeviceState => ({ id: nanoid(), language: null }),
  reducers: {
    languageChosen: (device, { payload }: PayloadAction<Language>) => {
      device.language = payload;
    },
  },
  selectors: {
    selectDeviceId: (device): string => device.id,
    selectLanguage: (device): Language => device.language ?? systemLanguage,
  },
});

export const { languageChosen } = deviceSlice.actions;
export const { selectDeviceId, selectLanguage } = deviceSlice.selectors;
