import type { Journal } from './journal';
import type { SyncState } from './types';

/** `waiting` follows a temporary failure. `failed` is permanent, with nothing else to upload. */
type SyncPhase = 'upToDate' | 'uploading' | 'waiting' | 'paused' | 'conflict' | 'failed';

export interface JournalSyncStatus {
  phase: SyncPhase;
  syncStatesByVisitId: Record<string, SyncState>;
  isSnapshotRejected: boolean;
  uploadedPhotoCount: number;
  pendingPhotoCount: number;
  failedPhotoCount: number;
}

export interface VisitDigest {
  id: string;
  hash: string;
  /** Includes the photos that failed. */
  photoIds: string[];
}

interface SyncInput {
  journal: Journal;
  snapshotHash: string;
  visits: VisitDigest[];
  /** The photos that the server lacks and that have not failed. */
  pendingPhotoIds: Set<string>;
  isPaused: boolean;
  hasTemporaryFailure: boolean;
}

export function needsSnapshotUpload(journal: Journal, snapshotHash: string): boolean {
  return (
    snapshotHash !== journal.uploadedSnapshotHash && snapshotHash !== journal.rejectedSnapshotHash
  );
}

function getPhase(input: SyncInput, hasPermanentFailure: boolean): SyncPhase {
  if (input.isPaused) return 'paused';
  if (input.journal.conflictingRevision !== null) return 'conflict';
  if (needsSnapshotUpload(input.journal, input.snapshotHash) || input.pendingPhotoIds.size > 0)
    return input.hasTemporaryFailure ? 'waiting' : 'uploading';
  return hasPermanentFailure ? 'failed' : 'upToDate';
}

export function deriveSyncStatus(input: SyncInput): JournalSyncStatus {
  const { journal, visits, pendingPhotoIds } = input;
  const uploadedVisitHashes = new Set(journal.uploadedVisitHashes);
  const failedPhotoIds = new Set(journal.failedPhotoIds);
  const isSnapshotRejected = input.snapshotHash === journal.rejectedSnapshotHash;

  function getSyncState({ hash, photoIds }: VisitDigest): SyncState {
    if (photoIds.some((id) => failedPhotoIds.has(id))) return 'failed';
    if (!uploadedVisitHashes.has(hash)) return isSnapshotRejected ? 'failed' : 'local';
    return photoIds.some((id) => pendingPhotoIds.has(id)) ? 'local' : 'uploaded';
  }

  const photoIds = visits.flatMap((visit) => visit.photoIds);
  const pendingPhotoCount = photoIds.filter((id) => pendingPhotoIds.has(id)).length;
  const failedPhotoCount = photoIds.filter((id) => failedPhotoIds.has(id)).length;
  return {
    phase: getPhase(input, isSnapshotRejected || failedPhotoCount > 0),
    syncStatesByVisitId: Object.fromEntries(visits.map((visit) => [visit.id, getSyncState(visit)])),
    isSnapshotRejected,
    uploadedPhotoCount: photoIds.length - pendingPhotoCount - failedPhotoCount,
    pendingPhotoCount,
    failedPhotoCount,
  };
}
