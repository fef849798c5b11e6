import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useErrorMessage } from './useErrorMessage';

import { useToast } from '@/providers/ToastProvider';

/** Shows every failed mutation, unless its `meta.handlesError` is set. */
export function useMutationErrorToast(): void {
  const queryClient = useQueryClient();
  const getErrorMessage = useErrorMessage();
  const { showToast } = useToast();

  useEffect(
    () =>
      queryClient.getMutationCache().subscribe((event) => {
        if (event.type !== 'updated' || event.action.type !== 'error') return;
        if (event.mutation.meta?.handlesError) return;
        showToast({ tone: 'danger', message: getErrorMessage(event.action.error) });
      }),
    [queryClient, getErrorMessage, showToast]
  );
}
