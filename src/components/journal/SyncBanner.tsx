import { useTranslation } from 'react-i18next';

import { UploadBanner } from './UploadBanner';

import { Banner } from '@/components/common/Banner';
import { useReplaceJournal } from '@/hooks/journal/useReplaceJournal';
import { useAccountMutation } from '@/hooks/useAccountMutation';
import { clearPermanentFailures } from '@/services/journal/uploadService';
import { useJournalSyncStore } from '@/store/journalSyncStore';

/** Says why the stay's page is not up to date. Renders nothing when it is. */
export function SyncBanner({ stayId }: { stayId: string }) {
  const { t } = useTranslation();
  const status = useJournalSyncStore((statuses) => statuses[stayId]);
  const confirmReplacement = useReplaceJournal(stayId);
  const { mutateAsync: clearFailures } = useAccountMutation(clearPermanentFailures);

  switch (status?.phase) {
    case 'uploading':
    case 'waiting':
      return <UploadBanner statuses={[status]} />;
    case 'conflict':
      return (
        <Banner
          tone="warning"
          title={t('journal.sync.notUpToDate')}
          message={t('journal.sync.conflict')}
          action={{ label: t('journal.replaceDialog.open'), onPress: confirmReplacement }}
        />
      );
    case 'failed':
      return (
        <Banner
          tone="danger"
          title={t('journal.sync.notUpToDate')}
          message={
            status.isSnapshotRejected
              ? t('journal.sync.rejected')
              : t('journal.sync.failedPhotos', { count: status.failedPhotoCount })
          }
          action={{ label: t('common.retry'), onPress: () => clearFailures(stayId) }}
        />
      );
    default:
      return null;
  }
}
