import { useTranslation } from 'react-i18next';

import { ProfileForm } from '@/components/account/ProfileForm';
import { Button } from '@/components/common/Button';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { useProfileForm } from '@/hooks/account/useProfileForm';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import type { ScreenProps } from '@/navigation/routes';
import { useToast } from '@/providers/ToastProvider';

export function BusinessProfileScreen({ navigation }: ScreenProps<'BusinessProfile'>) {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const { control, hasChanges, submitProfile } = useProfileForm();
  const { leaveScreen } = useDiscardGuard(hasChanges);

  function handleSaved() {
    showToast({ tone: 'success', message: t('account.profile.saved') });
    leaveScreen(() => navigation.goBack());
  }

  return (
    <ProfileForm
      control={control}
      header={<ScreenHeader title={t('account.profile.title')} />}
      footer={<Button label={t('common.save')} onPress={() => submitProfile(handleSaved)} />}
    />
  );
}
