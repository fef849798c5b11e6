import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import type { PressHandler } from '@/components/common/useGuardedPress';
import { SPACING } from '@/config/theme';
import { toDeviceTime } from '@/domain/time';
import type { EpochMs } from '@/domain/types';
import { useInterfaceLocale } from '@/hooks/useInterfaceLocale';
import { formatDateTime } from '@/i18n/formatters';

interface CardSentStatusProps {
  sentAt: EpochMs;
  canSend: boolean;
  onSend: PressHandler;
  onUndo: PressHandler;
}

export function CardSentStatus({ sentAt, canSend, onSend, onUndo }: CardSentStatusProps) {
  const { t } = useTranslation();
  const locale = useInterfaceLocale();

  return (
    <View style={styles.container}>
      <View style={styles.status}>
        <Icon name="checkmark-circle" size={24} tone="success" />
        <View accessible aria-live="polite" style={styles.texts}>
          <Text variant="detail" weight="extraBold" tone="success">
            {t('card.sent')}
          </Text>
          <Text variant="caption" tone="secondary">
            {formatDateTime(toDeviceTime(sentAt), locale)}
          </Text>
        </View>
      </View>
      <View style={styles.actions}>
        <Button variant="text" size="compact" label={t('common.undo')} onPress={onUndo} />
        <Button
          variant="text"
          size="compact"
          label={t('card.sendAgain')}
          disabled={!canSend}
          onPress={onSend}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  status: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  texts: { flexShrink: 1 },
  actions: { maxWidth: '100%', flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
});
