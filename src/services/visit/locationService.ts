import {
  findVisit,
  listVisitsWithoutPlaceLabel,
  updateVisit,
} from '@/database/queries/visitQueries';
import { buildPlaceLabel } from '@/domain/placeLabel';
import type { Visit } from '@/domain/types';
import type { LocationFix } from '@/platform/locationProvider';
import type { AccountScope } from '@/services/accountScope';
import { runWithTimeout } from '@/services/runWithTimeout';

const LOCATION_TIMEOUT_MS = 15_000;
/** An older fix comes from the system's cache, and can be the previous client's home. */
const MAX_FIX_AGE_MS = 10_000;
const GEOCODING_TIMEOUT_MS = 10_000;
/** Device geocoders limit their request rate. The next run takes the remaining visits. */
const GEOCODING_BATCH_SIZE = 25;

/** Reads the visit's one fix and geocodes it. Without a valid fix the location stays unavailable. */
export async function captureVisitLocation(scope: AccountScope, visitId: string): Promise<void> {
  // A rejection means a timeout or disabled location services.
  const fix = await readCurrentFix(scope, visitId).catch(() => null);
  if (!fix || !isVisitInProgress(scope, visitId)) return;

  const position = { lat: fix.lat, lng: fix.lng, accuracyM: fix.accuracyM };
  updateVisit(scope.database, visitId, { ...position, locationStatus: 'captured' });
  await geocodeVisit(scope, { ...position, id: visitId });
}

/** Labels the stored fixes that have no label, without a location read. */
export async function geocodePendingVisits(scope: AccountScope): Promise<void> {
  for (const visit of listVisitsWithoutPlaceLabel(scope.database, GEOCODING_BATCH_SIZE)) {
    await geocodeVisit(scope, visit);
  }
}

function isVisitInProgress({ database }: AccountScope, visitId: string): boolean {
  return findVisit(database, visitId)?.status === 'in_progress';
}

async function readCurrentFix(scope: AccountScope, visitId: string): Promise<LocationFix | null> {
  const { locationProvider, clock } = scope;
  const isGranted = await locationProvider.requestPermission();
  if (!isGranted || !isVisitInProgress(scope, visitId)) return null;

  const requestedAt = clock.getCurrentTime();
  const fix = await runWithTimeout(locationProvider.readFix(), LOCATION_TIMEOUT_MS);
  // Timers pause while the app is in the background, so the clock is checked as well.
  const isLate = clock.getCurrentTime() - requestedAt > LOCATION_TIMEOUT_MS;
  const isStale = requestedAt - fix.capturedAt > MAX_FIX_AGE_MS;
  return isLate || isStale ? null : fix;
}

async function geocodeVisit(
  { database, locationProvider }: AccountScope,
  { id, lat, lng, accuracyM }: Pick<Visit, 'id' | 'lat' | 'lng' | 'accuracyM'>
): Promise<void> {
  if (lat === null || lng === null) return;

  // A rejection is expected offline. The coordinates are shown until a later run succeeds.
  const address = await runWithTimeout(
    locationProvider.findAddress({ lat, lng }),
    GEOCODING_TIMEOUT_MS
  ).catch(() => null);
  const placeLabel = address && buildPlaceLabel(address, accuracyM);
  if (placeLabel) updateVisit(database, id, { placeLabel });
}
