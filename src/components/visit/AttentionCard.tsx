import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { SwitchRow } from '@/components/common/SwitchRow';
import { SPACING } from '@/config/theme';
import { useContactOwner } from '@/hooks/client/useContactOwner';
import { useAccountMutation } from '@/hooks/useAccountMutation';
import { setNeedsAttention, type VisitLog } from '@/services/visit/visitLogService';

interface AttentionCardProps extends Pick<VisitLog, 'visit' | 'client'> {
  /** Called once the offer to call is laid out, when the sitter has just turned the switch on. */
  onExpand: () => void;
}

export function AttentionCard({ visit, client, onExpand }: AttentionCardProps) {
  const { t } = useTranslation();
  const { mutate, isIdle } = useAccountMutation(setNeedsAttention);
  const contactOwner = useContactOwner(client.phone);

  return (
    <Card>
      <SwitchRow
        icon="alert-circle"
        tone="warning"
        label={t('visit.attention.label')}
        description={t('visit.attention.description')}
        value={visit.needsAttention}
        onChange={(needsAttention) => mutate({ visitId: visit.id, needsAttention })}
      />
      {visit.needsAttention && (
        <View style={styles.offer} onLayout={isIdle ? undefined : onExpand}>
          <Banner tone="warning" icon="create" message={t('visit.attention.advice')} />
          <Button
            variant="soft"
            size="compact"
            icon="call"
            label={t('visit.attention.call')}
            onPress={() => contactOwner('call')}
          />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  offer: { gap: SPACING.md },
});
