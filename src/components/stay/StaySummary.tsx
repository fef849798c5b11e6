import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { StayStatusBadge } from './StayStatusBadge';

import { Button } from '@/components/common/Button';
import { PetAvatarGroup } from '@/components/common/PetAvatarGroup';
import { Text } from '@/components/common/Text';
import { JournalPanel } from '@/components/journal/JournalPanel';
import { SPACING } from '@/config/theme';
import { countStayDays } from '@/domain/staySchedule';
import { joinLabels, preventLineBreaks } from '@/domain/text';
import { countDaysBetween } from '@/domain/time';
import type { LocalDate, StayStatus } from '@/domain/types';
import { useInterfaceLocale } from '@/hooks/useInterfaceLocale';
import { formatDateRange, formatPetNames } from '@/i18n/formatters';
import type { StayOverview } from '@/services/stay/stayDetailService';

interface StaySummaryProps {
  overview: StayOverview;
  status: StayStatus;
  today: LocalDate;
}

export function StaySummary({ overview, status, today }: StaySummaryProps) {
  const { t } = useTranslation();
  const { language } = useInterfaceLocale();
  const navigation = useNavigation();
  const { stay, client, pets, hasFinishedVisit } = overview;

  const details = [formatDateRange(stay.startDate, stay.endDate, language)];
  const dayNumber = countDaysBetween(stay.startDate, today) + 1;
  const dayCount = countStayDays(stay);
  if (status === 'active' && dayNumber >= 1 && dayCount > 1)
    details.push(t('stays.dayProgress', { dayNumber, dayCount }));

  return (
    <View style={styles.summary}>
      <View style={styles.row}>
        <PetAvatarGroup pets={pets} size={54} />
        <View style={styles.titles}>
          <Text role="heading" variant="heading" numberOfLines={2}>
            {formatPetNames(pets, language)}
          </Text>
          <Text variant="detail" tone="secondary">
            {joinLabels([client.ownerName, ...details.map(preventLineBreaks)])}
          </Text>
          {status !== 'active' && <StayStatusBadge status={status} />}
        </View>
      </View>
      <JournalPanel
        stayId={stay.id}
        exportButton={
          <Button
            variant="soft"
            size="compact"
            icon="document-text"
            label={t('stays.exportPdf')}
            disabled={!hasFinishedVisit}
            onPress={() => navigation.navigate('StayPdf', { stayId: stay.id })}
          />
        }
      />
      {!hasFinishedVisit && (
        <Text variant="caption" tone="secondary" align="center">
          {t('stays.exportDisabled')}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACING.md, paddingBottom: SPACING.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  titles: { flex: 1, gap: 2 },
});
