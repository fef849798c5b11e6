import { buildCardTitles } from './buildCardTitles';

import type { CardContent } from '@/domain/cardContent';
import { getUtcOffsetMinutes, MINUTE_MS, toInstant, toLocalDate } from '@/domain/time';
import type { Visit } from '@/domain/types';
import { getTranslator } from '@/i18n/i18n';
import type { AppDependencies } from '@/services/dependencies';
import { buildVisitReport } from '@/services/report/buildVisitReport';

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
  const utcOffsetMinutes = getUtcOffsetMinutes(startedAt);
  const visit: Visit = {
    id: 'sample',
    stayId: 'sample',
    status: 'finished',
    startedAt,
    startUtcOffsetMinutes: utcOffsetMinutes,
    endedAt: startedAt + 45 * MINUTE_MS,
    endUtcOffsetMinutes: utcOffsetMinutes,
    startTimeSource: 'captured',
    timeSource: 'captured',
    lat: null,
    lng: null,
    accuracyM: null,
    placeLabel: t('card.sample.placeLabel'),
    locationStatus: 'captured',
    tasks: ['fed', 'water', 'walk', 'play'],
    note: t('card.sample.note'),
    needsAttention: false,
    cardSentAt: null,
  };
  const locale = { language, uses24HourClock: deviceLocale.uses24HourClock() };
  return {
    ...branding,
    ...buildCardTitles(['Bruno', 'Miso'], language),
    report: buildVisitReport({ visit, photos: [], medicationRecords: [] }, locale),
    photos: [],
  };
}
