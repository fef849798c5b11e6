import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/common/EmptyState';
import { useAddClient } from '@/hooks/client/useAddClient';

export function NoClientsState() {
  const { t } = useTranslation();
  const addClient = useAddClient();

  return (
    <EmptyState
      illustration="noClients"
      title={t('clients.empty.title')}
      message={t('clients.empty.message')}
      action={{ label: t('clients.empty.action'), onPress: addClient }}
    />
  );
}
