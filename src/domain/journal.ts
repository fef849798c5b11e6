import type { PlanSummary } from './planRules';
import { getStayEndInstant } from './stayStatus';
import { HOUR_MS } from './time';
import type { EpochMs, Stay } from './types';

/** How long a link works after the end of its stay. */
export const LINK_GRACE_PERIOD_MS = 72 * HOUR_MS;

export interface JournalLink {
  id: string;
  stayId: string;
  token: string;
  url: string;
  createdAt: EpochMs;
  expiresAt: EpochMs;
  /** Set when the sitter revokes the link, before the server confirms it. */
  revoked: boolean;
  /** Set when the server reports the expiry, since the phone's clock can be behind. */
  expired: boolean;
  lastViewedAt: EpochMs | null;
}

/** What the phone knows about the server's copy of a stay. */
export interface Journal {
  stayId: string;
  /** A revocation clears it, which cancels a share in progress. */
  isShareRequested: boolean;
  /** A link was requested and no response arrived, so it may exist. */
  hasUnconfirmedLink: boolean;
  revision: number;
  /** The server's revision, after it refused an older one. */
  conflictingRevision: number | null;
  /** The content to which `revision` was assigned. */
  sentSnapshotHash: string | null;
  /** Null while the server's content is unknown, as after a request without a response. */
  uploadedSnapshotHash: string | null;
  rejectedSnapshotHash: string | null;
  uploadedVisitHashes: string[];
  /** Photos that the server refused or whose file is missing. Snapshots omit them. */
  failedPhotoIds: string[];
}

export interface JournalOverview {
  stay: Stay;
  link: JournalLink | null;
  hasUnconfirmedLink: boolean;
  isRevocationPending: boolean;
}

interface JournalConditions {
  planStatus: PlanSummary['status'];
  isSharing: boolean;
  /** The server has answered an upload with 403. */
  isPaused: boolean;
}

type LinkStatus = 'notShared' | 'unconfirmed' | 'live' | 'revoking' | 'revoked' | 'expired';

/** A `closed` stay ended too long ago for a link. An `expired` one was extended and can get one. */
export type JournalState = LinkStatus | 'locked' | 'proExpired' | 'sharing' | 'paused' | 'closed';

export function isLinkActive(link: JournalLink, currentTime: EpochMs): boolean {
  return !link.revoked && !link.expired && currentTime < link.expiresAt;
}

/** Returns false when a new link would already have expired. */
export function canCreateLink(stay: Stay, currentTime: EpochMs): boolean {
  return currentTime < getStayEndInstant(stay) + LINK_GRACE_PERIOD_MS;
}

function getLinkStatus(overview: JournalOverview, currentTime: EpochMs): LinkStatus {
  const { stay, link } = overview;
  if (overview.isRevocationPending) return 'revoking';
  if (link && isLinkActive(link, currentTime)) return 'live';
  if (overview.hasUnconfirmedLink && canCreateLink(stay, currentTime)) return 'unconfirmed';
  if (!link) return 'notShared';
  return link.revoked ? 'revoked' : 'expired';
}

export function getJournalState(
  overview: JournalOverview,
  { planStatus, isSharing, isPaused }: JournalConditions,
  currentTime: EpochMs
): JournalState {
  const linkStatus = getLinkStatus(overview, currentTime);
  const isPro = planStatus !== 'free' && planStatus !== 'expired';
  if (linkStatus === 'live') return isPaused || !isPro ? 'paused' : 'live';
  if (isSharing && isPro) return 'sharing';
  if (linkStatus === 'revoking' || linkStatus === 'unconfirmed') return linkStatus;
  if (!canCreateLink(overview.stay, currentTime)) return 'closed';
  if (!isPro) return planStatus === 'expired' ? 'proExpired' : 'locked';
  return linkStatus;
}
