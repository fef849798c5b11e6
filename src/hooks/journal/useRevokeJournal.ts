import { useTranslation } from 'react-i18next';

import { useAccountMutation } from '../useAccountMutation';

import { useAccountScope } from '@/providers/AccountScopeContext';
import { useDialog } from '@/providers/DialogProvider';
import { syncJournals } from '@/services/journal/journalWorker';
import { revokeJournal } from '@/services/journal/revocationService';

/** Returns the function that asks for confirmation, then revokes the stay's journal. */
export function useRevokeJournal(stayId: string): () => Promise<void> {
  const { t } = useTranslation();
  const scope = useAccountScope();
  const { confirmAction } = useDialog();
  const { mutate } = useAccountMutation(revokeJournal, {
    onSuccess: () => void syncJournals(scope),
  });

  return async () => {
    const isConfirmed = await confirmAction({
      icon: 'unlink',
      tone: 'danger',
      title: t('journal.revokeDialog.title'),
      message: t('journal.revokeDialog.message'),
      confirmLabel: t('journal.revokeDialog.confirm'),
    });
    if (isConfirmed) mutate(stayId);
  };
}
