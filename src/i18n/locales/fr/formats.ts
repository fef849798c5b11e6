import type { StringTable } from '../en';

export const formats: StringTable['formats'] = {
  // Before a month, `do` writes "1er" for the first day and a plain number for the others.
  datePatterns: {
    weekday: 'EEE',
    fullWeekday: 'EEEE',
    month: 'MMM',
    monthDay: 'do MMM',
    short: 'EEE do MMM',
    long: 'EEEE do MMMM',
    withYear: 'do MMM yyyy',
  },
  firstDayOfMonth: '1er',
  sameMonthRange: '{{startDay}} – {{endDay}} {{month}}',
  minutes: '{{minutes}} min',
  hours: '{{hours}} h',
  hoursAndMinutes: '{{hours}} h {{paddedMinutes}}',
  namePair: '{{first}} et {{last}}',
  namePairBeforeISound: '{{first}} et {{last}}',
};
