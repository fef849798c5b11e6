import { insertVisit } from '@dev/data/rowFactories';
import { createPhoneWithVisit } from '@dev/testing/createPhoneWithVisit';
import { listQueryPlanSteps } from '@dev/testing/listQueryPlanSteps';

import { findLastGivenTime, listVisitMedications } from './medicationRecordQueries';
import {
  countVisits,
  findVisitInProgress,
  listRecentVisits,
  listVisitsWithoutPlaceLabel,
} from './visitQueries';

import type { Visit } from '@/domain/types';
import type { Database } from '@/platform/databaseDriver';

it('rejects a second visit in progress in one stay', async () => {
  const { scope, stayId } = await createPhoneWithVisit();

  expect(() => insertVisit(scope, stayId, { status: 'in_progress' })).toThrow(/UNIQUE/);
});

it.each<[string, (database: Database, visit: Visit) => unknown]>([
  ['visits_without_place_label', (database) => listVisitsWithoutPlaceLabel(database, 25)],
  ['visits_one_in_progress_per_stay', (database) => findVisitInProgress(database, 'stay')],
  ['visits_stay_id_started_at', (database) => countVisits(database, 'stay')],
  ['visits_stay_id_started_at', (database) => listRecentVisits(database, 'client', 60)],
  ['pets_client_id', listVisitMedications],
  [
    'medication_records_medication_id_recorded_at',
    (database, visit) => findLastGivenTime(database, 'medication', visit),
  ],
])('query %# reads through the index %s', async (indexName, runQuery) => {
  const { scope, readDetails } = await createPhoneWithVisit();
  const { visit } = readDetails();

  const steps = await listQueryPlanSteps(() => runQuery(scope.database, visit));

  expect(steps.join('\n')).toContain(`INDEX ${indexName}`);
});
