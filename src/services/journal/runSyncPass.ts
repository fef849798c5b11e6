import type { JournalContent } from './journalContent';
import { findActiveLink, sendStayEnd } from './linkService';
import { listRevocationTargets, sendRevocation } from './revocationService';
import { runJournalTask } from './runJournalTask';
import {
  isWorkerActive,
  listOutdatedContents,
  publishSyncStatus,
  publishSyncStatuses,
  refreshContents,
  serializeEntitlement,
  updatePause,
  type SyncContext,
} from './syncContext';
import { listPendingPhotos, sendPhoto, sendSnapshot } from './uploadService';

import { ApiError } from '@/api/apiError';
import { findJournal } from '@/database/queries/journalQueries';
import { findStay } from '@/database/queries/stayQueries';
import type { Journal } from '@/domain/journal';
import { needsSnapshotUpload } from '@/domain/journalSyncStatus';

/** The temporary failures of one pass, by stay id or revocation target. */
type ErrorsByTarget = Map<string, unknown>;

/** Returns null when the stay's uploads are revoked, expired, paused or in conflict. */
function findUploadableJournal(context: SyncContext, stayId: string): Journal | null {
  if (context.refusedEntitlement !== null || !findActiveLink(context.scope, stayId)) return null;
  const journal = findJournal(context.scope.database, stayId);
  return journal?.conflictingRevision === null ? journal : null;
}

/** Runs `step` in the request queue. Returns null when it failed or the worker has stopped. */
function runSyncStep<Result>(
  context: SyncContext,
  errors: ErrorsByTarget,
  target: string,
  step: () => Promise<Result>
): Promise<Result | null> {
  return runJournalTask(context.scope, async () => {
    if (!isWorkerActive(context)) return null;
    const entitlement = serializeEntitlement(context.scope);
    try {
      return await step();
    } catch (error) {
      const isUpload = findActiveLink(context.scope, target) !== null;
      if (isUpload && error instanceof ApiError && error.status === 403) {
        if (context.refusedEntitlement === null) context.listener.onPause();
        context.refusedEntitlement = entitlement;
      } else {
        errors.set(target, error);
        context.failedTargets.add(target);
      }
      publishSyncStatuses(context);
      return null;
    }
  });
}

function recordProgress(context: SyncContext, stayId: string): void {
  context.failedTargets.delete(stayId);
  publishSyncStatus(context, stayId);
}

async function syncSnapshot(context: SyncContext, content: JournalContent): Promise<void> {
  const journal = findUploadableJournal(context, content.stayId);
  if (!journal || !needsSnapshotUpload(journal, content.snapshotHash)) return;
  await sendSnapshot(context.scope, journal, content);
  recordProgress(context, content.stayId);
}

/** Shortens the link of an ended stay whose snapshot could not do it. */
async function syncStayEnd(
  { scope, refusedEntitlement }: SyncContext,
  stayId: string
): Promise<void> {
  const stay = findStay(scope.database, stayId);
  if (!stay) return;
  if (stay.endedAt !== null) return sendStayEnd(scope, stayId, stay.endedAt);
  // During a pause, no snapshot tells the server that the end date was moved earlier.
  if (refusedEntitlement !== null && stay.scheduledEndAt <= scope.clock.getCurrentTime())
    return sendStayEnd(scope, stayId, stay.scheduledEndAt);
}

/** Returns null when the stay has no photo to upload. */
async function syncNextPhoto(
  context: SyncContext,
  { stayId, visits }: JournalContent
): Promise<'uploaded' | 'failed' | null> {
  const journal = findUploadableJournal(context, stayId);
  if (!journal) return null;
  // A photo added during the pass waits for its snapshot, through which a revocation deletes it.
  const listedPhotoIds = new Set(visits.flatMap((visit) => visit.photoIds));
  const photo = listPendingPhotos(context.scope, journal).find(({ id }) => listedPhotoIds.has(id));
  if (!photo) return null;

  const status = await sendPhoto(context.scope, stayId, photo);
  recordProgress(context, stayId);
  return status;
}

/** Stops as soon as another pass is requested, since its revocations and snapshots go first. */
async function syncPhotos(
  context: SyncContext,
  errors: ErrorsByTarget,
  contents: JournalContent[]
): Promise<void> {
  let hasFailedPhoto = false;
  for (const content of contents) {
    const { stayId } = content;
    while (!errors.has(stayId) && !context.isPassRequested) {
      const status = await runSyncStep(context, errors, stayId, () =>
        syncNextPhoto(context, content)
      );
      if (status === null) break;
      hasFailedPhoto ||= status === 'failed';
    }
  }
  // The next snapshot removes the placeholders of the failed photos from the page.
  if (hasFailedPhoto) context.isPassRequested = true;
}

/** Sends revocations, then snapshots, then photos. Returns the failures that need a retry. */
export async function runSyncPass(context: SyncContext): Promise<unknown[]> {
  const { scope, listener } = context;
  const errors: ErrorsByTarget = new Map();
  updatePause(context);
  await refreshContents(context);
  publishSyncStatuses(context);
  const contents = listOutdatedContents(context);

  for (const target of listRevocationTargets(scope)) {
    await runSyncStep(context, errors, target, async () => {
      await sendRevocation(scope, target);
      listener.onLinkChange();
    });
  }
  for (const content of contents) {
    const { stayId } = content;
    await runSyncStep(context, errors, stayId, () => syncSnapshot(context, content));
    await runSyncStep(context, errors, stayId, () => syncStayEnd(context, stayId));
    listener.onLinkChange();
  }
  await syncPhotos(context, errors, contents);

  context.failedTargets = new Set(errors.keys());
  return [...errors.values()];
}
