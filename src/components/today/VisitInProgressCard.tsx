import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { StayLink } from './StayLink';
import { OverdueVisitBanner } from '../visit/OverdueVisitBanner';

import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import type { AgendaVisit } from '@/domain/agenda';
import { getDurationMinutes, toLocalDate } from '@/domain/time';
import type { EpochMs } from '@/domain/types';
import { getVisitDate, getVisitStart, isVisitOverdue } from '@/domain/visitTimes';
import { useInterfaceLocale } from '@/hooks/useInterfaceLocale';
import { formatClockTime, formatDateTime, formatDuration, formatPetNames } from '@/i18n/formatters';

interface VisitInProgressCardProps {
  entry: AgendaVisit;
  currentTime: EpochMs;
}

export function VisitInProgressCard({ entry, currentTime }: VisitInProgressCardProps) {
  const { t } = useTranslation();
  const locale = useInterfaceLocale();
  const navigation = useNavigation();
  const { visit, pets } = entry;

  const duration = formatDuration(
    getDurationMinutes(visit.startedAt, currentTime),
    locale.language
  );
  const formatStart =
    getVisitDate(visit) === toLocalDate(currentTime) ? formatClockTime : formatDateTime;
  const startText = t('today.startedAt', { time: formatStart(getVisitStart(visit), locale) });
  const street = visit.placeLabel?.split(',')[0];

  return (
    <Card variant="tinted">
      <StayLink
        details={entry}
        overline={t('today.inProgress', { duration })}
        description={street ? `${startText} · ${street}` : startText}
      />
      {isVisitOverdue(visit, currentTime) && <OverdueVisitBanner visit={visit} />}
      <Button
        label={t('stays.continueVisit')}
        aria-label={t('today.continueVisitFor', { pets: formatPetNames(pets, locale.language) })}
        onPress={() => navigation.navigate('VisitLog', { visitId: visit.id })}
      />
    </Card>
  );
}
