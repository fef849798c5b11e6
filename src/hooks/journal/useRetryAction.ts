import { useTranslation } from 'react-i18next';

import { useAccountMutation } from '../useAccountMutation';

import { retryJournalSync } from '@/services/journal/journalWorker';

/** Returns the "Retry now" action of a banner. Another failure shows its cause in a toast. */
export function useRetryAction(): { label: string; onPress: () => Promise<void> } {
  const { t } = useTranslation();
  const { mutateAsync } = useAccountMutation(retryJournalSync);
  return { label: t('journal.retryNow'), onPress: () => mutateAsync() };
}
