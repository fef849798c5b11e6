import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/common/Banner';
import type { Visit } from '@/domain/types';

export function OverdueVisitBanner({ visit }: { visit: Visit }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function handlePress() {
    navigation.navigate('VisitTimes', { stayId: visit.stayId, visitId: visit.id });
  }

  return (
    <Banner
      tone="warning"
      icon="alarm"
      message={t('visit.overdue.message')}
      action={{ label: t('visit.overdue.action'), onPress: handlePress }}
    />
  );
}
