import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { MenuButton } from '../common/MenuButton';

import type { Visit } from '@/domain/types';
import { useDeleteVisit } from '@/hooks/visit/useDeleteVisit';

export function VisitMenu({ visit }: { visit: Visit }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requestDeletion = useDeleteVisit(visit);

  return (
    <MenuButton
      title={t('visit.menu.title')}
      actions={[
        {
          icon: 'time',
          label: t('visit.menu.correctTimes'),
          onPress: () =>
            navigation.navigate('VisitTimes', { stayId: visit.stayId, visitId: visit.id }),
        },
        {
          icon: 'trash',
          tone: 'danger',
          label: t(`visit.removal.${visit.status}.action`),
          onPress: requestDeletion,
        },
      ]}
    />
  );
}
