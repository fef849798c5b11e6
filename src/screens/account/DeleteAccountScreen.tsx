import { useTranslation } from 'react-i18next';

import { IconHeading } from '@/components/account/IconHeading';
import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { SettingsGroup } from '@/components/common/SettingsGroup';
import { SettingsRow } from '@/components/common/SettingsRow';
import { useManageSubscription } from '@/hooks/billing/useManageSubscription';
import { useAccountMutation } from '@/hooks/useAccountMutation';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useSitter } from '@/hooks/useSitter';
import { useDialog } from '@/providers/DialogProvider';
import { requestAccountDeletion } from '@/services/account/deletionService';

export function DeleteAccountScreen() {
  const { t } = useTranslation();
  const { businessName } = useSitter();
  const { confirmAction } = useDialog();
  const getErrorMessage = useErrorMessage();
  const manageSubscriptionAction = useManageSubscription();
  const {
    mutate: deleteAccount,
    isPending,
    error,
  } = useAccountMutation(requestAccountDeletion, {
    meta: { handlesError: true },
  });

  async function handleDelete() {
    const isConfirmed = await confirmAction({
      icon: 'trash',
      tone: 'danger',
      title: t('account.deletion.confirmTitle'),
      message: t('account.deletion.confirmMessage', { businessName }),
      confirmLabel: t('account.deletion.confirm'),
    });
    if (isConfirmed) deleteAccount();
  }

  return (
    <Screen
      background="plain"
      header={<ScreenHeader title={t('account.deletion.title')} />}
      footer={
        <>
          {error && (
            <Banner
              tone="warning"
              title={t('account.deletion.failedTitle')}
              message={getErrorMessage(error)}
            />
          )}
          <Button
            variant="danger"
            icon="trash"
            label={t('account.deletion.submit')}
            isLoading={isPending}
            onPress={() => void handleDelete()}
          />
        </>
      }
    >
      <IconHeading icon="warning" tone="danger" title={t('account.deletion.heading')}>
        {t('account.deletion.introduction')}
      </IconHeading>
      <Banner
        icon="card"
        message={t('account.deletion.subscriptionWarning')}
        action={manageSubscriptionAction}
      />
      <SettingsGroup title={t('account.deletion.lossesTitle')}>
        <SettingsRow
          icon="paw"
          tone="neutral"
          label={t('account.deletion.records')}
          description={t('account.deletion.recordsDetail')}
        />
        <SettingsRow
          icon="link"
          tone="neutral"
          label={t('account.deletion.journals')}
          description={t('account.deletion.journalsDetail')}
        />
        <SettingsRow
          icon="storefront"
          tone="neutral"
          label={t('account.profile.title')}
          description={t('account.deletion.profileDetail')}
        />
      </SettingsGroup>
    </Screen>
  );
}
