import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/common/Icon';
import { Text, type TextTone } from '@/components/common/Text';
import { SPACING } from '@/config/theme';
import type { SyncState } from '@/domain/types';

const APPEARANCES: Record<SyncState, { icon: IconName; tone: TextTone }> = {
  local: { icon: 'cloud-upload-outline', tone: 'warning' },
  uploaded: { icon: 'cloud-done-outline', tone: 'secondary' },
  failed: { icon: 'alert-circle', tone: 'danger' },
};

export function VisitSyncBadge({ syncState }: { syncState: SyncState }) {
  const { t } = useTranslation();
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
