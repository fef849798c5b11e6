import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import { memo, type ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/common/Badge';
import { Card } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { StoredImage } from '@/components/common/StoredImage';
import { TaskIcon } from '@/components/common/TaskIcon';
import { Text } from '@/components/common/Text';
import { VisitSyncBadge } from '@/components/journal/VisitSyncBadge';
import { RADII, SPACING } from '@/config/theme';
import { getTaskKind } from '@/domain/tasks';
import type { Visit, VisitDetails } from '@/domain/types';
import { getVisitDate, getVisitEnd, getVisitStart } from '@/domain/visitTimes';
import { useVisitSyncState } from '@/hooks/journal/useVisitSyncState';
import { useInterfaceLocale } from '@/hooks/useInterfaceLocale';
import { formatClockTime, formatDate, formatTimeRange } from '@/i18n/formatters';
import { useTheme } from '@/providers/ThemeProvider';

type Indicator = Required<Pick<ComponentProps<typeof Badge>, 'label' | 'tone' | 'icon'>>;

function getStatusIndicator(visit: Visit, t: TFunction): Indicator {
  if (visit.status === 'in_progress')
    return { label: t('stays.timeline.inProgress'), tone: 'accent', icon: 'radio-button-on' };
  if (visit.cardSentAt === null)
    return { label: t('stays.timeline.cardNotSent'), tone: 'warning', icon: 'paper-plane' };
  return { label: t('stays.timeline.cardSent'), tone: 'success', icon: 'checkmark' };
}

function listBadges({ visit, medicationRecords }: VisitDetails, t: TFunction): Indicator[] {
  const badges: Indicator[] = [];
  if (visit.needsAttention)
    badges.push({ label: t('stays.timeline.needsAttention'), tone: 'warning', icon: 'warning' });
  if (medicationRecords.some((record) => record.outcome === 'not_given'))
    badges.push({ label: t('stays.timeline.notGiven'), tone: 'danger', icon: 'close-circle' });
  if (visit.timeSource === 'manual')
    badges.push({ label: t('stays.timeline.manualTime'), tone: 'neutral', icon: 'create-outline' });
  return badges;
}

export const TimelineVisitCard = memo(function TimelineVisitCard({
  details,
}: {
  details: VisitDetails;
}) {
  const { t } = useTranslation();
  const { colors, tasks } = useTheme();
  const locale = useInterfaceLocale();
  const navigation = useNavigation();

  const {
    visit,
    photos: [coverPhoto],
  } = details;
  const syncState = useVisitSyncState(visit.stayId, visit.id);
  const start = getVisitStart(visit);
  const end = getVisitEnd(visit);
  const times = end
    ? formatTimeRange(start, end, locale)
    : t('today.startedAt', { time: formatClockTime(start, locale) });
  const description = visit.note.trim() || visit.placeLabel;
  const status = getStatusIndicator(visit, t);
  const badges = listBadges(details, t);
  const accessibilityLabel = [
    t('stays.openVisit'),
    formatDate(getVisitDate(visit), 'long', locale.language),
    times,
    ...[status, ...badges].map(({ label }) => label),
    ...(syncState ? [t(`journal.visitStates.${syncState}`)] : []),
  ].join(', ');

  return (
    <Card
      variant={end ? 'plain' : 'tinted'}
      aria-label={accessibilityLabel}
      onPress={() => navigation.navigate(end ? 'CardPreview' : 'VisitLog', { visitId: visit.id })}
      style={styles.card}
    >
      <View style={styles.header}>
        <View style={styles.texts}>
          <Text weight="extraBold">{times}</Text>
          {description ? (
            <Text variant="label" weight="regular" tone="secondary" numberOfLines={2}>
              {description}
            </Text>
          ) : null}
        </View>
        {coverPhoto && (
          <StoredImage
            path={coverPhoto.thumbnailUri}
            style={[styles.thumbnail, { backgroundColor: colors.mutedSurface }]}
          />
        )}
      </View>
      {badges.length > 0 && (
        <View style={styles.row}>
          {badges.map((badge) => (
            <Badge key={badge.label} {...badge} />
          ))}
        </View>
      )}
      <View style={styles.row}>
        {[...new Set(visit.tasks.map(getTaskKind))].map((kind) => (
          <View key={kind} style={[styles.task, { backgroundColor: tasks[kind].fill }]}>
            <TaskIcon kind={kind} size={16} />
          </View>
        ))}
        <View style={[styles.row, styles.status]}>
          <Icon name={status.icon} size={14} tone={status.tone} />
          <Text variant="caption" weight="extraBold" tone={status.tone}>
            {status.label}
          </Text>
        </View>
      </View>
      {syncState && <VisitSyncBadge syncState={syncState} />}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flex: 1, gap: SPACING.sm, marginBottom: SPACING.md, padding: SPACING.md },
  header: { flexDirection: 'row', gap: SPACING.md },
  texts: { flex: 1 },
  thumbnail: { width: 64, height: 64, borderRadius: RADII.photo },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.xs },
  task: { width: 28, height: 28, alignItems: 'center', justifyContent: 'center', borderRadius: 9 },
  status: { marginLeft: 'auto' },
});
