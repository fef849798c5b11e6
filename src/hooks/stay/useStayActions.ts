import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useAccountMutation } from '@/hooks/useAccountMutation';
import { useDialog } from '@/providers/DialogProvider';
import { useToast } from '@/providers/ToastProvider';
import type { StayOverview } from '@/services/stay/stayDetailService';
import { deleteStay, endStay } from '@/services/stay/stayService';

interface StayActions {
  confirmEndStay: () => Promise<void>;
  confirmDeleteStay: () => Promise<void>;
}

export function useStayActions({ stay, hasVisitInProgress }: StayOverview): StayActions {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { confirmAction } = useDialog();
  const { showToast } = useToast();
  const endMutation = useAccountMutation(endStay);
  const deleteMutation = useAccountMutation(deleteStay, {
    onSuccess() {
      showToast({ message: t('stays.deleted') });
      if (navigation.isFocused()) navigation.goBack();
    },
  });

  return {
    async confirmEndStay() {
      const isConfirmed = await confirmAction({
        icon: 'flag',
        title: t('stays.endDialog.title'),
        message: t(
          hasVisitInProgress ? 'stays.endDialog.messageInProgress' : 'stays.endDialog.message'
        ),
        confirmLabel: t('stays.endStay'),
      });
      if (isConfirmed) endMutation.mutate(stay.id);
    },
    async confirmDeleteStay() {
      const isConfirmed = await confirmAction({
        icon: 'trash',
        tone: 'danger',
        title: t('stays.deleteDialog.title'),
        message: t('stays.deleteDialog.message'),
        confirmLabel: t('common.delete'),
      });
      if (isConfirmed) deleteMutation.mutate(stay.id);
    },
  };
}
