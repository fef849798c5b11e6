import { selectPageLayout } from './pageLayout';
import type { PdfPlan } from './readPdfPlan';
import type { EmbeddedImage, StayDocument } from './stayDocument';

import { getSitter } from '@/database/queries/sitterQueries';
import { getStayDateRange, type PdfPart } from '@/domain/pdfParts';
import { sumValues } from '@/domain/sumValues';
import { joinLabels } from '@/domain/text';
import { getDurationMinutes } from '@/domain/time';
import type { Language, VisitDetails } from '@/domain/types';
import { formatDuration, formatFullDateRange, formatPetNames } from '@/i18n/formatters';
import { getTranslator } from '@/i18n/i18n';
import type { AccountScope } from '@/services/accountScope';
import { buildVisitReport } from '@/services/report/buildVisitReport';

interface DocumentImages {
  logo: EmbeddedImage | null;
  photosById: Map<string, EmbeddedImage>;
}

function formatTotalDuration(visits: VisitDetails[], language: Language): string {
  const durations = visits.map(({ visit }) =>
    getDurationMinutes(visit.startedAt, visit.endedAt ?? visit.startedAt)
  );
  return formatDuration(sumValues(durations), language);
}

function buildPartLabel({ stay, client, parts }: PdfPlan, part: PdfPart): string {
  const t = getTranslator(client.lang);
  const stayVisits = parts.flatMap(({ visits }) => visits);
  const { startDate, endDate } = getStayDateRange(stay, stayVisits);
  const summary = joinLabels([
    formatFullDateRange(startDate, endDate, client.lang),
    t('stays.visitCount', { count: stayVisits.length }),
    formatTotalDuration(stayVisits, client.lang),
  ]);
  return joinLabels([
    t('pdf.part', { number: parts.indexOf(part) + 1, total: parts.length }),
    t('pdf.document.wholeStay', { summary }),
  ]);
}

/** `part` must be an element of `plan.parts`. */
export function buildStayDocument(
  { database, deviceLocale }: AccountScope,
  plan: PdfPlan,
  part: PdfPart,
  { logo, photosById }: DocumentImages
): StayDocument {
  const { businessName, accentColor } = getSitter(database);
  const language = plan.client.lang;
  const locale = { language, uses24HourClock: deviceLocale.uses24HourClock() };
  const stayVisits = plan.parts.flatMap(({ visits }) => visits);

  return {
    language,
    pageLayout: selectPageLayout(deviceLocale.getRegionCode()),
    accentColor,
    businessName,
    logo,
    ownerName: plan.client.ownerName,
    title: formatPetNames(plan.pets, language),
    dateRangeLabel: formatFullDateRange(part.startDate, part.endDate, language),
    partLabel: plan.parts.length > 1 ? buildPartLabel(plan, part) : null,
    stayVisitCount: stayVisits.length,
    totalDurationLabel: formatTotalDuration(part.visits, language),
    visits: part.visits.map((details) => ({
      number: stayVisits.indexOf(details) + 1,
      report: buildVisitReport(details, locale),
      photos: details.photos.flatMap((photo) => photosById.get(photo.id) ?? []),
    })),
  };
}
