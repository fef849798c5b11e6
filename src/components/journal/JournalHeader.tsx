import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/common/Badge';
import { Icon, type IconName } from '@/components/common/Icon';
import { Text, type TextTone } from '@/components/common/Text';
import { SPACING } from '@/config/theme';
import type { JournalState } from '@/domain/journal';
import { toDeviceTime, toLocalDate } from '@/domain/time';
import type { EpochMs } from '@/domain/types';
import { useInterfaceLocale } from '@/hooks/useInterfaceLocale';
import { formatClockTime, formatDateTime } from '@/i18n/formatters';

const STATE_ICONS: Record<JournalState, { name: IconName; tone: TextTone }> = {
  locked: { name: 'radio', tone: 'secondary' },
  proExpired: { name: 'radio', tone: 'secondary' },
  notShared: { name: 'radio', tone: 'accent' },
  sharing: { name: 'radio', tone: 'accent' },
  unconfirmed: { name: 'alert-circle', tone: 'warning' },
  live: { name: 'radio', tone: 'success' },
  paused: { name: 'pause-circle', tone: 'warning' },
  revoking: { name: 'unlink', tone: 'warning' },
  revoked: { name: 'unlink', tone: 'secondary' },
  expired: { name: 'time-outline', tone: 'secondary' },
  closed: { name: 'time-outline', tone: 'secondary' },
};

interface JournalHeaderProps {
  state: JournalState;
  lastViewedAt: EpochMs | null;
  currentTime: EpochMs;
}

export function JournalHeader({ state, lastViewedAt, currentTime }: JournalHeaderProps) {
  const { t } = useTranslation();
  const locale = useInterfaceLocale();

  function formatLastView(): string {
    if (lastViewedAt === null) return t('journal.notOpened');
    const isToday = toLocalDate(lastViewedAt) === toLocalDate(currentTime);
    const formatTime = isToday ? formatClockTime : formatDateTime;
    return t('journal.opened', { time: formatTime(toDeviceTime(lastViewedAt), locale) });
  }

  return (
    <View style={styles.header}>
      <View style={styles.titleRow}>
        <Icon {...STATE_ICONS[state]} />
        <Text role="heading" weight="extraBold" style={styles.title}>
          {t(`journal.states.${state}.title`)}
        </Text>
      </View>
      {(state === 'locked' || state === 'proExpired') && (
        <Badge icon="ribbon" label={t('journal.proBadge')} />
      )}
      {(state === 'live' || state === 'paused') && (
        <Text variant="caption" tone="secondary">
          {formatLastView()}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  titleRow: {
    flexGrow: 1,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  title: { flexShrink: 1 },
});
