import { createPhoneWithVisit, type PhoneWithVisit } from '@dev/testing/createPhoneWithVisit';

import { answerMedication } from './medicationService';
import { saveVisitTimes } from './visitTimesService';
import { readReportCard } from '../reportCard/readReportCard';

import { MAX_VISITS_PER_STAY } from '@/config/limits';
import { listVisitDetails } from '@/database/queries/detailQueries';
import { HOUR_MS, MINUTE_MS } from '@/domain/time';

// It is 9:41 on January 12. The stay is from January 10 to 14, and its visit started at 9:11.

/** Parses "12 09:30" as 9:30 on January 12. */
function parseTime(text: string) {
  const [day, hours, minutes] = text.split(/[ :]/);
  return { date: `2027-01-${day}`, hours: Number(hours), minutes: Number(minutes) };
}

function addPastVisit({ scope, stayId }: PhoneWithVisit, start: string, end: string) {
  return saveVisitTimes(scope, {
    stayId,
    enteredPeriod: { start: parseTime(start), end: parseTime(end) },
  });
}

function correctTimes({ scope, stayId, visitId }: PhoneWithVisit, start: string, end: string) {
  return saveVisitTimes(scope, {
    stayId,
    visitId,
    enteredPeriod: { start: parseTime(start), end: parseTime(end) },
  });
}

describe('a past visit', () => {
  it('is finished, manual and without a location', async () => {
    const phone = await createPhoneWithVisit();

    addPastVisit(phone, '11 08:00', '11 08:45');

    expect(listVisitDetails(phone.scope.database, phone.stayId)[0]!.visit).toMatchObject({
      status: 'finished',
      startedAt: new Date(2027, 0, 11, 8).getTime(),
      endedAt: new Date(2027, 0, 11, 8, 45).getTime(),
      startTimeSource: 'manual',
      timeSource: 'manual',
      locationStatus: 'unavailable',
    });
  });

  it('can run past the last midnight of an ended stay', async () => {
    const phone = await createPhoneWithVisit({ visit: { status: 'finished' } });
    phone.clock.advanceTime(96 * HOUR_MS);

    expect(addPastVisit(phone, '14 23:40', '15 00:20').status).toBe('saved');
  });

  it('can start when another visit ends', async () => {
    const phone = await createPhoneWithVisit({ earlierVisits: [{ start: [-1, 8, 0] }] });

    expect(addPastVisit(phone, '11 08:30', '11 09:00').status).toBe('saved');
  });

  it.each([
    ['11 08:00', '11 07:59', 'end', 'time', 'end_before_start'],
    ['11 08:00', '10 08:30', 'end', 'date', 'end_before_start'],
    ['13 08:00', '13 08:30', 'start', 'date', 'in_future'],
    ['12 10:00', '12 10:30', 'start', 'time', 'in_future'],
    ['12 08:00', '12 09:42', 'end', 'time', 'in_future'],
    ['09 23:50', '10 00:20', 'start', 'date', 'outside_stay'],
    ['12 09:20', '12 09:30', 'start', 'time', 'overlap'],
    ['12 09:00', '12 09:12', 'end', 'time', 'overlap'],
  ])('from %s to %s is refused at the %s %s as %s', async (start, end, boundary, field, code) => {
    const phone = await createPhoneWithVisit();

    expect(addPastVisit(phone, start, end)).toEqual({
      status: 'invalid',
      error: { boundary, field, code },
    });
  });

  it('is refused at the visit limit', async () => {
    const phone = await createPhoneWithVisit({
      earlierVisits: Array(MAX_VISITS_PER_STAY - 1).fill({}),
    });

    expect(addPastVisit(phone, '11 08:00', '11 08:30').status).toBe('visit_limit_reached');
  });
});

describe('a correction', () => {
  it('finishes a visit in progress at a manual end time', async () => {
    const phone = await createPhoneWithVisit();

    correctTimes(phone, '12 09:11', '12 09:30');

    expect(phone.readDetails().visit).toMatchObject({
      status: 'finished',
      endedAt: new Date(2027, 0, 12, 9, 30).getTime(),
      timeSource: 'manual',
    });
  });

  it('never changes a captured start', async () => {
    const phone = await createPhoneWithVisit();

    correctTimes(phone, '12 07:00', '12 09:30');

    expect(phone.readDetails().visit).toMatchObject({
      startedAt: new Date(2027, 0, 12, 9, 11).getTime(),
      startTimeSource: 'captured',
    });
  });

  it('leaves unchanged times captured', async () => {
    const startedAt = new Date(2027, 0, 12, 8, 0, 25).getTime();
    const phone = await createPhoneWithVisit({ visit: { status: 'finished', startedAt } });

    correctTimes(phone, '12 08:00', '12 08:30');

    expect(phone.readDetails().visit.timeSource).toBe('captured');
  });

  it('accepts an end in the minute of the start', async () => {
    const startedAt = new Date(2027, 0, 12, 8, 0, 25).getTime();
    const phone = await createPhoneWithVisit({ visit: { startedAt } });

    correctTimes(phone, '12 08:00', '12 08:00');

    expect(phone.readDetails().visit.endedAt).toBe(startedAt);
  });

  it('reads the end in the zone of the visit after the phone has left it', async () => {
    const startedAt = Date.parse('2027-01-11T08:00+01:00');
    const phone = await createPhoneWithVisit({ visit: { startedAt, startUtcOffsetMinutes: 60 } });

    correctTimes(phone, '11 08:00', '11 08:45');

    expect(phone.readDetails().visit).toMatchObject({
      endedAt: startedAt + 45 * MINUTE_MS,
      endUtcOffsetMinutes: 60,
    });
  });

  it('keeps the medication records within the visit', async () => {
    const phone = await createPhoneWithVisit({
      client: { pets: [{ medications: [{}] }] },
      visit: { medicationOutcome: 'given' },
    });

    correctTimes(phone, '12 09:11', '12 09:13');

    const { visit, medicationRecords } = phone.readDetails();
    expect(medicationRecords[0]!.recordedAt).toBe(visit.endedAt);
  });

  it('gives no time to a dose that was recorded after the visit', async () => {
    const phone = await createPhoneWithVisit({
      client: { pets: [{ medications: [{ id: 'insulin' }] }] },
      visit: { status: 'finished', start: [0, 8, 0] },
    });
    const { scope, visitId } = phone;
    answerMedication(scope, { visitId, medicationId: 'insulin', answer: 'given' });

    correctTimes(phone, '12 08:00', '12 08:50');

    expect(readReportCard(scope, visitId)?.content.report.medications).toMatchObject([
      { statusLabel: 'Given' },
    ]);
  });

  it('asks about unanswered medication before it finishes a visit', async () => {
    const phone = await createPhoneWithVisit({ client: { pets: [{ medications: [{}] }] } });

    expect(correctTimes(phone, '12 09:11', '12 09:30').status).toBe('medication_unanswered');
  });
});
