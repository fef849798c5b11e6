import type { AccountScope } from '../accountScope';
import { buildVisitReport } from '../report/buildVisitReport';

import type { Snapshot, SnapshotVisit } from '@/api/generated';
import { findStayDetails, listVisitDetails } from '@/database/queries/detailQueries';
import { findJournal } from '@/database/queries/journalQueries';
import type { VisitDigest } from '@/domain/journalSyncStatus';
import type { VisitDetails } from '@/domain/types';
import { formatPetNames, type FormatLocale } from '@/i18n/formatters';

interface VisitContent extends VisitDigest {
  /** The serialized input from which `snapshotVisit` was built. */
  cacheKey: string;
  snapshotVisit: SnapshotVisit;
}

export interface JournalContent {
  stayId: string;
  snapshot: Omit<Snapshot, 'revision'>;
  snapshotHash: string;
  visits: VisitContent[];
}

/** Fields are listed one by one, because the report's `locationLabel` can hold coordinates. */
function buildSnapshotVisit(details: VisitDetails, locale: FormatLocale): SnapshotVisit {
  const { visit, photos } = details;
  const report = buildVisitReport(details, locale);
  return {
    id: visit.id,
    status: visit.status,
    startedAt: new Date(visit.startedAt).toISOString(),
    utcOffsetMinutes: visit.startUtcOffsetMinutes,
    date: report.date,
    dayLabel: report.dayLabel,
    startTimeLabel: report.startTimeLabel,
    timeRangeLabel: report.timeRangeLabel,
    durationLabel: report.durationLabel,
    manualTimeLabel: report.manualTimeLabel,
    placeLabel: report.placeLabel,
    attentionLabel: report.attentionLabel,
    tasks: report.tasks,
    medications: report.medications.map(({ outcome, label }) => ({ outcome, label })),
    note: report.note,
    photos: photos.map(({ id, width, height }) => ({ key: id, width, height })),
  };
}

/**
 * Returns null when the stay no longer exists. Only the visits that differ from `previousContent`
 * are formatted and hashed.
 */
export async function buildJournalContent(
  { database, cryptography, deviceLocale }: AccountScope,
  stayId: string,
  previousContent?: JournalContent
): Promise<JournalContent | null> {
  const stayDetails = findStayDetails(database, stayId);
  if (!stayDetails) return null;

  const { stay, client, pets } = stayDetails;
  const locale = { language: client.lang, uses24HourClock: deviceLocale.uses24HourClock() };
  const failedPhotoIds = new Set(findJournal(database, stayId)?.failedPhotoIds);
  const cachedVisits = new Map(previousContent?.visits.map((visit) => [visit.cacheKey, visit]));

  async function buildVisitContent(details: VisitDetails): Promise<VisitContent> {
    const photoIds = details.photos.map((photo) => photo.id);
    // The page would show a failed photo as still uploading.
    const photos = details.photos.filter((photo) => !failedPhotoIds.has(photo.id));
    const publishedDetails = { ...details, photos };
    const cacheKey = JSON.stringify([publishedDetails, photoIds, locale]);
    const cachedVisit = cachedVisits.get(cacheKey);
    if (cachedVisit) return cachedVisit;

    const snapshotVisit = buildSnapshotVisit(publishedDetails, locale);
    const hash = await cryptography.hashText(JSON.stringify(snapshotVisit));
    return { id: details.visit.id, hash, photoIds, cacheKey, snapshotVisit };
  }

  const visits = await Promise.all(listVisitDetails(database, stayId).map(buildVisitContent));
  const header = {
    lang: client.lang,
    title: formatPetNames(pets, client.lang),
    scheduledEndAt: new Date(stay.scheduledEndAt).toISOString(),
    endedAt: stay.endedAt === null ? null : new Date(stay.endedAt).toISOString(),
  };
  const visitHashes = visits.map((visit) => visit.hash);
  return {
    stayId,
    snapshot: { ...header, visits: visits.map((visit) => visit.snapshotVisit) },
    snapshotHash: await cryptography.hashText(JSON.stringify([header, visitHashes])),
    visits,
  };
}
