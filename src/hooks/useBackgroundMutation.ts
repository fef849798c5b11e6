import { useAccountMutation } from './useAccountMutation';

import { ApiError } from '@/api/apiError';
import type { AccountScope } from '@/services/accountScope';

function reportUnexpectedError(error: Error): void {
  const isExpected = error instanceof ApiError && (error.isTemporary || error.status === 401);
  if (!isExpected) console.warn('Background synchronization failed', error);
}

/** Returns a stable function that starts `runService`. A failure shows nothing: it runs again later. */
export function useBackgroundMutation<Variables = void>(
  runService: (scope: AccountScope, variables: Variables) => Promise<unknown>
): (variables: Variables) => void {
  return useAccountMutation(runService, {
    meta: { handlesError: true },
    onError: reportUnexpectedError,
  }).mutate;
}
