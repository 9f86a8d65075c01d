import type { Locale } from '@chageun/domain/contracts/common';
import { getLocales } from 'expo-localization';
import { create } from 'zustand';
import { device } from '../device';
import { i18n } from '../i18n';

export type Appearance = 'system' | 'light' | 'dark';

interface Preferences {
  locale: Locale;
  appearance: Appearance;
}

const STORAGE_KEY = 'preferences';

// Whatever the person has not chosen follows the device.
let chosen: Partial<Preferences> = {};

function preferencesNow(): Preferences {
  return { locale: getLocales()[0].languageCode === 'ko' ? 'ko' : 'en', appearance: 'system', ...chosen };
}

export const usePreferences = create<Preferences>(preferencesNow);

export async function applyPreferences(): Promise<void> {
  const preferences = preferencesNow();
  usePreferences.setState(preferences);
  if (i18n.language !== preferences.locale) await i18n.changeLanguage(preferences.locale);
}

export async function restorePreferences(): Promise<void> {
  chosen = JSON.parse((await device().storage.getItem(STORAGE_KEY)) ?? '{}') as Partial<Preferences>;
  await applyPreferences();
}

/** Takes effect at once. The server learns of a new language as soon as it can be reached. */
export async function setPreferences(change: Partial<Preferences>): Promise<void> {
  chosen = { ...chosen, ...change };
  await applyPreferences();
  await device().storage.setItem(STORAGE_KEY, JSON.stringify(chosen));
}
