import type { JournalContent } from './journalContent';
import { storeServerLink } from './linkService';
import type { AccountScope } from '../accountScope';

import { ApiError } from '@/api/apiError';
import { uploadPhoto, uploadSnapshot, type SnapshotReceipt } from '@/api/generated';
import { REQUEST_TIMEOUT_MS, UPLOAD_TIMEOUT_MS } from '@/api/httpClient';
import { createUploadOptions } from '@/api/uploadOptions';
import {
  clearRemoteKeys,
  findJournal,
  listPhotosWithoutRemoteKey,
  setRemoteKeys,
  updateJournal,
  type PhotoFile,
} from '@/database/queries/journalQueries';
import type { Journal } from '@/domain/journal';

/** A larger snapshot can need more than the default timeout on a slow uplink. */
const MAX_SMALL_SNAPSHOT_VISIT_COUNT = 100;

/** 401 and 403 concern the account, so the same content can be accepted later. */
function isPermanentRefusal(error: unknown): error is ApiError {
  return (
    error instanceof ApiError && !error.isTemporary && error.status !== 401 && error.status !== 403
  );
}

function storeSnapshotReceipt(
  scope: AccountScope,
  { stayId, snapshot, snapshotHash, visits }: JournalContent,
  receipt: SnapshotReceipt
): void {
  const photoKeys = snapshot.visits.flatMap((visit) => visit.photos.map((photo) => photo.key));
  storeServerLink(scope, stayId, receipt.link);
  scope.database.transaction((transaction) => {
    setRemoteKeys(transaction, photoKeys);
    clearRemoteKeys(transaction, receipt.missingPhotoKeys);
    updateJournal(transaction, stayId, {
      uploadedSnapshotHash: snapshotHash,
      uploadedVisitHashes: visits.map((visit) => visit.hash),
      rejectedSnapshotHash: null,
      conflictingRevision: null,
    });
  });
}

/** Stores a permanent refusal in the journal. Rejects on any other failure. */
export async function sendSnapshot(
  scope: AccountScope,
  journal: Journal,
  content: JournalContent
): Promise<'uploaded' | 'conflict' | 'rejected'> {
  const { database, apiClient: client } = scope;
  const { stayId, snapshot, snapshotHash } = content;
  const isChanged = snapshotHash !== journal.sentSnapshotHash;
  const hasConflict = journal.conflictingRevision !== null;
  const isUnacknowledged =
    journal.sentSnapshotHash !== null && journal.uploadedSnapshotHash === null;
  // Repeated increments would let a restored backup overtake the server without confirmation.
  const isNewRevision = isChanged && !hasConflict && !isUnacknowledged;
  const revision = isNewRevision ? journal.revision + 1 : journal.revision;
  // Stored first, because the server can apply a request whose response is lost.
  updateJournal(database, stayId, {
    revision,
    sentSnapshotHash: snapshotHash,
    uploadedSnapshotHash: null,
  });

  try {
    const isSmall = snapshot.visits.length <= MAX_SMALL_SNAPSHOT_VISIT_COUNT;
    const { data: receipt } = await uploadSnapshot({
      client,
      path: { stay_id: stayId },
      body: { ...snapshot, revision },
      timeout: isSmall ? REQUEST_TIMEOUT_MS : UPLOAD_TIMEOUT_MS,
    });
    storeSnapshotReceipt(scope, content, receipt);
    return 'uploaded';
  } catch (error) {
    if (!isPermanentRefusal(error)) throw error;
    if (error.currentRevision === revision && isUnacknowledged && !hasConflict) {
      // The server applied the earlier request with this revision, whose response was lost.
      return sendSnapshot(scope, { ...journal, sentSnapshotHash: null }, content);
    }
    if (error.code === 'stale_revision') {
      updateJournal(database, stayId, { conflictingRevision: error.currentRevision });
      return 'conflict';
    }
    updateJournal(database, stayId, { rejectedSnapshotHash: snapshotHash });
    return 'rejected';
  }
}

export function listPendingPhotos({ database }: AccountScope, journal: Journal): PhotoFile[] {
  const failedPhotoIds = new Set(journal.failedPhotoIds);
  return listPhotosWithoutRemoteKey(database, journal.stayId).filter(
    (photo) => !failedPhotoIds.has(photo.id)
  );
}

function markPhotoFailed({ database }: AccountScope, stayId: string, photoId: string): 'failed' {
  const failedPhotoIds = findJournal(database, stayId)?.failedPhotoIds ?? [];
  updateJournal(database, stayId, { failedPhotoIds: [...failedPhotoIds, photoId] });
  return 'failed';
}

/** Stores a permanent failure in the journal. Rejects on any other failure. */
export async function sendPhoto(
  scope: AccountScope,
  stayId: string,
  { id, localUri }: PhotoFile
): Promise<'uploaded' | 'failed'> {
  const { database, fileStorage, apiClient: client } = scope;
  // Android reports the upload of a missing file as a network error, which would be retried.
  if (!fileStorage.hasFile(localUri)) return markPhotoFailed(scope, stayId, id);

  try {
    const formData = await fileStorage.createUploadBody(localUri, 'image/jpeg');
    await uploadPhoto({ client, path: { key: id }, ...createUploadOptions(formData) });
  } catch (error) {
    if (isPermanentRefusal(error)) return markPhotoFailed(scope, stayId, id);
    throw error;
  }
  setRemoteKeys(database, [id]);
  return 'uploaded';
}

/** Makes the next snapshot replace the server's newer one. */
export function resolveConflict({ database }: AccountScope, stayId: string): void {
  const revision = findJournal(database, stayId)?.conflictingRevision ?? null;
  if (revision === null) return;
  updateJournal(database, stayId, { revision, sentSnapshotHash: null, conflictingRevision: null });
}

export function clearPermanentFailures({ database }: AccountScope, stayId: string): void {
  updateJournal(database, stayId, { rejectedSnapshotHash: null, failedPhotoIds: [] });
}
