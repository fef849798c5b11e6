import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/common/Icon';
import { Text, type TextTone } from '@/components/common/Text';
import { SPACING } from '@/config/theme';
import type { SyncState } from '@/domain/types';
import { useJournalSyncStore } from '@/store/journalSyncStore';

const APPEARANCES: Record<SyncState, { icon: IconName; tone: TextTone }> = {
  local: { icon: 'cloud-upload-outline', tone: 'warning' },
  uploaded: { icon: 'cloud-done-outline', tone: 'secondary' },
  failed: { icon: 'alert-circle', tone: 'danger' },
};

interface VisitSyncBadgeProps {
  stayId: string;
  visitId: string;
}

/** Renders nothing unless the stay has an active link. */
export function VisitSyncBadge({ stayId, visitId }: VisitSyncBadgeProps) {
  const { t } = useTranslation();
  const syncState = useJournalSyncStore(
    (statuses) => statuses[stayId]?.syncStatesByVisitId[visitId]
  );
  if (!syncState) return null;

  const { icon, tone } = APPEARANCES[syncState];
  return (
    <View style={styles.badge}>
      <Icon name={icon} size={15} tone={tone} />
      <Text variant="caption" weight="bold" tone={tone} style={styles.label}>
        {t(`journal.visitStates.${syncState}`)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  label: { flexShrink: 1 },
});
