import { runJournalTask } from './runJournalTask';
import type { AccountScope } from '../accountScope';

import { listLinks, shortenLink, type JournalLink as ServerLink } from '@/api/generated';
import {
  findLink,
  listActiveLinks,
  updateJournal,
  updateLink,
  upsertJournal,
  upsertLink,
} from '@/database/queries/journalQueries';
import { hasRevocation } from '@/database/queries/revocationQueries';
import { findStay } from '@/database/queries/stayQueries';
import { isLinkActive, LINK_GRACE_PERIOD_MS, type JournalLink } from '@/domain/journal';
import type { EpochMs } from '@/domain/types';
import { isActiveScope } from '@/store/sessionStore';

export function findActiveLink(
  { database, clock }: AccountScope,
  stayId: string
): JournalLink | null {
  const link = findLink(database, stayId);
  return link && isLinkActive(link, clock.getCurrentTime()) ? link : null;
}

/** A null `serverLink` means that the server has none. A queued revocation takes precedence. */
export function storeServerLink(
  { database, cryptography }: AccountScope,
  stayId: string,
  serverLink: ServerLink | null
): void {
  if (hasRevocation(database, stayId) || !findStay(database, stayId)) return;

  const storedLink = findLink(database, stayId);
  database.transaction((transaction) => {
    upsertJournal(transaction, stayId, { hasUnconfirmedLink: false });
    if (!serverLink) return updateLink(transaction, stayId, { revoked: true });

    const { token, url, state, createdAt, expiresAt, lastViewedAt } = serverLink;
    upsertLink(transaction, {
      id: storedLink?.token === token ? storedLink.id : cryptography.createUuid(),
      stayId,
      token,
      url,
      createdAt: Date.parse(createdAt),
      expiresAt: Date.parse(expiresAt),
      revoked: state === 'revoked',
      expired: state === 'expired',
      lastViewedAt: lastViewedAt === null ? null : Date.parse(lastViewedAt),
    });
  });
}

/** Stores the server's state of each link that either side considers active. */
export function refreshLinks(scope: AccountScope): Promise<void> {
  return runJournalTask(scope, async () => {
    const { data: serverLinks } = await listLinks({ client: scope.apiClient });
    if (!isActiveScope(scope)) return;

    const serverLinksByStayId = new Map(serverLinks.map((link) => [link.stayId, link]));
    const activeLinks = [
      ...listActiveLinks(scope.database),
      ...serverLinks.filter((link) => link.state === 'active'),
    ];
    for (const stayId of new Set(activeLinks.map((link) => link.stayId)))
      storeServerLink(scope, stayId, serverLinksByStayId.get(stayId) ?? null);
  });
}

/** Shortens a link that outlasts `endedAt` by more than the grace period. Works on every plan. */
export async function sendStayEnd(
  scope: AccountScope,
  stayId: string,
  endedAt: EpochMs
): Promise<void> {
  const link = findActiveLink(scope, stayId);
  const expiresAt = endedAt + LINK_GRACE_PERIOD_MS;
  if (!link || link.expiresAt <= expiresAt) return;

  // The request changes the server's copy, so reopening the stay needs a new revision.
  updateJournal(scope.database, stayId, { sentSnapshotHash: null, uploadedSnapshotHash: null });
  await shortenLink({
    client: scope.apiClient,
    path: { stay_id: stayId },
    body: { endedAt: new Date(endedAt).toISOString() },
  });
  updateLink(scope.database, stayId, { expiresAt });
}
