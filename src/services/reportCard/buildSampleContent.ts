import { buildCardTitles } from './buildCardTitles';

import type { CardContent } from '@/domain/cardContent';
import { MINUTE_MS, toDeviceTime, toInstant, toLocalDate } from '@/domain/time';
import type { Visit } from '@/domain/types';
import { buildFinishedFields } from '@/domain/visitPeriod';
import { createVisit } from '@/domain/visitStart';
import { getTranslator } from '@/i18n/i18n';
import type { AppDependencies } from '@/services/dependencies';
import { buildVisitReport } from '@/services/report/buildVisitReport';

const SAMPLE_DURATION_MS = 45 * MINUTE_MS;

export type CardBranding = Pick<
  CardContent,
  'businessName' | 'logoUri' | 'accentColor' | 'language'
>;

/** Returns the example visit on which the Business Profile previews `branding`. */
export function buildSampleContent(
  { clock, deviceLocale }: AppDependencies,
  branding: CardBranding
): CardContent {
  const { language } = branding;
  const t = getTranslator(language);
  const startedAt = toInstant({ date: toLocalDate(clock.getCurrentTime()), hours: 9, minutes: 0 });
  const start = toDeviceTime(startedAt);
  const end = toDeviceTime(startedAt + SAMPLE_DURATION_MS);
  const visit: Visit = {
    ...createVisit('sample', 'sample', start),
    ...buildFinishedFields({ start, end }, 'captured'),
    placeLabel: t('card.sample.placeLabel'),
    tasks: ['fed', 'water', 'walk', 'play'],
    note: t('card.sample.note'),
  };
  const locale = { language, uses24HourClock: deviceLocale.uses24HourClock() };
  return {
    ...branding,
    ...buildCardTitles(['Bruno', 'Miso'], language),
    report: buildVisitReport({ visit, photos: [], medicationRecords: [] }, locale),
    photos: [],
  };
}
