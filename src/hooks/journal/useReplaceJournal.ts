import { useTranslation } from 'react-i18next';

import { useAccountMutation } from '../useAccountMutation';

import { useDialog } from '@/providers/DialogProvider';
import { resolveConflict } from '@/services/journal/uploadService';

/** Returns the function that asks before a newer journal is replaced, and resolves to the answer. */
export function useReplaceJournal(stayId: string): () => Promise<boolean> {
  const { t } = useTranslation();
  const { confirmAction } = useDialog();
  const { mutateAsync } = useAccountMutation(resolveConflict);

  return async () => {
    const isConfirmed = await confirmAction({
      icon: 'swap-horizontal',
      tone: 'danger',
      title: t('journal.replaceDialog.title'),
      message: t('journal.replaceDialog.message'),
      confirmLabel: t('journal.replaceDialog.confirm'),
    });
    if (isConfirmed) await mutateAsync(stayId);
    return isConfirmed;
  };
}
