import { buildStay } from '@dev/testing/buildStay';

import {
  createStayFormSchema,
  getStayFormDefaults,
  type StayFormContext,
  type StayFormValues,
} from './stayForm';
import type { Pet } from './types';

const TODAY = '2027-01-12';
const STAY_WITH_VISITS = {
  editedStay: buildStay(),
  firstVisitDate: '2027-01-11',
  lastVisitDate: '2027-01-12',
};

function buildContext(overrides: Partial<StayFormContext> = {}): StayFormContext {
  const pets = [{ id: 'miso' }, { id: 'pixel' }] as Pet[];
  return {
    pets,
    editedStay: null,
    repeatedStay: null,
    isExtension: false,
    firstVisitDate: null,
    lastVisitDate: null,
    ...overrides,
  };
}

function listErrors(values: Partial<StayFormValues>, context?: Partial<StayFormContext>) {
  const schema = createStayFormSchema(buildContext(context), Date.parse(`${TODAY}T09:41`), 'en');
  const issues = schema.safeParse(buildStay(values)).error?.issues ?? [];
  return issues.map(({ path, message }) => `${path.join('.')}: ${message}`);
}

describe('getStayFormDefaults', () => {
  const getDefaults = (context?: Partial<StayFormContext>) =>
    getStayFormDefaults(buildContext(context), TODAY);

  it('starts a new stay today with all pets', () => {
    expect(getDefaults()).toMatchObject({
      startDate: TODAY,
      endDate: TODAY,
      petIds: ['miso', 'pixel'],
    });
  });

  it('repeats a current stay from the day after its end, for as many days', () => {
    expect(getDefaults({ repeatedStay: buildStay() })).toMatchObject({
      startDate: '2027-01-18',
      endDate: '2027-01-25',
    });
  });

  it('repeats a past stay from today', () => {
    const repeatedStay = buildStay({ startDate: '2026-12-01', endDate: '2026-12-03' });

    expect(getDefaults({ repeatedStay })).toMatchObject({
      startDate: TODAY,
      endDate: '2027-01-14',
    });
  });

  it('repeats the schedule', () => {
    const schedule = { visitsPerDay: 2, visitWeekdays: [1, 3] };

    expect(getDefaults({ repeatedStay: buildStay(schedule) })).toMatchObject(schedule);
  });

  it('does not repeat an archived pet', () => {
    expect(
      getDefaults({ repeatedStay: buildStay({ petIds: ['miso', 'archived'] }) }).petIds
    ).toEqual(['miso']);
  });

  it('extends a past stay to today', () => {
    expect(
      getDefaults({ editedStay: buildStay({ endDate: '2027-01-11' }), isExtension: true }).endDate
    ).toBe(TODAY);
  });
});

describe('createStayFormSchema', () => {
  it.each([
    [{ petIds: [] }, 'petIds: Choose at least one pet.'],
    [{ endDate: '2027-01-09' }, 'endDate: The end date can’t be before the start date.'],
    [{ endDate: '2028-01-11' }, 'endDate: A stay can last up to 366 days.'],
    [{ endDate: '2027-12-31', visitsPerDay: 5 }, 'endDate: A stay can hold up to 1500 visits.'],
    [{ visitWeekdays: [] }, 'visitWeekdays: Choose at least one day'],
    [{ endDate: '2027-01-11', visitWeekdays: [5] }, 'visitWeekdays: Choose at least one day'],
  ])('refuses %j', (values, expected) => {
    expect(listErrors(values)).toEqual([expect.stringContaining(expected)]);
  });

  it('accepts exactly 366 days', () => {
    expect(listErrors({ endDate: '2028-01-10' })).toEqual([]);
  });

  it.each([
    [{ startDate: '2027-01-12' }, 'startDate: There is a visit on Jan 11.'],
    [{ endDate: '2027-01-11' }, 'endDate: There is a visit on Jan 12.'],
  ])('refuses %j, which leaves a visit outside the stay', (values, expected) => {
    expect(listErrors(values, STAY_WITH_VISITS)).toEqual([expect.stringContaining(expected)]);
  });

  it('accepts dates that enclose the visits exactly', () => {
    expect(
      listErrors({ startDate: '2027-01-11', endDate: '2027-01-12' }, STAY_WITH_VISITS)
    ).toEqual([]);
  });

  it('accepts an unchanged start date that a visit precedes', () => {
    expect(listErrors({}, { ...STAY_WITH_VISITS, firstVisitDate: '2027-01-09' })).toEqual([]);
  });

  it('refuses an extension that would not reopen the stay', () => {
    expect(listErrors({ endDate: '2027-01-11' }, { isExtension: true })).toEqual([
      'endDate: Choose an end date that hasn’t passed yet.',
    ]);
  });
});
