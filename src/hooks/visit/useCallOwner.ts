import { useTranslation } from 'react-i18next';

import { useDependencies } from '@/providers/DependenciesContext';
import { useToast } from '@/providers/ToastProvider';

export function useCallOwner(phone: string): () => Promise<void> {
  const { t } = useTranslation();
  const { urlOpener } = useDependencies();
  const { showToast } = useToast();

  return () =>
    urlOpener
      .openUrl(`tel:${phone}`)
      .catch(() =>
        showToast({ tone: 'danger', message: t('visit.attention.callFailed', { phone }) })
      );
}
