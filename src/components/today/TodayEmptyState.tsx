import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { NoClientsState } from '@/components/client/NoClientsState';
import { EmptyState } from '@/components/common/EmptyState';

export function TodayEmptyState({ firstClientIds }: { firstClientIds: string[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [clientId, secondClientId] = firstClientIds;
  if (!clientId) return <NoClientsState />;

  return (
    <EmptyState
      illustration="restDay"
      title={t('today.noStays.title')}
      message={t('today.noStays.message')}
      action={
        secondClientId
          ? {
              label: t('today.noStays.chooseClient'),
              onPress: () => navigation.navigate('Tabs', { screen: 'Clients' }),
            }
          : {
              label: t('stays.newStay'),
              icon: 'add',
              onPress: () => navigation.navigate('StayForm', { clientId }),
            }
      }
    />
  );
}
