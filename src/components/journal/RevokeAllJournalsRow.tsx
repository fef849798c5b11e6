import { useTranslation } from 'react-i18next';

import { SettingsRow } from '@/components/common/SettingsRow';
import { useRevokeAllJournals } from '@/hooks/journal/useRevokeAllJournals';

export function RevokeAllJournalsRow() {
  const { t } = useTranslation();
  const confirmRevocation = useRevokeAllJournals();
  return (
    <SettingsRow
      icon="unlink"
      tone="warning"
      label={t('journal.revokeAll.label')}
      description={t('journal.revokeAll.description')}
      onPress={confirmRevocation}
    />
  );
}
