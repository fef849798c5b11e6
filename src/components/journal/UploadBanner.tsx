import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/common/Banner';
import { ProgressBar } from '@/components/common/ProgressBar';
import { Text } from '@/components/common/Text';
import { SPACING } from '@/config/theme';
import type { JournalSyncStatus } from '@/domain/journalSyncStatus';
import { sumValues } from '@/domain/sumValues';
import { useRetryAction } from '@/hooks/journal/useRetryAction';

interface UploadBannerProps {
  /** Journals in the `uploading` or `waiting` phase. */
  statuses: JournalSyncStatus[];
  /** Replaces the explanation of the phase. */
  message?: string;
}

export function UploadBanner({ statuses, message }: UploadBannerProps) {
  const { t } = useTranslation();
  const retryAction = useRetryAction();

  const isWaiting = statuses.some((status) => status.phase === 'waiting');
  const tone = isWaiting ? 'warning' : 'info';
  const uploadedCount = sumValues(statuses.map((status) => status.uploadedPhotoCount));
  const pendingCount = sumValues(statuses.map((status) => status.pendingPhotoCount));
  const count = uploadedCount + pendingCount;
  const progressLabel = t('journal.sync.photoProgress', { uploaded: uploadedCount, count });

  return (
    <Banner
      tone={tone}
      icon={isWaiting ? 'cloud-offline' : 'cloud-upload'}
      title={t('journal.sync.notUpToDate')}
      message={message ?? t(isWaiting ? 'journal.sync.waiting' : 'journal.sync.uploading')}
      action={isWaiting ? retryAction : undefined}
    >
      {pendingCount > 0 && (
        <View style={styles.progress}>
          <ProgressBar progress={uploadedCount / count} tone={tone} aria-label={progressLabel} />
          <Text aria-hidden variant="caption" tone={tone}>
            {progressLabel}
          </Text>
        </View>
      )}
    </Banner>
  );
}

const styles = StyleSheet.create({
  progress: { gap: SPACING.xs, marginTop: 6 },
});
