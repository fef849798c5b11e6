export const formats = {
  datePatterns: {
    weekday: 'EEE',
    fullWeekday: 'EEEE',
    month: 'MMM',
    monthDay: 'MMM d',
    short: 'EEE, MMM d',
    long: 'EEEE, MMMM d',
    withYear: 'MMM d, yyyy',
  },
  firstDayOfMonth: '1',
  sameMonthRange: '{{month}} {{startDay}} – {{endDay}}',
  minutes: '{{minutes}} min',
  hours: '{{hours}} h',
  hoursAndMinutes: '{{hours}} h {{minutes}} min',
  namePair: '{{first}} & {{last}}',
  namePairBeforeISound: '{{first}} & {{last}}',
};
