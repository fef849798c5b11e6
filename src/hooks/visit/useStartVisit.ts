import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useLocationCapture } from './useLocationCapture';

import { MAX_STAY_DAYS, MAX_VISITS_PER_STAY } from '@/config/limits';
import { useAccountMutation } from '@/hooks/useAccountMutation';
import { useToast } from '@/providers/ToastProvider';
import { startVisit } from '@/services/visit/startVisitService';

/** Returns the function that starts a visit, or continues the one in progress, and opens its log. */
export function useStartVisit(): (stayId: string) => Promise<void> {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showToast } = useToast();
  const captureLocation = useLocationCapture();
  const { mutateAsync } = useAccountMutation(startVisit);

  return async (stayId) => {
    const result = await mutateAsync(stayId);
    if (result.status === 'refused') {
      const limits = { maxVisits: MAX_VISITS_PER_STAY, maxDays: MAX_STAY_DAYS };
      showToast({ tone: 'warning', message: t(`visit.startRefusals.${result.reason}`, limits) });
      return;
    }
    if (result.status === 'started') captureLocation(result.visitId);
    navigation.navigate('VisitLog', { visitId: result.visitId });
  };
}
