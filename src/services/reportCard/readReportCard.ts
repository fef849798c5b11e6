import { buildCardTitles } from './buildCardTitles';

import { findStayDetails, findVisitDetails } from '@/database/queries/detailQueries';
import { getSitter } from '@/database/queries/sitterQueries';
import type { CardContent } from '@/domain/cardContent';
import { listPetsAt } from '@/domain/stayPets';
import type { Client, Visit } from '@/domain/types';
import type { AccountScope } from '@/services/accountScope';
import { buildVisitReport } from '@/services/report/buildVisitReport';

export interface ReportCardDetails {
  visit: Visit;
  client: Client;
  content: CardContent;
}

export function readReportCard(
  { database, deviceLocale, fileStorage }: AccountScope,
  visitId: string
): ReportCardDetails | null {
  const visitDetails = findVisitDetails(database, visitId);
  const stayDetails = visitDetails && findStayDetails(database, visitDetails.visit.stayId);
  if (!stayDetails) return null;

  const { client, pets } = stayDetails;
  const { businessName, logoUri, accentColor } = getSitter(database);
  const language = client.lang;
  const petNames = listPetsAt(pets, visitDetails.visit.startedAt).map((pet) => pet.name);
  const content: CardContent = {
    language,
    businessName,
    logoUri: logoUri && fileStorage.getFileUri(logoUri),
    accentColor,
    ...buildCardTitles(petNames, language),
    report: buildVisitReport(visitDetails, {
      language,
      uses24HourClock: deviceLocale.uses24HourClock(),
    }),
    photos: visitDetails.photos.map(({ localUri, width, height }) => ({
      uri: fileStorage.getFileUri(localUri),
      width,
      height,
    })),
  };
  return { visit: visitDetails.visit, client, content };
}
