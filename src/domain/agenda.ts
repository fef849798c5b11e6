import { countVisitsDueOn } from './staySchedule';
import { getStayEndInstant, getStayStatus } from './stayStatus';
import { sumValues } from './sumValues';
import { HOUR_MS, toLocalDate, toWallClockTime } from './time';
import type { EpochMs, Stay, StayDetails, StayStatus, Visit } from './types';
import { getVisitStart } from './visitTimes';

/** How long an unsent card and an ended stay remain on Today. */
export const REMINDER_DURATION_MS = 72 * HOUR_MS;
export const UPCOMING_DAY_COUNT = 7;
const MINUTES_PER_DAY = 24 * 60;

export interface AgendaStay extends StayDetails {
  lastVisitStartedAt: EpochMs | null;
}

export interface AgendaRecords {
  stays: AgendaStay[];
  visitsInProgress: Visit[];
  /** The visits of the last week, oldest first. */
  recentVisits: Visit[];
  visitsWithUnsentCard: Visit[];
}

export interface StayProgress extends AgendaStay {
  status: StayStatus;
  visitInProgress: Visit | null;
  /** The finished visits that started today, oldest first. */
  finishedVisits: Visit[];
  /** The visits scheduled for today, or those started today if there are more. */
  expectedVisitCount: number;
  /** When the next visit of today is likely, in minutes since midnight. */
  nextVisitMinutes: number;
}

export interface AgendaVisit extends StayDetails {
  visit: Visit;
}

/** In display order. */
const SECTION_NAMES = ['upNext', 'done', 'notDue', 'justEnded', 'startingSoon'] as const;
export type AgendaSectionName = (typeof SECTION_NAMES)[number];

export interface Agenda {
  visitsInProgress: AgendaVisit[];
  unsentCards: AgendaVisit[];
  /** Only the sections that have a stay. */
  sections: { name: AgendaSectionName; stays: StayProgress[] }[];
  finishedVisitCount: number;
  expectedVisitCount: number;
}

/** Takes the time of the corresponding visit on the stay's previous day of visits. */
function estimateNextVisitMinutes(
  stay: Stay,
  stayVisits: Visit[],
  isVisitedToday: boolean
): number {
  const correspondingVisit = stayVisits.at(-stay.visitsPerDay);
  if (!correspondingVisit) return isVisitedToday ? MINUTES_PER_DAY : 0;
  const { hours, minutes } = toWallClockTime(getVisitStart(correspondingVisit));
  return hours * 60 + minutes;
}

function getStayProgress(
  agendaStay: AgendaStay,
  records: AgendaRecords,
  currentTime: EpochMs
): StayProgress {
  const { stay, lastVisitStartedAt } = agendaStay;
  const status = getStayStatus(stay, lastVisitStartedAt !== null, currentTime);
  const today = toLocalDate(currentTime);
  const stayVisits = records.recentVisits.filter((visit) => visit.stayId === stay.id);
  const startedVisits = stayVisits.filter((visit) => toLocalDate(visit.startedAt) >= today);
  const dueVisitCount = status === 'active' ? countVisitsDueOn(stay, today) : 0;
  return {
    ...agendaStay,
    status,
    visitInProgress: records.visitsInProgress.find((visit) => visit.stayId === stay.id) ?? null,
    finishedVisits: startedVisits.filter((visit) => visit.status === 'finished'),
    expectedVisitCount: Math.max(dueVisitCount, startedVisits.length),
    nextVisitMinutes:
      startedVisits.length < dueVisitCount
        ? estimateNextVisitMinutes(stay, stayVisits, startedVisits.length > 0)
        : MINUTES_PER_DAY,
  };
}

function selectSection(progress: StayProgress, currentTime: EpochMs): AgendaSectionName | null {
  if (progress.visitInProgress) return null;
  if (progress.status === 'planned') return 'startingSoon';
  if (progress.status === 'ended') {
    const isRecent = currentTime - getStayEndInstant(progress.stay) < REMINDER_DURATION_MS;
    return isRecent && progress.lastVisitStartedAt !== null ? 'justEnded' : null;
  }
  if (progress.expectedVisitCount === 0) return 'notDue';
  return progress.finishedVisits.length < progress.expectedVisitCount ? 'upNext' : 'done';
}

function compareStays(first: StayProgress, second: StayProgress): number {
  return (
    first.nextVisitMinutes - second.nextVisitMinutes ||
    (first.lastVisitStartedAt ?? 0) - (second.lastVisitStartedAt ?? 0) ||
    first.stay.startDate.localeCompare(second.stay.startDate) ||
    first.client.createdAt - second.client.createdAt
  );
}

function joinStays(visits: Visit[], stays: AgendaStay[]): AgendaVisit[] {
  return visits.flatMap((visit) =>
    stays.filter(({ stay }) => stay.id === visit.stayId).map((details) => ({ ...details, visit }))
  );
}

export function buildAgenda(records: AgendaRecords, currentTime: EpochMs): Agenda {
  const stays = records.stays
    .map((stay) => getStayProgress(stay, records, currentTime))
    .sort(compareStays);
  const sections = SECTION_NAMES.map((name) => ({
    name,
    stays: stays.filter((progress) => selectSection(progress, currentTime) === name),
  }));
  return {
    visitsInProgress: joinStays(records.visitsInProgress, records.stays).sort(
      (first, second) => second.visit.startedAt - first.visit.startedAt
    ),
    unsentCards: joinStays(records.visitsWithUnsentCard, records.stays),
    sections: sections.filter((section) => section.stays.length > 0),
    finishedVisitCount: sumValues(stays.map((stay) => stay.finishedVisits.length)),
    expectedVisitCount: sumValues(stays.map((stay) => stay.expectedVisitCount)),
  };
}
