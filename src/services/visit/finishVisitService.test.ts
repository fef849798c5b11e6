import { createPhoneWithVisit } from '@dev/testing/createPhoneWithVisit';
import { TEST_START_TIME } from '@dev/testing/createTestPhone';

import { finishVisit } from './finishVisitService';
import { answerMedication } from './medicationService';
import { saveNote } from './noteService';

import { HOUR_MS } from '@/domain/time';

const client = { pets: [{ medications: [{}, { name: 'Eye drops' }] }] };

it('records the end time with its UTC offset', async () => {
  const { scope, visitId, readDetails } = await createPhoneWithVisit();

  finishVisit(scope, visitId);

  expect(readDetails().visit).toMatchObject({
    status: 'finished',
    endedAt: TEST_START_TIME,
    endUtcOffsetMinutes: -300,
    timeSource: 'captured',
  });
});

it('keeps the end time on a second call', async () => {
  const { scope, clock, visitId, readDetails } = await createPhoneWithVisit();
  finishVisit(scope, visitId);
  clock.advanceTime(HOUR_MS);

  finishVisit(scope, visitId);

  expect(readDetails().visit.endedAt).toBe(TEST_START_TIME);
});

it('ends at the start when the clock was set backwards', async () => {
  const { scope, clock, visitId, readDetails } = await createPhoneWithVisit();
  clock.advanceTime(-2 * HOUR_MS);

  finishVisit(scope, visitId);

  const { startedAt, endedAt } = readDetails().visit;
  expect(endedAt).toBe(startedAt);
});

it('asks only about the unanswered medications', async () => {
  const { scope, visitId, seeded } = await createPhoneWithVisit({ client });
  const [insulin, eyeDrops] = seeded.pets[0]!.medications;
  answerMedication(scope, { visitId, medicationId: insulin!.id, answer: 'not_due' });

  expect(finishVisit(scope, visitId)).toEqual({
    status: 'medication_unanswered',
    medicationIds: [eyeDrops!.id],
  });
});

it('does not ask about a medication saved after the visit finished', async () => {
  const { scope, visitId } = await createPhoneWithVisit({ client, visit: { status: 'finished' } });

  expect(finishVisit(scope, visitId).status).toBe('finished');
});

it('refuses a note over the limit', async () => {
  const { scope, visitId } = await createPhoneWithVisit();
  saveNote(scope, { visitId, note: 'x'.repeat(501) });

  expect(finishVisit(scope, visitId).status).toBe('note_too_long');
});

it('accepts a note that was shortened to the limit', async () => {
  const { scope, visitId } = await createPhoneWithVisit();
  saveNote(scope, { visitId, note: 'x'.repeat(501) });
  saveNote(scope, { visitId, note: 'x'.repeat(500) });

  expect(finishVisit(scope, visitId).status).toBe('finished');
});
