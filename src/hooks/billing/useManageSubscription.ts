import { useTranslation } from 'react-i18next';

import { useDependencies } from '@/providers/DependenciesContext';
import { useToast } from '@/providers/ToastProvider';

/** Returns the action that opens the store's subscription settings. */
export function useManageSubscription(): { label: string; onPress: () => Promise<void> } {
  const { t } = useTranslation();
  const { billing } = useDependencies();
  const { showToast } = useToast();

  return {
    label: t('billing.manageSubscription'),
    onPress: () =>
      billing
        .openSubscriptionSettings()
        .catch(() => showToast({ tone: 'danger', message: t('billing.manageFailed') })),
  };
}
