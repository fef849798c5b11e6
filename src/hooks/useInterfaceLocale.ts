import { useTranslation } from 'react-i18next';

import type { FormatLocale } from '@/i18n/formatters';
import { selectLanguage } from '@/i18n/i18n';
import { useDependencies } from '@/providers/DependenciesContext';

/** Returns the locale of the sitter's interface. Output for an owner uses the client's language. */
export function useInterfaceLocale(): FormatLocale {
  const { i18n } = useTranslation();
  const { deviceLocale } = useDependencies();
  return {
    language: selectLanguage([i18n.language]),
    uses24HourClock: deviceLocale.uses24HourClock(),
  };
}
