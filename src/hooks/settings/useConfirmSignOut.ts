import { useTranslation } from 'react-i18next';

import { useSignOut } from '../account/useSignOut';
import { usePendingRevocationCount } from '../journal/usePendingRevocationCount';

import { useDialog } from '@/providers/DialogProvider';

/** Warns about pending revocations, which cannot be sent without a session. */
export function useConfirmSignOut(): () => void {
  const { t } = useTranslation();
  const { confirmAction } = useDialog();
  const { mutate: signOut } = useSignOut();
  const count = usePendingRevocationCount();

  async function confirmSignOut(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('settings.signOut.title'),
      confirmLabel: t('settings.signOut.label'),
      ...(count > 0
        ? {
            icon: 'warning',
            tone: 'warning',
            message: t('settings.signOut.pendingRevocations', { count }),
          }
        : { icon: 'log-out-outline', message: t('settings.signOut.message') }),
    });
    if (isConfirmed) signOut();
  }

  return () => void confirmSignOut();
}
