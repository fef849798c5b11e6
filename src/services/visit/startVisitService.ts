import { findStay } from '@/database/queries/stayQueries';
import { countVisits, findVisitInProgress, insertVisit } from '@/database/queries/visitQueries';
import { toDeviceTime } from '@/domain/time';
import { createVisit, findStartRefusal, type StartRefusal } from '@/domain/visitStart';
import type { AccountScope } from '@/services/accountScope';

type StartVisitResult =
  | { status: 'started' | 'continued'; visitId: string }
  | { status: 'refused'; reason: StartRefusal | 'stay_not_found' };

/** Synchronous, so that the second call of a double tap finds the visit of the first. */
export function startVisit(
  { database, clock, cryptography }: AccountScope,
  stayId: string
): StartVisitResult {
  const visitInProgress = findVisitInProgress(database, stayId);
  if (visitInProgress) return { status: 'continued', visitId: visitInProgress.id };

  const stay = findStay(database, stayId);
  if (!stay) return { status: 'refused', reason: 'stay_not_found' };

  const currentTime = clock.getCurrentTime();
  const reason = findStartRefusal(stay, countVisits(database, stayId), currentTime);
  if (reason) return { status: 'refused', reason };

  const visit = createVisit(cryptography.createUuid(), stayId, toDeviceTime(currentTime));
  insertVisit(database, visit);
  return { status: 'started', visitId: visit.id };
}
