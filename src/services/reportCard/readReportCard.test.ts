import { createPhoneWithVisit } from '@dev/testing/createPhoneWithVisit';
import { TEST_START_TIME } from '@dev/testing/createTestPhone';

import { readReportCard } from './readReportCard';

import { HOUR_MS } from '@/domain/time';

const BEFORE_VISIT = TEST_START_TIME - HOUR_MS;
const AFTER_VISIT = TEST_START_TIME + HOUR_MS;

it.each([
  ['omits a pet archived before the visit', null, BEFORE_VISIT, 'Miso'],
  ['names a pet archived after the visit', null, AFTER_VISIT, 'Miso & Pixel'],
  ['names every pet when all were archived', BEFORE_VISIT, BEFORE_VISIT, 'Miso & Pixel'],
])('%s', async (_behavior, misoArchivedAt, pixelArchivedAt, expectedTitle) => {
  const pets = [
    { name: 'Miso', archivedAt: misoArchivedAt },
    { name: 'Pixel', archivedAt: pixelArchivedAt },
  ];
  const { scope, visitId } = await createPhoneWithVisit({ client: { pets } });

  expect(readReportCard(scope, visitId)?.content.title).toBe(expectedTitle);
});
