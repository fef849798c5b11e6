import type { AccountScope } from '../accountScope';
import { eraseAccount } from './erasureService';

import { ApiError } from '@/api/apiError';
import { deleteAccount } from '@/api/generated';
import { getSitter, updateSitter } from '@/database/queries/sitterQueries';
import { MINUTE_MS } from '@/domain/time';

/** How long the server could still be processing a request for which the phone timed out. */
const MAX_DELETION_DURATION_MS = 10 * MINUTE_MS;

/** Deletes the account on the server, then on the phone. A rejection has erased nothing locally. */
export async function requestAccountDeletion(scope: AccountScope): Promise<void> {
  updateSitter(scope.database, { deletionRequestedAt: scope.clock.getCurrentTime() });
  try {
    await deleteAccount({ client: scope.apiClient });
  } catch (error) {
    const isAlreadyDeleted = error instanceof ApiError && error.code === 'account_not_found';
    if (!isAlreadyDeleted) throw error;
  }
  await eraseAccount(scope);
}

/**
 * Call when the server has shown that the account exists. A failed request must not erase this
 * phone's records if the account is later deleted from another phone.
 */
export function clearFailedDeletionRequest({ database, clock }: AccountScope): void {
  const { deletionRequestedAt } = getSitter(database);
  if (deletionRequestedAt === null) return;
  if (clock.getCurrentTime() - deletionRequestedAt > MAX_DELETION_DURATION_MS) {
    updateSitter(database, { deletionRequestedAt: null });
  }
}
