import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { STAY_STATUS_TONES } from './StayStatusBadge';

import { Card } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { IconTile } from '@/components/common/IconTile';
import { RowLabel } from '@/components/common/RowLabel';
import { SPACING } from '@/config/theme';
import { getStayStatus } from '@/domain/stayStatus';
import { parseLocalDate } from '@/domain/time';
import type { EpochMs, Language, Stay } from '@/domain/types';
import { useInterfaceLocale } from '@/hooks/useInterfaceLocale';
import { formatDateRange } from '@/i18n/formatters';

interface StayRowProps {
  stay: Stay;
  visitCount: number;
  currentTime: EpochMs;
}

/** Adds the year to a stay that lies entirely within another year than the current one. */
function formatStayDates(
  { startDate, endDate }: Stay,
  currentTime: EpochMs,
  language: Language
): string {
  const range = formatDateRange(startDate, endDate, language);
  const year = parseLocalDate(startDate).getFullYear();
  const needsYear =
    year === parseLocalDate(endDate).getFullYear() && year !== new Date(currentTime).getFullYear();
  return needsYear ? `${range} · ${year}` : range;
}

export function StayRow({ stay, visitCount, currentTime }: StayRowProps) {
  const { t } = useTranslation();
  const { language } = useInterfaceLocale();
  const navigation = useNavigation();
  const status = getStayStatus(stay, visitCount > 0, currentTime);
  const dates = formatStayDates(stay, currentTime, language);
  const description = `${t(`stays.status.${status}`)} · ${t('stays.visitCount', { count: visitCount })}`;

  return (
    <Card
      aria-label={[t('stays.openStay'), dates, description].join(', ')}
      onPress={() => navigation.navigate('StayDetail', { stayId: stay.id })}
      style={styles.card}
    >
      <IconTile icon="calendar" size={48} tone={STAY_STATUS_TONES[status]} />
      <RowLabel label={dates} description={description} />
      <Icon name="chevron-forward" tone="secondary" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', marginTop: SPACING.md, padding: 14 },
});
