import type { StringTable } from '../en';

export const formats: StringTable['formats'] = {
  datePatterns: {
    weekday: 'EEE',
    fullWeekday: 'EEEE',
    month: 'MMM',
    monthDay: 'd MMM',
    short: 'EEE, d MMM',
    long: "EEEE, d 'de' MMMM",
    withYear: 'd MMM yyyy',
  },
  firstDayOfMonth: '1',
  sameMonthRange: '{{startDay}} – {{endDay}} {{month}}',
  minutes: '{{minutes}} min',
  hours: '{{hours}} h',
  hoursAndMinutes: '{{hours}} h {{minutes}} min',
  namePair: '{{first}} y {{last}}',
  namePairBeforeISound: '{{first}} e {{last}}',
};
