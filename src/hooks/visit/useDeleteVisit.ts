import { useTranslation } from 'react-i18next';

import { useCloseVisitScreens } from './useCloseVisitScreens';

import type { Visit } from '@/domain/types';
import { useAccountMutation } from '@/hooks/useAccountMutation';
import { useDialog } from '@/providers/DialogProvider';
import { useToast } from '@/providers/ToastProvider';
import { deleteVisit } from '@/services/visit/visitLogService';

/** Returns the function that asks, deletes the visit and closes its screens. */
export function useDeleteVisit({ id, status }: Visit): () => Promise<void> {
  const { t } = useTranslation();
  const closeVisitScreens = useCloseVisitScreens();
  const { confirmAction } = useDialog();
  const { showToast } = useToast();
  const { mutateAsync } = useAccountMutation(deleteVisit);

  return async () => {
    const isConfirmed = await confirmAction({
      icon: 'trash',
      tone: 'danger',
      title: t(`visit.removal.${status}.title`),
      message: t('visit.removal.message'),
      confirmLabel: t(`visit.removal.${status}.action`),
    });
    if (!isConfirmed) return;

    await mutateAsync(id);
    closeVisitScreens(id);
    showToast({ message: t(`visit.removal.${status}.success`) });
  };
}
