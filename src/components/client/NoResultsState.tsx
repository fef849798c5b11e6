import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/common/EmptyState';

export function NoResultsState() {
  const { t } = useTranslation();
  return (
    <EmptyState
      size="compact"
      illustration="noResults"
      title={t('clients.noResults.title')}
      message={t('clients.noResults.message')}
    />
  );
}
