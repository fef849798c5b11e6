import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/common/Banner';
import { usePlan } from '@/hooks/billing/usePlan';
import { useRetryAction } from '@/hooks/journal/useRetryAction';

interface PauseBannerProps {
  title?: string;
  message: string;
}

export function PauseBanner({ title, message }: PauseBannerProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isPro } = usePlan();
  const retryAction = useRetryAction();
  const renewAction = {
    label: t('journal.renewPro'),
    onPress: () => navigation.navigate('Paywall', { reason: 'journal' }),
  };

  return (
    <Banner
      tone="warning"
      title={title}
      message={message}
      action={isPro ? retryAction : renewAction}
    />
  );
}
