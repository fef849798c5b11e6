import { AxiosError } from 'axios';
import { randomBytes } from 'node:crypto';

import {
  createErrorResponse,
  type FakeRequest,
  type FakeResponse,
  type FakeServer,
  type RouteHandler,
} from './fakeServer';

import type { JournalLink, Snapshot } from '@/api/generated';
import { LINK_GRACE_PERIOD_MS } from '@/domain/journal';
import type { EpochMs } from '@/domain/types';
import type { Clock } from '@/platform/device';

const FAULT_RESPONSES = {
  unavailable: createErrorResponse(503, 'service_unavailable'),
  rate_limited: createErrorResponse(429, 'rate_limited'),
  forbidden: createErrorResponse(403, 'pro_required'),
  invalid: createErrorResponse(422, 'invalid_request'),
};
const NO_CONTENT: FakeResponse = { status: 204 };

/** With `lost_response`, the server applies the request and the phone gets a network error. */
export type Fault = keyof typeof FAULT_RESPONSES | 'lost_response';

/** `deferResponse` delays a route. An account without Pro gets 403 on the uploads. */
interface JournalServer {
  snapshotsByStayId: Map<string, Snapshot>;
  photoKeys: Set<string>;
  findLink(stayId: string): JournalLink | null;
  /** A test replaces it to script failures. */
  selectFault(request: FakeRequest): Fault | null;
}

function listPhotoKeys(snapshot?: Snapshot): string[] {
  return snapshot?.visits.flatMap((visit) => visit.photos.map((photo) => photo.key)) ?? [];
}

export function addJournalRoutes(server: FakeServer, clock: Clock): JournalServer {
  const snapshotsByStayId = new Map<string, Snapshot>();
  const expiriesByStayId = new Map<string, EpochMs>();
  const linksByStayId = new Map<string, JournalLink>();
  const photoKeys = new Set<string>();
  const state: JournalServer = { snapshotsByStayId, photoKeys, findLink, selectFault: () => null };

  function deleteSnapshot(stayId: string): void {
    for (const key of listPhotoKeys(snapshotsByStayId.get(stayId))) photoKeys.delete(key);
    snapshotsByStayId.delete(stayId);
  }

  function getExpiry(stayId: string): EpochMs {
    return expiriesByStayId.get(stayId) ?? 0;
  }

  function getExpiryAfterEnd(endedAt: string): EpochMs {
    return Math.min(Date.parse(endedAt), clock.getCurrentTime()) + LINK_GRACE_PERIOD_MS;
  }

  /** Applies the stay's expiry to its active link first. */
  function findLink(stayId: string): JournalLink | null {
    const link = linksByStayId.get(stayId);
    if (link?.state === 'active') {
      link.expiresAt = new Date(getExpiry(stayId)).toISOString();
      if (getExpiry(stayId) <= clock.getCurrentTime()) {
        link.state = 'expired';
        deleteSnapshot(stayId);
      }
    }
    return link ?? null;
  }

  function saveSnapshot(stayId: string, snapshot: Snapshot): FakeResponse {
    findLink(stayId);
    const stored = snapshotsByStayId.get(stayId);
    const keys = listPhotoKeys(snapshot);
    if (!stored || snapshot.revision > stored.revision) {
      for (const key of listPhotoKeys(stored)) if (!keys.includes(key)) photoKeys.delete(key);
      snapshotsByStayId.set(stayId, snapshot);
      expiriesByStayId.set(
        stayId,
        snapshot.endedAt
          ? getExpiryAfterEnd(snapshot.endedAt)
          : Date.parse(snapshot.scheduledEndAt) + LINK_GRACE_PERIOD_MS
      );
    } else if (JSON.stringify(snapshot) !== JSON.stringify(stored)) {
      return createErrorResponse(409, 'stale_revision', { currentRevision: stored.revision });
    }
    const missingPhotoKeys = keys.filter((key) => !photoKeys.has(key));
    const link = findLink(stayId);
    return { status: 200, data: { revision: snapshot.revision, link, missingPhotoKeys } };
  }

  function createLink(stayId: string): FakeResponse {
    if (findLink(stayId)?.state !== 'active') {
      if (!snapshotsByStayId.has(stayId)) return createErrorResponse(404, 'journal_not_found');
      if (getExpiry(stayId) <= clock.getCurrentTime())
        return createErrorResponse(410, 'journal_expired');
      const token = randomBytes(16).toString('hex');
      linksByStayId.set(stayId, {
        stayId,
        state: 'active',
        token,
        url: `https://journal.test/j/${token}`,
        createdAt: new Date(clock.getCurrentTime()).toISOString(),
        expiresAt: new Date(getExpiry(stayId)).toISOString(),
        lastViewedAt: null,
      });
    }
    return { status: 200, data: findLink(stayId) };
  }

  function revokeLinks(stayIds: string[]): FakeResponse {
    for (const stayId of stayIds) {
      const link = findLink(stayId);
      if (link?.state === 'active') link.state = 'revoked';
      deleteSnapshot(stayId);
    }
    return NO_CONTENT;
  }

  function requirePro(handleRequest: RouteHandler): RouteHandler {
    return (request) => {
      const { plan, planExpiresAt } = server.account;
      const isPro =
        plan === 'pro_lifetime' || Date.parse(planExpiresAt ?? '') > clock.getCurrentTime();
      return isPro ? handleRequest(request) : FAULT_RESPONSES.forbidden;
    };
  }

  const routes: Record<string, RouteHandler> = {
    'PUT /stays/{id}/snapshot': requirePro(({ pathId, body }) => saveSnapshot(pathId, body)),
    'PUT /photos/{id}': requirePro(({ pathId }) => {
      photoKeys.add(pathId);
      return NO_CONTENT;
    }),
    'POST /stays/{id}/link': requirePro(({ pathId }) => createLink(pathId)),
    'PATCH /stays/{id}/link': ({ pathId, body }) => {
      if (findLink(pathId)?.state === 'active')
        expiriesByStayId.set(pathId, Math.min(getExpiry(pathId), getExpiryAfterEnd(body.endedAt)));
      return NO_CONTENT;
    },
    'DELETE /stays/{id}/link': ({ pathId }) => revokeLinks([pathId]),
    'DELETE /account/links': () => revokeLinks([...snapshotsByStayId.keys()]),
    'GET /account/links': () => ({ status: 200, data: [...linksByStayId.keys()].map(findLink) }),
  };

  for (const [route, handleRequest] of Object.entries(routes)) {
    server.routes[route] = async (request) => {
      const fault = state.selectFault(request);
      if (fault !== null && fault !== 'lost_response') return FAULT_RESPONSES[fault];
      const response = await handleRequest(request);
      if (fault) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
      // A copy, so that a deferred response does not show later changes.
      return JSON.parse(JSON.stringify(response));
    };
  }
  return state;
}
