import { toInstant, toLocalDate } from './time';
import type { EpochMs, LocalDate, Stay, StayStatus } from './types';

export function getScheduledEndAt(endDate: LocalDate): EpochMs {
  return toInstant({ date: endDate, hours: 23, minutes: 59 });
}

/** Returns the instant at which the stay ended, or will end unless the sitter ends it earlier. */
export function getStayEndInstant(stay: Stay): EpochMs {
  return stay.endedAt ?? stay.scheduledEndAt;
}

export function getStayStatus(stay: Stay, hasVisits: boolean, currentTime: EpochMs): StayStatus {
  if (stay.endedAt !== null || currentTime >= stay.scheduledEndAt) return 'ended';
  if (hasVisits || toLocalDate(currentTime) >= stay.startDate) return 'active';
  return 'planned';
}

/** "End stay" can end a stay before its `endDate`. */
export function getLastStayDate(stay: Stay): LocalDate {
  const endedDate = stay.endedAt === null ? stay.endDate : toLocalDate(stay.endedAt);
  return endedDate < stay.endDate ? endedDate : stay.endDate;
}
