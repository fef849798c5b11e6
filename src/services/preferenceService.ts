import type { AppDependencies } from './dependencies';

import { i18n, selectLanguage } from '@/i18n/i18n';
import { usePreferenceStore, type Preferences } from '@/store/preferenceStore';

const PREFERENCES_KEY = 'preferences';

async function applyPreferences(
  { deviceLocale, systemAppearance }: AppDependencies,
  preferences: Preferences
): Promise<void> {
  usePreferenceStore.setState(preferences);
  systemAppearance.setColorScheme(preferences.appearance);
  await i18n.changeLanguage(
    selectLanguage([preferences.language, ...deviceLocale.getLanguageCodes()])
  );
}

export async function loadPreferences(dependencies: AppDependencies): Promise<void> {
  const storedJson = await dependencies.preferenceStorage.getItem(PREFERENCES_KEY);
  await applyPreferences(dependencies, {
    ...usePreferenceStore.getInitialState(),
    ...JSON.parse(storedJson ?? '{}'),
  });
}

export async function updatePreferences(
  dependencies: AppDependencies,
  changes: Partial<Preferences>
): Promise<void> {
  const preferences = { ...usePreferenceStore.getState(), ...changes };
  await dependencies.preferenceStorage.setItem(PREFERENCES_KEY, JSON.stringify(preferences));
  await applyPreferences(dependencies, preferences);
}
