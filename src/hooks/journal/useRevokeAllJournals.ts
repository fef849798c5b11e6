import { useTranslation } from 'react-i18next';

import { useAccountMutation } from '../useAccountMutation';

import { useAccountScope } from '@/providers/AccountScopeContext';
import { useDialog } from '@/providers/DialogProvider';
import { useToast } from '@/providers/ToastProvider';
import { syncJournals } from '@/services/journal/journalWorker';
import { countPendingRevocations, revokeAllJournals } from '@/services/journal/revocationService';

/** Returns the function that asks for confirmation, then revokes every journal of the account. */
export function useRevokeAllJournals(): () => Promise<void> {
  const { t } = useTranslation();
  const scope = useAccountScope();
  const { confirmAction } = useDialog();
  const { showToast } = useToast();
  const { mutateAsync } = useAccountMutation(revokeAllJournals, {
    async onSuccess() {
      await syncJournals(scope);
      if (countPendingRevocations(scope) === 0) showToast({ message: t('journal.revokeAll.done') });
      else showToast({ tone: 'warning', message: t('journal.revokeAll.pending') });
    },
  });

  return async () => {
    const isConfirmed = await confirmAction({
      icon: 'unlink',
      tone: 'danger',
      title: t('journal.revokeAll.title'),
      message: t('journal.revokeAll.message'),
      confirmLabel: t('journal.revokeAll.confirm'),
    });
    if (isConfirmed) await mutateAsync();
  };
}
