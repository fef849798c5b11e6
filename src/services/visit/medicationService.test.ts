import { createPhoneWithVisit, type PhoneWithVisit } from '@dev/testing/createPhoneWithVisit';
import { TEST_START_TIME } from '@dev/testing/createTestPhone';
import * as fc from 'fast-check';

import {
  answerMedication,
  listMedicationEntries,
  type MedicationAnswer,
} from './medicationService';
import { readReportCard } from '../reportCard/readReportCard';

import { medications } from '@/database/schema/clients';

const client = { pets: [{ medications: [{}] }] };

function listEntries({ scope, readDetails }: PhoneWithVisit) {
  return listMedicationEntries(scope.database, readDetails().visit);
}

function saveAnswer(
  { scope, visitId, seeded }: PhoneWithVisit,
  answer: MedicationAnswer,
  index = 0
) {
  const medicationId = seeded.pets[0]!.medications[index]!.id;
  return answerMedication(scope, { visitId, medicationId, answer });
}

it('starts unanswered, whatever the last visit recorded', async () => {
  const phone = await createPhoneWithVisit({
    client,
    earlierVisits: [{ start: [-1, 7, 0], medicationOutcome: 'given' }],
  });

  expect(listEntries(phone)).toMatchObject([{ answer: null }]);
});

it('reports the last dose that was given, not a missed one', async () => {
  const phone = await createPhoneWithVisit({
    client,
    earlierVisits: [
      { start: [-2, 7, 0], durationMinutes: 0, medicationOutcome: 'given' },
      { start: [-1, 7, 0], medicationOutcome: 'not_given' },
    ],
  });

  expect(listEntries(phone)[0]!.lastGivenTime?.instant).toBe(new Date(2027, 0, 10, 7).getTime());
});

it.each(['given', 'not_given'] as const)('records outcome=%s with the dose', async (outcome) => {
  const phone = await createPhoneWithVisit({ client });

  saveAnswer(phone, outcome);

  expect(phone.readDetails().medicationRecords).toMatchObject([
    { outcome, petName: 'Miso', medicationName: 'Insulin', dose: '2 units' },
  ]);
});

it('keeps not_due as an answer without a record', async () => {
  const phone = await createPhoneWithVisit({ client, visit: { medicationOutcome: 'given' } });

  saveAnswer(phone, 'not_due');

  expect(listEntries(phone)).toMatchObject([{ answer: 'not_due' }]);
  expect(phone.readDetails().medicationRecords).toEqual([]);
});

it('keeps the time of a dose when the same answer is repeated', async () => {
  const phone = await createPhoneWithVisit({ client });
  saveAnswer(phone, 'given');
  phone.clock.advanceTime(60_000);

  saveAnswer(phone, 'given');

  expect(phone.readDetails().medicationRecords[0]!.recordedAt).toBe(TEST_START_TIME);
});

it('dates a dose added afterwards at the end of its visit', async () => {
  const phone = await createPhoneWithVisit({
    client,
    visit: { status: 'finished', start: [-1, 7, 0] },
  });

  saveAnswer(phone, 'given');

  const { visit, medicationRecords } = phone.readDetails();
  expect(medicationRecords[0]!.recordedAt).toBe(visit.endedAt);
});

it('omits an archived medication', async () => {
  const phone = await createPhoneWithVisit({
    client: { pets: [{ medications: [{ archivedAt: 1 }] }] },
  });

  expect(listEntries(phone)).toEqual([]);
});

it('shows a recorded dose after its medication was changed and archived', async () => {
  const phone = await createPhoneWithVisit({ client, visit: { medicationOutcome: 'given' } });

  phone.scope.database.update(medications).set({ dose: '5 units', archivedAt: 1 }).run();

  expect(listEntries(phone)).toMatchObject([{ dose: '2 units', answer: 'given' }]);
});

it('refuses a ninth record', async () => {
  const phone = await createPhoneWithVisit({
    client: { pets: [{ medications: Array(9).fill({}) }] },
  });

  const statuses = Array.from(
    { length: 9 },
    (_, index) => saveAnswer(phone, 'given', index).status
  );

  expect(statuses.slice(7)).toEqual(['saved', 'record_limit_reached']);
});

it('has the medication_given task exactly when a record says given', async () => {
  const phone = await createPhoneWithVisit({
    client: { pets: [{ medications: [{}, {}] }] },
    visit: { tasks: ['fed'] },
  });
  const answers = fc.constantFrom<MedicationAnswer>('given', 'not_given', 'not_due');

  fc.assert(
    fc.property(answers, fc.nat(1), (answer, index) => {
      saveAnswer(phone, answer, index);

      const { visit, medicationRecords } = phone.readDetails();
      const isAnyGiven = medicationRecords.some(({ outcome }) => outcome === 'given');
      expect(visit.tasks).toEqual(isAnyGiven ? ['fed', 'medication_given'] : ['fed']);
    }),
    { seed: 1, numRuns: 50 }
  );
});

it('reports a dose answered after its visit without a time', async () => {
  const phone = await createPhoneWithVisit({
    client,
    visit: { status: 'finished', start: [-1, 7, 0] },
  });

  saveAnswer(phone, 'given');

  expect(readReportCard(phone.scope, phone.visitId)?.content.report.medications).toMatchObject([
    { statusLabel: 'Given' },
  ]);
});
