import { createPhoneWithStay } from '@dev/testing/createPhoneWithStay';

import { buildVisitReport } from './buildVisitReport';

const ENGLISH = { language: 'en', uses24HourClock: false };

async function createDetails(visit, medication = {}) {
  const { visits } = await createPhoneWithStay(
    { visits: [{ start: [0, 7, 2], durationMinutes: 32, ...visit }] },
    { pets: [{ medications: [medication] }] }
  );
  return visits[0];
}

async function buildReport(visit = {}, language = 'en') {
  return buildVisitReport(await createDetails(visit), { ...ENGLISH, language });
}

describe('times', () => {
  it.each([
    ['en', 'Tuesday, January 12', '7:02 – 7:34 AM'],
    ['fr', 'mardi 12 janvier', '07:02 – 07:34'],
    ['es', 'martes, 12 de enero', '07:02 – 07:34'],
  ])('are written in %s', async (language, dayLabel, timeRangeLabel) => {
    expect(await buildReport({}, language)).toMatchObject({
      dayLabel,
      timeRangeLabel,
      durationLabel: '32 min',
    });
  });

  it('show both dates across midnight', async () => {
    expect(await buildReport({ start: [-1, 23, 50] })).toMatchObject({
      date: '2027-01-11',
      timeRangeLabel: 'Jan 11, 11:50 PM – Jan 12, 12:22 AM',
    });
  });

  it('keep the elapsed duration across a clock change', async () => {
    expect(await buildReport({ endUtcOffsetMinutes: -240 })).toMatchObject({
      timeRangeLabel: '7:02 – 8:34 AM',
      durationLabel: '32 min',
    });
  });

  it('have no end while the visit is in progress', async () => {
    expect(await buildReport({ status: 'in_progress' })).toMatchObject({
      timeRangeLabel: 'Since 7:02 AM',
      durationLabel: null,
    });
  });

  it.each([
    ['captured', 'captured', null],
    ['captured', 'manual', 'End time entered by the sitter'],
    ['manual', 'manual', 'Times entered by the sitter'],
  ])(
    'disclose startTimeSource=%s, timeSource=%s',
    async (startTimeSource, timeSource, expected) => {
      expect((await buildReport({ startTimeSource, timeSource })).manualTimeLabel).toBe(expected);
    }
  );
});

describe('location', () => {
  it.each([
    [{}, 'Rue Fabre, Montréal'],
    [{ placeLabel: null }, '45.5347, -73.5850'],
    [{ placeLabel: null, lat: 51.4779, lng: 0 }, '51.4779, 0.0000'],
    [{ placeLabel: null, lat: null, lng: null }, 'Location unavailable'],
  ])('of %j reads "%s"', async (visit, expected) => {
    expect((await buildReport(visit)).locationLabel).toBe(expected);
  });

  it('never puts coordinates in placeLabel', async () => {
    expect((await buildReport({ placeLabel: null })).placeLabel).toBeNull();
  });
});

describe('tasks', () => {
  it('are listed in catalog order, then custom ones as typed', async () => {
    const { tasks } = await buildReport({ tasks: ['custom:walk', 'walk', 'fed'] }, 'es');

    expect(tasks).toEqual([
      { code: 'fed', label: 'Comida' },
      { code: 'walk', label: 'Paseo' },
      { code: 'custom', label: 'walk' },
    ]);
  });

  it('include "Medication given" when no dose is recorded', async () => {
    expect((await buildReport({ tasks: ['medication_given'] })).tasks).toHaveLength(1);
  });

  it('omit "Medication given" beside the recorded doses', async () => {
    expect(
      (await buildReport({ tasks: ['medication_given'], medicationOutcome: 'given' })).tasks
    ).toEqual([]);
  });
});

describe('medications', () => {
  it.each([
    ['given', 'Miso · Insulin, 2 units · 7:10 AM'],
    ['not_given', 'Miso · Insulin, 2 units · Not given'],
  ])('state the outcome %s', async (outcome, label) => {
    expect((await buildReport({ medicationOutcome: outcome })).medications).toMatchObject([
      { outcome, label },
    ]);
  });

  it('state no time for a dose recorded after the visit', async () => {
    const details = await createDetails({ medicationOutcome: 'given' });
    details.medicationRecords[0].recordedAt = details.visit.endedAt;

    expect(buildVisitReport(details, ENGLISH).medications[0].label).toBe(
      'Miso · Insulin, 2 units · Given'
    );
  });

  it('omit an empty dose', async () => {
    const details = await createDetails({ medicationOutcome: 'given' }, { dose: '' });

    expect(buildVisitReport(details, ENGLISH).medications[0].doseLabel).toBe('Insulin');
  });
});

it.each([
  ['Limping.', 'Needs your attention: please read the note'],
  [' \n', 'Needs your attention: please get in touch'],
])('asks for attention with the note %j', async (note, expected) => {
  expect((await buildReport({ needsAttention: true, note })).attentionLabel).toBe(expected);
});

it('removes surplus whitespace from the note', async () => {
  expect((await buildReport({ note: '\n Ate  well. \r\n\n\n\nSlept.\n' })).note).toBe(
    'Ate well.\n\nSlept.'
  );
});
