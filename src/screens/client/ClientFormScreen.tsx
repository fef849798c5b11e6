import { useTranslation } from 'react-i18next';

import { ClientForm } from '@/components/client/form/ClientForm';
import { QueryContent } from '@/components/common/QueryContent';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { useScreenQuery } from '@/hooks/useScreenQuery';
import type { ScreenProps } from '@/navigation/routes';
import { readClientProfile } from '@/services/client/clientService';

function SavedClientForm({ clientId, routeKey }: { clientId: string; routeKey: string }) {
  const { t } = useTranslation();
  // The form takes its values once, so `routeKey` keeps it from starting on cached data.
  const query = useScreenQuery(['clientForm', routeKey], (scope) =>
    readClientProfile(scope, clientId)
  );

  return (
    <QueryContent query={query} fallbackHeader={<ScreenHeader title={t('clients.editClient')} />}>
      {(profile) => <ClientForm profile={profile} />}
    </QueryContent>
  );
}

export function ClientFormScreen({ route }: ScreenProps<'ClientForm'>) {
  const { clientId } = route.params;
  if (!clientId) return <ClientForm profile={null} />;
  return <SavedClientForm clientId={clientId} routeKey={route.key} />;
}
