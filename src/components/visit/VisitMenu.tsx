import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet } from '@/components/common/ActionSheet';
import { IconButton } from '@/components/common/IconButton';
import type { Visit } from '@/domain/types';
import { useDeleteVisit } from '@/hooks/visit/useDeleteVisit';

export function VisitMenu({ visit }: { visit: Visit }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requestDeletion = useDeleteVisit(visit);
  const [isVisible, setIsVisible] = useState(false);

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        aria-label={t('common.moreActions')}
        onPress={() => setIsVisible(true)}
      />
      <ActionSheet
        isVisible={isVisible}
        title={t('visit.menu.title')}
        onClose={() => setIsVisible(false)}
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
    </>
  );
}
