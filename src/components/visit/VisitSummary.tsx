import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { OverdueVisitBanner } from './OverdueVisitBanner';

import { Icon, type IconName } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { SPACING } from '@/config/theme';
import { joinLabels } from '@/domain/text';
import { getDurationMinutes, toLocalDate, toWallClockTime } from '@/domain/time';
import type { EpochMs, Visit } from '@/domain/types';
import { getVisitDate, getVisitEnd, getVisitStart, isVisitOverdue } from '@/domain/visitTimes';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useInterfaceLocale } from '@/hooks/useInterfaceLocale';
import { useIsCapturingLocation } from '@/hooks/visit/useLocationCapture';
import {
  formatClockTime,
  formatDate,
  formatDuration,
  formatTimeRange,
  type FormatLocale,
} from '@/i18n/formatters';
import { getLocationLabel } from '@/services/report/buildVisitReport';

/** Returns "9:23 AM · 18 min", after the date unless it is today or the range includes it. */
function formatTimes(visit: Visit, currentTime: EpochMs, locale: FormatLocale): string {
  const date = getVisitDate(visit);
  const start = getVisitStart(visit);
  const end = getVisitEnd(visit);
  const parts = [
    end ? formatTimeRange(start, end, locale) : formatClockTime(start, locale),
    formatDuration(
      getDurationMinutes(visit.startedAt, visit.endedAt ?? currentTime),
      locale.language
    ),
  ];
  const needsDate =
    date !== toLocalDate(currentTime) && toWallClockTime(end ?? start).date === date;
  if (needsDate) parts.unshift(formatDate(date, 'short', locale.language));
  return joinLabels(parts);
}

function SummaryItem({ icon, text }: { icon: IconName; text: string }) {
  return (
    <View style={styles.item}>
      <Icon name={icon} size={15} tone="accent" />
      <Text variant="detail" tone="secondary" style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

export function VisitSummary({ visit }: { visit: Visit }) {
  const { t } = useTranslation();
  const locale = useInterfaceLocale();
  const currentTime = useCurrentTime();
  const isFindingLocation = useIsCapturingLocation(visit.id) && visit.status === 'in_progress';
  const locationLabel = isFindingLocation ? t('visit.findingLocation') : getLocationLabel(visit, t);

  return (
    <>
      <View style={styles.summary}>
        <SummaryItem icon="time" text={formatTimes(visit, currentTime, locale)} />
        <SummaryItem icon="location" text={locationLabel} />
        {visit.timeSource === 'manual' && (
          <SummaryItem icon="create" text={t('visit.manualTimes')} />
        )}
      </View>
      {isVisitOverdue(visit, currentTime) && <OverdueVisitBanner visit={visit} />}
    </>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACING.md,
    rowGap: 2,
  },
  item: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  text: { flexShrink: 1 },
});
