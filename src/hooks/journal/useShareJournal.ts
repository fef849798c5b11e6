import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useReplaceJournal } from './useReplaceJournal';
import { useAccountMutation } from '../useAccountMutation';

import { useAccountScope } from '@/providers/AccountScopeContext';
import { useToast } from '@/providers/ToastProvider';
import { syncJournals } from '@/services/journal/journalWorker';
import { shareJournal } from '@/services/journal/shareService';

interface ShareControls {
  startShare: () => Promise<void>;
  isSharing: boolean;
}

/** Calls `onShared` once the stay has an active link, and presents every other outcome. */
export function useShareJournal(stayId: string, onShared: () => void): ShareControls {
  const { t } = useTranslation();
  const scope = useAccountScope();
  const navigation = useNavigation();
  const { showToast } = useToast();
  const confirmReplacement = useReplaceJournal(stayId);
  const { mutateAsync, isPending } = useAccountMutation(shareJournal, {
    // The photos start at once, because the sitter is about to leave for another app.
    onSuccess: () => void syncJournals(scope),
  });

  async function startShare(): Promise<void> {
    const { status } = await mutateAsync(stayId);
    if (!navigation.isFocused()) return;

    switch (status) {
      case 'shared':
        return onShared();
      case 'pro_required':
        return navigation.navigate('Paywall', { reason: 'journal' });
      case 'stay_expired':
        return showToast({ tone: 'warning', message: t('journal.states.closed.detail') });
      case 'rejected':
        return showToast({ tone: 'danger', message: t('journal.sync.rejected') });
      case 'conflict':
        if (await confirmReplacement()) await startShare();
    }
  }

  return { startShare, isSharing: isPending };
}
