import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/common/Banner';
import { useRetryAction } from '@/hooks/journal/useRetryAction';

export function RevocationBanner({ linkCount }: { linkCount: number }) {
  const { t } = useTranslation();
  const retryAction = useRetryAction();
  return (
    <Banner
      tone="warning"
      icon="link"
      title={t('journal.pendingRevocations.title', { count: linkCount })}
      message={t('journal.pendingRevocations.message', { count: linkCount })}
      action={retryAction}
    />
  );
}
