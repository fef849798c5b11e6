import type { TFunction } from 'i18next';

import { getCustomTaskLabel, listCustomTasks, TASK_CODES } from '@/domain/tasks';
import { joinLabels } from '@/domain/text';
import { getDurationMinutes } from '@/domain/time';
import type { MedicationRecord, Visit, VisitDetails } from '@/domain/types';
import { type ReportMedication, type ReportTask, type VisitReport } from '@/domain/visitReport';
import { getVisitDate, getVisitEnd, getVisitStart } from '@/domain/visitTimes';
import {
  formatClockTime,
  formatDate,
  formatDuration,
  formatTimeRange,
  type FormatLocale,
} from '@/i18n/formatters';
import { getTranslator } from '@/i18n/i18n';

const COORDINATE_DECIMAL_COUNT = 4;

/** The single source of a visit's text on the card, in the journal and in the PDF. */
export function buildVisitReport(details: VisitDetails, locale: FormatLocale): VisitReport {
  const { visit, medicationRecords } = details;
  const { language } = locale;
  const t = getTranslator(language);
  const date = getVisitDate(visit);
  const start = getVisitStart(visit);
  const end = getVisitEnd(visit);
  const startTimeLabel = formatClockTime(start, locale);
  const note = normalizeNote(visit.note);

  return {
    date,
    dayLabel: formatDate(date, 'long', language),
    shortDayLabel: formatDate(date, 'short', language),
    startTimeLabel,
    timeRangeLabel: end
      ? formatTimeRange(start, end, locale)
      : t('report.since', { time: startTimeLabel }),
    durationLabel: end && formatDuration(getDurationMinutes(start.instant, end.instant), language),
    manualTimeLabel: getManualTimeLabel(visit, t),
    placeLabel: visit.placeLabel,
    locationLabel: getLocationLabel(visit, t),
    attentionLabel: visit.needsAttention ? getAttentionLabel(note, t) : null,
    tasks: listTasks(details, t),
    medications: medicationRecords.map((record) => buildMedication(record, visit, locale)),
    note,
  };
}

/** Keeps single spaces, and at most one blank line between paragraphs. */
function normalizeNote(note: string): string {
  return note
    .split(/\r\n|[\n\v\f\r\u0085\u2028\u2029]/)
    .map((line) => line.replace(/[ \t]+/g, ' ').trim())
    .join('\n')
    .replace(/\n{3,}/g, '\n\n')
    .trim();
}

function getManualTimeLabel(visit: Visit, t: TFunction): string | null {
  if (visit.startTimeSource === 'manual') return t('report.manualTimes');
  return visit.timeSource === 'manual' ? t('report.manualEndTime') : null;
}

export function getLocationLabel({ placeLabel, lat, lng }: Visit, t: TFunction): string {
  if (placeLabel) return placeLabel;
  if (lat === null || lng === null) return t('report.locationUnavailable');
  return [lat, lng].map((degrees) => degrees.toFixed(COORDINATE_DECIMAL_COUNT)).join(', ');
}

function getAttentionLabel(note: string, t: TFunction): string {
  return t(note ? 'report.attention' : 'report.attentionWithoutNote');
}

/** Returns the tasks in catalog order, so that every report of a stay reads alike. */
function listTasks({ visit, medicationRecords }: VisitDetails, t: TFunction): ReportTask[] {
  // Records replace "Medication given", which would contradict a dose that was not given.
  const standardTasks = TASK_CODES.filter((code) => visit.tasks.includes(code))
    .filter((code) => code !== 'medication_given' || medicationRecords.length === 0)
    .map((code) => ({ code, label: t(`report.tasks.${code}`) }));
  const customTasks = listCustomTasks(visit.tasks).map((task): ReportTask => ({
    code: 'custom',
    label: getCustomTaskLabel(task),
  }));
  return [...standardTasks, ...customTasks];
}

function buildMedication(
  record: MedicationRecord,
  visit: Visit,
  locale: FormatLocale
): ReportMedication {
  const t = getTranslator(locale.language);
  const { outcome, petName, medicationName, dose } = record;
  const doseLabel = dose ? `${medicationName}, ${dose}` : medicationName;
  const statusLabel =
    outcome === 'given'
      ? (formatDoseTime(record, visit, locale) ?? t('report.given'))
      : t('report.notGiven');
  return {
    outcome,
    label: joinLabels([petName, doseLabel, statusLabel]),
    petName,
    doseLabel,
    statusLabel,
  };
}

/** A record made after its visit has `recordedAt` equal to `endedAt`, which is not a dose time. */
function formatDoseTime(
  { recordedAt }: MedicationRecord,
  visit: Visit,
  locale: FormatLocale
): string | null {
  const isDuringVisit = recordedAt >= visit.startedAt && recordedAt < (visit.endedAt ?? Infinity);
  if (!isDuringVisit || visit.startTimeSource === 'manual') return null;
  return formatClockTime({ ...getVisitStart(visit), instant: recordedAt }, locale);
}
