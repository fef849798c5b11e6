import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { MenuButton } from '../common/MenuButton';

import type { SheetAction } from '@/components/common/ActionSheet';
import type { StayStatus } from '@/domain/types';
import { useStayActions } from '@/hooks/stay/useStayActions';
import { useInterfaceLocale } from '@/hooks/useInterfaceLocale';
import { formatDateRange, formatPetNames } from '@/i18n/formatters';
import type { StayOverview } from '@/services/stay/stayDetailService';

interface StayMenuProps {
  overview: StayOverview;
  status: StayStatus;
}

export function StayMenu({ overview, status }: StayMenuProps) {
  const { t } = useTranslation();
  const { language } = useInterfaceLocale();
  const navigation = useNavigation();
  const { confirmEndStay, confirmDeleteStay } = useStayActions(overview);
  const { id: stayId, clientId, startDate, endDate } = overview.stay;

  const actions: SheetAction[] = [
    {
      icon: 'calendar',
      label: t('stays.changeDates'),
      description: t('stays.changeDatesHint'),
      onPress: () => navigation.navigate('StayForm', { clientId, stayId }),
    },
    {
      icon: 'time',
      label: t('stays.addPastVisit'),
      disabled: status === 'planned',
      onPress: () => navigation.navigate('VisitTimes', { stayId }),
    },
    {
      icon: 'repeat',
      label: t('stays.repeatStay'),
      onPress: () => navigation.navigate('StayForm', { clientId, repeatedStayId: stayId }),
    },
    {
      icon: 'person',
      label: t('stays.openClient'),
      onPress: () => navigation.navigate('ClientDetail', { clientId }, { pop: true }),
    },
  ];
  if (status === 'active')
    actions.push({ icon: 'flag', label: t('stays.endStay'), onPress: confirmEndStay });
  actions.push({
    icon: 'trash',
    tone: 'danger',
    label: t('stays.deleteStay'),
    onPress: confirmDeleteStay,
  });

  return (
    <MenuButton
      title={formatPetNames(overview.pets, language)}
      subtitle={formatDateRange(startDate, endDate, language)}
      actions={actions}
    />
  );
}
