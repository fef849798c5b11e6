import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PurchaseNoticeBanner } from './PurchaseNoticeBanner';

import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { IconTile } from '@/components/common/IconTile';
import { Text } from '@/components/common/Text';
import type { LabeledAction } from '@/components/common/useGuardedPress';
import { SPACING } from '@/config/theme';
import { toLocalDate } from '@/domain/time';
import { useManageSubscription } from '@/hooks/billing/useManageSubscription';
import { usePlan } from '@/hooks/billing/usePlan';
import { useAccountMutation } from '@/hooks/useAccountMutation';
import { useInterfaceLocale } from '@/hooks/useInterfaceLocale';
import { formatDate } from '@/i18n/formatters';
import { retryVerification } from '@/services/billing/purchaseService';

export function PlanSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { language } = useInterfaceLocale();
  const { status, expiresAt, isPro, isAwaitingVerification } = usePlan();
  const manageSubscriptionAction = useManageSubscription();
  const { mutateAsync: verifyAgain } = useAccountMutation(retryVerification);

  const date = expiresAt === null ? '' : formatDate(toLocalDate(expiresAt), 'withYear', language);
  const openPaywall = () => navigation.navigate('Paywall', { reason: 'settings' });

  function getPurchaseAction(): LabeledAction {
    if (isPro) return { label: t('billing.plan.switchToLifetime'), onPress: openPaywall };
    if (isAwaitingVerification) return { label: t('billing.checkAgain'), onPress: verifyAgain };
    const label = t(status === 'expired' ? 'billing.plan.renew' : 'billing.plan.upgrade');
    return { label, onPress: openPaywall };
  }

  return (
    <Card variant="tinted">
      <View style={styles.summary}>
        <IconTile
          icon={isPro ? 'ribbon' : 'ribbon-outline'}
          tone={status === 'expired' ? 'warning' : 'accent'}
          size={46}
          shape="circle"
        />
        <View style={styles.texts}>
          <Text role="heading" variant="cardTitle">
            {t(`billing.plan.names.${status}`)}
          </Text>
          <Text variant="detail" tone="secondary">
            {t(`billing.plan.details.${status}`, { date })}
          </Text>
        </View>
      </View>
      {isAwaitingVerification && !isPro && <PurchaseNoticeBanner notice="verification_delayed" />}
      {status !== 'lifetime' && (
        <View style={styles.actions}>
          <Button
            {...getPurchaseAction()}
            variant={isPro ? 'soft' : 'primary'}
            size="compact"
            style={styles.action}
          />
          {status !== 'free' && (
            <Button
              {...manageSubscriptionAction}
              variant="soft"
              size="compact"
              style={styles.action}
            />
          )}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  action: { flexGrow: 1 },
});
