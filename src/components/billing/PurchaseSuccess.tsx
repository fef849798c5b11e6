import { useTranslation } from 'react-i18next';

import { CancelYearlyBanner } from './CancelYearlyBanner';

import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { usePlan } from '@/hooks/billing/usePlan';
import type { PaywallReason } from '@/navigation/routes';

interface PurchaseSuccessProps {
  reason: PaywallReason;
  hasRenewingSubscription: boolean;
  onContinue: () => void;
}

export function PurchaseSuccess({
  reason,
  hasRenewingSubscription,
  onContinue,
}: PurchaseSuccessProps) {
  const { t } = useTranslation();
  const plan = usePlan();

  return (
    <Screen
      background="tinted"
      header={<ScreenHeader title={t('billing.title')} />}
      footer={<Button label={t(`billing.success.actions.${reason}`)} onPress={onContinue} />}
    >
      <EmptyState
        illustration="success"
        title={t('billing.success.title')}
        message={t('billing.success.message')}
      />
      {hasRenewingSubscription && plan.status === 'lifetime' && <CancelYearlyBanner />}
    </Screen>
  );
}
