import { createPhoneWithVisit, type PhoneWithVisit } from '@dev/testing/createPhoneWithVisit';
import { TEST_START_TIME } from '@dev/testing/createTestPhone';

import { finishVisit } from './finishVisitService';
import { captureVisitLocation, geocodePendingVisits } from './locationService';

const NO_LOCATION = {
  lat: null,
  lng: null,
  accuracyM: null,
  placeLabel: null,
  locationStatus: 'unavailable',
} as const;
const FIX = { lat: 45.5, lng: -73.5, accuracyM: 10, capturedAt: TEST_START_TIME };

let phone: PhoneWithVisit;

beforeEach(async () => {
  phone = await createPhoneWithVisit({ visit: NO_LOCATION });
  jest.useFakeTimers();
});

afterEach(() => jest.useRealTimers());

function resolveAfter<Value>(delayMs: number, value: Value) {
  return new Promise<Value>((resolve) => setTimeout(() => resolve(value), delayMs));
}

async function captureAndReadVisit() {
  const capture = captureVisitLocation(phone.scope, phone.visitId);
  await jest.runAllTimersAsync();
  await capture;
  return phone.readDetails().visit;
}

it('stores the fix with its street and town', async () => {
  expect(await captureAndReadVisit()).toMatchObject({
    locationStatus: 'captured',
    lat: 45.534712,
    accuracyM: 12,
    placeLabel: 'Rue Fabre, Montréal',
  });
});

it('labels an approximate fix with the town alone', async () => {
  phone.device.setOutcomes({ location: 'approximate' });

  expect((await captureAndReadVisit()).placeLabel).toBe('Montréal');
});

it.each(['denied', 'no_fix'] as const)('stores nothing for location=%s', async (location) => {
  phone.device.setOutcomes({ location });

  expect(await captureAndReadVisit()).toMatchObject(NO_LOCATION);
});

it('starts the 15 s timeout after the permission prompt', async () => {
  phone.scope.locationProvider.requestPermission = () => resolveAfter(60_000, true);
  phone.scope.locationProvider.readFix = () => resolveAfter(14_999, FIX);

  expect((await captureAndReadVisit()).locationStatus).toBe('captured');
});

it('discards a fix that arrives after 15 s', async () => {
  phone.scope.locationProvider.readFix = () => resolveAfter(15_001, FIX);

  expect(await captureAndReadVisit()).toMatchObject(NO_LOCATION);
});

it('discards a late fix when the timer was paused in the background', async () => {
  phone.scope.locationProvider.readFix = async () => {
    phone.clock.advanceTime(60_000);
    return FIX;
  };

  expect(await captureAndReadVisit()).toMatchObject(NO_LOCATION);
});

it('discards a cached fix from before the visit', async () => {
  phone.scope.locationProvider.readFix = async () => ({
    ...FIX,
    capturedAt: TEST_START_TIME - 60_000,
  });

  expect(await captureAndReadVisit()).toMatchObject(NO_LOCATION);
});

it('discards a fix that arrives after Finish', async () => {
  phone.scope.locationProvider.readFix = async () => {
    finishVisit(phone.scope, phone.visitId);
    return FIX;
  };

  expect(await captureAndReadVisit()).toMatchObject(NO_LOCATION);
});

it('keeps the coordinates when geocoding times out', async () => {
  phone.scope.locationProvider.findAddress = () => new Promise(() => {});

  expect(await captureAndReadVisit()).toMatchObject({ lat: 45.534712, placeLabel: null });
});

it('labels the fix of an offline start later, without another location read', async () => {
  phone.device.setOutcomes({ network: 'offline' });
  await captureAndReadVisit();
  phone.device.setOutcomes({ network: 'online' });

  await geocodePendingVisits(phone.scope);

  expect(phone.readDetails().visit.placeLabel).toBe('Rue Fabre, Montréal');
  expect(phone.device.listEvents('location_read')).toHaveLength(1);
});
