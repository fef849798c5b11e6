import { listClientIds } from '@/database/queries/clientQueries';
import {
  listAgendaStays,
  listVisitsInProgress,
  listVisitsStartedSince,
  listVisitsWithUnsentCard,
} from '@/database/queries/todayQueries';
import { REMINDER_DURATION_MS, UPCOMING_DAY_COUNT, type AgendaRecords } from '@/domain/agenda';
import { addLocalDays, toInstant, toLocalDate } from '@/domain/time';
import type { AccountScope } from '@/services/accountScope';

const RECENT_DAY_COUNT = 7;

interface TodayRecords extends AgendaRecords {
  /** At most two: the empty state distinguishes only none, one and several clients. */
  firstClientIds: string[];
}

/** Every query is an index search, so the cost does not depend on the size of the history. */
export function readTodayRecords({ database, clock }: AccountScope): TodayRecords {
  const currentTime = clock.getCurrentTime();
  const today = toLocalDate(currentTime);
  const reminderCutoff = currentTime - REMINDER_DURATION_MS;

  const visitsInProgress = listVisitsInProgress(database);
  const visitsWithUnsentCard = listVisitsWithUnsentCard(database, reminderCutoff);
  const stayIds = [...visitsInProgress, ...visitsWithUnsentCard].map((visit) => visit.stayId);
  return {
    visitsInProgress,
    visitsWithUnsentCard,
    recentVisits: listVisitsStartedSince(
      database,
      toInstant({ date: addLocalDays(today, -RECENT_DAY_COUNT), hours: 0, minutes: 0 })
    ),
    stays: listAgendaStays(database, {
      minScheduledEndAt: reminderCutoff,
      maxStartDate: addLocalDays(today, UPCOMING_DAY_COUNT),
      includedStayIds: [...new Set(stayIds)],
    }),
    firstClientIds: listClientIds(database, 2),
  };
}
