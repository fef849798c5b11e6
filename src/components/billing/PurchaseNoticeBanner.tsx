import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { Banner } from '@/components/common/Banner';
import type { Tone } from '@/config/theme';
import type { PurchaseNotice } from '@/hooks/billing/usePurchase';

const NOTICE_TONES: Record<PurchaseNotice, Tone> = {
  cancelled: 'neutral',
  nothing_to_restore: 'neutral',
  pending: 'info',
  verification_delayed: 'info',
  inactive: 'warning',
  other_account: 'warning',
  invalid: 'danger',
  store_failed: 'danger',
};

export function PurchaseNoticeBanner({ notice }: { notice: PurchaseNotice }) {
  const { t } = useTranslation();
  const title = t(`billing.outcomes.${notice}.title`);

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  return (
    <Banner
      tone={NOTICE_TONES[notice]}
      title={title}
      message={t(`billing.outcomes.${notice}.message`)}
    />
  );
}
