import type { ParseKeys } from 'i18next';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/common/EmptyState';
import { QueryContent } from '@/components/common/QueryContent';
import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { StayForm } from '@/components/stay/StayForm';
import { useScreenQuery } from '@/hooks/useScreenQuery';
import type { ScreenProps, StackRoutes } from '@/navigation/routes';
import { readStayFormRecords } from '@/services/stay/stayFormService';

function getTitleKey({ stayId, isExtension }: StackRoutes['StayForm']): ParseKeys {
  if (isExtension) return 'stays.extendStay';
  return stayId ? 'stays.form.editTitle' : 'stays.newStay';
}

export function StayFormScreen({ route, navigation }: ScreenProps<'StayForm'>) {
  const { t } = useTranslation();
  const title = t(getTitleKey(route.params));
  // The form takes its values once, so `route.key` keeps it from starting on cached data.
  const query = useScreenQuery(['stayForm', route.key], (scope) =>
    readStayFormRecords(scope, route.params)
  );

  return (
    <QueryContent query={query} fallbackHeader={<ScreenHeader title={title} />}>
      {(records) => {
        const header = <ScreenHeader title={title} subtitle={records.client.ownerName} />;
        if (records.pets.length > 0) {
          return (
            <StayForm records={records} header={header} isNewClient={route.params.isNewClient} />
          );
        }
        return (
          <Screen header={header}>
            <EmptyState
              illustration="noClients"
              title={t('stays.form.noPets.title')}
              message={t('stays.form.noPets.message')}
              action={{
                label: t('clients.editClient'),
                onPress: () => navigation.replace('ClientForm', { clientId: records.client.id }),
              }}
            />
          </Screen>
        );
      }}
    </QueryContent>
  );
}
