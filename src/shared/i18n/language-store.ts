import AsyncStorage from '@react-native-async-storage/async-storage';
import { useLocales } from 'expo-localization';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { resolveLocale, type Locale } from './locales';

type LanguagePreference = Locale | 'device';

export const useLanguageStore = create<{ preference: LanguagePreference }>()(
  persist((): { preference: LanguagePreference } => ({ preference: 'device' }), {
    name: 'language',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

export function selectLanguage(preference: LanguagePreference) {
  useLanguageStore.setState({ preference });
}

/** The locale of the interface: the one chosen in Settings, or else the device's. */
export function useLocale(): Locale {
  const preference = useLanguageStore((state) => state.preference);
  const deviceTags = useLocales().map(({ languageTag }) => languageTag);
  return preference === 'device' ? resolveLocale(deviceTags) : preference;
}
