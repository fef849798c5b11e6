import { getStayStatus } from './stayStatus';
import { countDaysBetween, toLocalDate, type ZonedTime } from './time';
import type { EpochMs, Stay, Visit } from './types';

import { MAX_STAY_DAYS, MAX_VISITS_PER_STAY } from '@/config/limits';

export type StartRefusal = 'stay_ended' | 'visit_limit_reached' | 'stay_too_long';

export function findStartRefusal(
  stay: Stay,
  visitCount: number,
  currentTime: EpochMs
): StartRefusal | null {
  if (getStayStatus(stay, visitCount > 0, currentTime) === 'ended') return 'stay_ended';
  if (visitCount >= MAX_VISITS_PER_STAY) return 'visit_limit_reached';
  // Finishing an early visit moves the start date to today, which lengthens the stay.
  if (countDaysBetween(toLocalDate(currentTime), stay.endDate) >= MAX_STAY_DAYS)
    return 'stay_too_long';
  return null;
}

/** The location is `unavailable` until a fix is stored, so a killed app leaves nothing to resume. */
export function createVisit(id: string, stayId: string, start: ZonedTime): Visit {
  return {
    id,
    stayId,
    status: 'in_progress',
    startedAt: start.instant,
    startUtcOffsetMinutes: start.utcOffsetMinutes,
    endedAt: null,
    endUtcOffsetMinutes: null,
    startTimeSource: 'captured',
    timeSource: 'captured',
    lat: null,
    lng: null,
    accuracyM: null,
    placeLabel: null,
    locationStatus: 'unavailable',
    tasks: [],
    note: '',
    needsAttention: false,
    cardSentAt: null,
  };
}
