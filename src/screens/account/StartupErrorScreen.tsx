import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { Screen } from '@/components/common/Screen';
import { useSignOut } from '@/hooks/account/useSignOut';

interface StartupErrorScreenProps {
  onRetry: () => Promise<void>;
}

export function StartupErrorScreen({ onRetry }: StartupErrorScreenProps) {
  const { t } = useTranslation();
  const { mutateAsync: signOut } = useSignOut();

  // Without a session, startup reads neither the keychain nor a database.
  const handleSignInAgain = () => signOut().finally(onRetry);

  return (
    <Screen background="tinted">
      <EmptyState
        illustration="error"
        title={t('account.startupError.title')}
        message={t('account.startupError.message')}
        action={{ label: t('common.retry'), icon: 'refresh', onPress: onRetry }}
      >
        <Button
          variant="text"
          size="compact"
          label={t('account.startupError.signInAgain')}
          onPress={handleSignInAgain}
        />
      </EmptyState>
    </Screen>
  );
}
