import { useTranslation } from 'react-i18next';

import { useInterfaceLocale } from '../useInterfaceLocale';

import { useDependencies } from '@/providers/DependenciesContext';
import { useToast } from '@/providers/ToastProvider';
import { openLegalPage, type LegalPage } from '@/services/settings/legalPageService';

/** Returns the function that opens a legal page in the browser, in the interface language. */
export function useLegalPages(): (page: LegalPage) => Promise<void> {
  const { t } = useTranslation();
  const dependencies = useDependencies();
  const { language } = useInterfaceLocale();
  const { showToast } = useToast();

  return (page) =>
    openLegalPage(dependencies, page, language).catch(() =>
      showToast({ tone: 'danger', message: t('settings.legal.openFailed') })
    );
}
