import { useTranslation } from 'react-i18next';

import { ProfileForm } from '@/components/account/ProfileForm';
import { Button } from '@/components/common/Button';
import { IconButton } from '@/components/common/IconButton';
import { PageTitle } from '@/components/common/PageTitle';
import { useProfileForm } from '@/hooks/account/useProfileForm';
import { useConfirmSignOut } from '@/hooks/settings/useConfirmSignOut';

/** The navigator replaces this screen with the tabs once a business name is saved. */
export function OnboardingScreen() {
  const { t } = useTranslation();
  const { control, submitProfile } = useProfileForm();
  const confirmSignOut = useConfirmSignOut();

  return (
    <ProfileForm
      control={control}
      footer={<Button label={t('common.continue')} onPress={submitProfile} />}
    >
      <PageTitle
        title={t('account.onboarding.title')}
        subtitle={t('account.onboarding.subtitle')}
        accessory={
          <IconButton
            icon="log-out-outline"
            variant="neutral"
            aria-label={t('settings.signOut.label')}
            onPress={confirmSignOut}
          />
        }
      />
    </ProfileForm>
  );
}
