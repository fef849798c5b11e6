import { buildJournalContent } from './journalContent';
import { findActiveLink, storeServerLink } from './linkService';
import { sendRevocation } from './revocationService';
import { runJournalTask } from './runJournalTask';
import { sendSnapshot } from './uploadService';
import { refreshAccount, syncAccount } from '../account/accountService';
import { hasUnsyncedProfileChanges } from '../account/profileService';
import type { AccountScope } from '../accountScope';

import { ApiError } from '@/api/apiError';
import { createLink } from '@/api/generated';
import { findJournal, updateJournal, upsertJournal } from '@/database/queries/journalQueries';
import { hasRevocation } from '@/database/queries/revocationQueries';
import { getSitter } from '@/database/queries/sitterQueries';
import { findStay } from '@/database/queries/stayQueries';
import { canCreateLink, type Journal } from '@/domain/journal';
import { hasProAccess } from '@/domain/planRules';
import { isActiveScope } from '@/store/sessionStore';

export interface ShareResult {
  /** `cancelled` means that the stay was deleted or its journal revoked in the meantime. */
  status: 'shared' | 'cancelled' | 'pro_required' | 'stay_expired' | 'conflict' | 'rejected';
}

/** Returns null once a deletion, a revocation or a sign-out has cancelled the share. */
function findRequestedJournal(scope: AccountScope, stayId: string): Journal | null {
  if (!isActiveScope(scope) || hasRevocation(scope.database, stayId)) return null;
  const journal = findJournal(scope.database, stayId);
  return journal?.isShareRequested ? journal : null;
}

async function publishJournal(scope: AccountScope, stayId: string): Promise<ShareResult> {
  // Otherwise the server would return the link that the sitter has revoked.
  await sendRevocation(scope, stayId);

  const content = await buildJournalContent(scope, stayId);
  const journal = findRequestedJournal(scope, stayId);
  if (!content || !journal) return { status: 'cancelled' };

  const uploadStatus = await sendSnapshot(scope, journal, content);
  if (!findRequestedJournal(scope, stayId)) return { status: 'cancelled' };
  if (uploadStatus !== 'uploaded') return { status: uploadStatus };

  updateJournal(scope.database, stayId, { hasUnconfirmedLink: true });
  const { data: link } = await createLink({ client: scope.apiClient, path: { stay_id: stayId } });
  if (!findRequestedJournal(scope, stayId)) return { status: 'cancelled' };
  storeServerLink(scope, stayId, link);
  return { status: 'shared' };
}

/**
 * Gives the stay an active link; the journal worker then uploads the photos. A stay that already
 * has one needs no network.
 */
export async function shareJournal(scope: AccountScope, stayId: string): Promise<ShareResult> {
  const { database, clock } = scope;
  const stay = findStay(database, stayId);
  if (!stay) return { status: 'cancelled' };
  if (!hasProAccess(getSitter(database), clock.getCurrentTime())) return { status: 'pro_required' };
  if (findActiveLink(scope, stayId)) return { status: 'shared' };
  if (!canCreateLink(stay, clock.getCurrentTime())) return { status: 'stay_expired' };

  upsertJournal(database, stayId, { isShareRequested: true, failedPhotoIds: [] });
  try {
    // The page and its link preview take the business name and logo from the server's account.
    if (hasUnsyncedProfileChanges(scope)) await syncAccount(scope);
    return await runJournalTask(scope, () => publishJournal(scope, stayId));
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    if (error.code === 'journal_expired') {
      updateJournal(database, stayId, { hasUnconfirmedLink: false });
      return { status: 'stay_expired' };
    }
    if (error.code !== 'pro_required') throw error;
    await refreshAccount(scope);
    return { status: 'pro_required' };
  }
}
