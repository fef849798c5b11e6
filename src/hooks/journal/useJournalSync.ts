import { useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';

import { getJournalQueryKey } from './useJournalQuery';
import { useServerEvents } from './useServerEvents';
import { useBackgroundMutation } from '../useBackgroundMutation';
import { useResumeEffect } from '../useResumeEffect';

import { useAccountScope } from '@/providers/AccountScopeContext';
import { refreshAccount } from '@/services/account/accountService';
import { startJournalWorker, syncJournals } from '@/services/journal/journalWorker';

const MUTATION_DEBOUNCE_MS = 1000;
const TYPING_DEBOUNCE_MS = 3000;

/** Runs the journal worker and the event stream for the duration of the session. */
export function useJournalSync(): void {
  const scope = useAccountScope();
  const queryClient = useQueryClient();
  const refreshPlan = useBackgroundMutation(refreshAccount);
  const startSync = useCallback(() => void syncJournals(scope), [scope]);

  useEffect(() => {
    const queryKey = getJournalQueryKey(scope);
    return startJournalWorker(scope, {
      onLinkChange: () => void queryClient.invalidateQueries({ queryKey }),
      onPause: refreshPlan,
    });
  }, [scope, queryClient, refreshPlan]);

  // No mutation knows about journals: after each one, the worker compares snapshot hashes.
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const unsubscribe = queryClient.getMutationCache().subscribe((event) => {
      if (event.type !== 'updated' || !['success', 'error'].includes(event.action.type)) return;
      const isTyping = event.mutation.meta?.skipsRefetch;
      clearTimeout(timer);
      timer = setTimeout(startSync, isTyping ? TYPING_DEBOUNCE_MS : MUTATION_DEBOUNCE_MS);
    });
    return () => {
      unsubscribe();
      clearTimeout(timer);
    };
  }, [queryClient, startSync]);

  useResumeEffect(startSync);
  useServerEvents();
}
