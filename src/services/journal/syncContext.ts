import { buildJournalContent, type JournalContent } from './journalContent';
import { findActiveLink } from './linkService';
import { listPendingPhotos } from './uploadService';
import type { AccountScope } from '../accountScope';

import { findEntitlement } from '@/database/queries/entitlementQueries';
import { findJournal, listActiveLinks } from '@/database/queries/journalQueries';
import { getSitter } from '@/database/queries/sitterQueries';
import { deriveSyncStatus, type JournalSyncStatus } from '@/domain/journalSyncStatus';
import { hasProAccess } from '@/domain/planRules';
import { replaceSyncStatuses, setSyncStatus, useJournalSyncStore } from '@/store/journalSyncStore';
import { isActiveScope } from '@/store/sessionStore';

export interface SyncListener {
  /** A link or the revocation queue may have changed. */
  onLinkChange: () => void;
  /** The server answered 403, so the stored plan may be outdated. */
  onPause: () => void;
}

/** The in-memory state of one journal worker. Losing it loses no pending work. */
export interface SyncContext {
  scope: AccountScope;
  listener: SyncListener;
  contentsByStayId: Map<string, JournalContent>;
  /** The stays and revocation targets whose last request failed temporarily. */
  failedTargets: Set<string>;
  /** The entitlement that the server answered with 403. Uploads are paused while it is set. */
  refusedEntitlement: string | null;
  isPassRequested: boolean;
  isStopped: boolean;
}

export function isWorkerActive({ scope, isStopped }: SyncContext): boolean {
  return !isStopped && isActiveScope(scope);
}

export function serializeEntitlement({ database }: AccountScope): string {
  const { plan, planExpiresAt } = getSitter(database);
  return JSON.stringify([plan, planExpiresAt, findEntitlement(database)]);
}

/** Ends the pause when the entitlement has changed to one that gives Pro. */
export function updatePause(context: SyncContext): void {
  if (context.refusedEntitlement === null) return;
  const { database, clock } = context.scope;
  const entitlement = serializeEntitlement(context.scope);
  if (entitlement === context.refusedEntitlement) return;
  const isPro = hasProAccess(getSitter(database), clock.getCurrentTime());
  context.refusedEntitlement = isPro ? null : entitlement;
}

/** Reads the current content of each stay that has an active link. */
export async function refreshContents(context: SyncContext): Promise<void> {
  const { scope } = context;
  const contentsByStayId = new Map<string, JournalContent>();
  for (const { stayId } of listActiveLinks(scope.database, scope.clock.getCurrentTime())) {
    const content = await buildJournalContent(scope, stayId, context.contentsByStayId.get(stayId));
    if (content) contentsByStayId.set(stayId, content);
  }
  context.contentsByStayId = contentsByStayId;
}

function readSyncStatus(context: SyncContext, stayId: string): JournalSyncStatus | undefined {
  const { scope } = context;
  const content = context.contentsByStayId.get(stayId);
  const journal = findJournal(scope.database, stayId);
  if (!content || !journal || !findActiveLink(scope, stayId)) return undefined;

  return deriveSyncStatus({
    journal,
    snapshotHash: content.snapshotHash,
    visits: content.visits,
    pendingPhotoIds: new Set(listPendingPhotos(scope, journal).map((photo) => photo.id)),
    isPaused: context.refusedEntitlement !== null,
    hasTemporaryFailure: context.failedTargets.has(stayId),
  });
}

export function publishSyncStatus(context: SyncContext, stayId: string): void {
  if (isWorkerActive(context)) setSyncStatus(stayId, readSyncStatus(context, stayId));
}

export function publishSyncStatuses(context: SyncContext): void {
  if (!isWorkerActive(context)) return;
  const stayIds = [...context.contentsByStayId.keys()];
  replaceSyncStatuses(
    Object.fromEntries(stayIds.map((stayId) => [stayId, readSyncStatus(context, stayId)]))
  );
}

/** Returns the contents whose published status is not `upToDate`. */
export function listOutdatedContents({ contentsByStayId }: SyncContext): JournalContent[] {
  const statuses = useJournalSyncStore.getState();
  return [...contentsByStayId.values()].filter(
    ({ stayId }) => statuses[stayId]?.phase !== 'upToDate'
  );
}
