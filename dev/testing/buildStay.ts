import { ALL_WEEKDAYS } from '@/domain/staySchedule';
import { getScheduledEndAt } from '@/domain/stayStatus';
import type { Stay } from '@/domain/types';

/** By default the stay runs from Sunday, January 10 to Sunday, January 17, 2027. */
export function buildStay({ endDate = '2027-01-17', ...overrides }: Partial<Stay> = {}): Stay {
  return {
    id: 'stay',
    clientId: 'client',
    petIds: ['miso'],
    startDate: '2027-01-10',
    endDate,
    scheduledEndAt: getScheduledEndAt(endDate),
    endedAt: null,
    visitsPerDay: 1,
    visitWeekdays: ALL_WEEKDAYS,
    ...overrides,
  };
}
