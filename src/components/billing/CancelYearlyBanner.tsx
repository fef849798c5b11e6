import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/common/Banner';
import { useManageSubscription } from '@/hooks/billing/useManageSubscription';

export function CancelYearlyBanner() {
  const { t } = useTranslation();
  const manageSubscriptionAction = useManageSubscription();
  return (
    <Banner
      tone="warning"
      icon="card"
      message={t('billing.cancelYearlyReminder')}
      action={manageSubscriptionAction}
    />
  );
}
