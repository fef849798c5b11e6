import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { PauseBanner } from './PauseBanner';
import { RevocationBanner } from './RevocationBanner';
import { UploadBanner } from './UploadBanner';

import { Banner } from '@/components/common/Banner';
import type { JournalSyncStatus } from '@/domain/journalSyncStatus';
import { getStayEndInstant } from '@/domain/stayStatus';
import { toLocalDate } from '@/domain/time';
import type { EpochMs, StayDetails } from '@/domain/types';
import { useManageSubscription } from '@/hooks/billing/useManageSubscription';
import { usePlan } from '@/hooks/billing/usePlan';
import { useJournalQuery } from '@/hooks/journal/useJournalQuery';
import { usePendingRevocationCount } from '@/hooks/journal/usePendingRevocationCount';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useInterfaceLocale } from '@/hooks/useInterfaceLocale';
import { formatDate, formatStayName } from '@/i18n/formatters';
import { readSharedStays } from '@/services/journal/journalOverviewService';
import { useJournalSyncStore } from '@/store/journalSyncStore';

/** A snapshot alone uploads at once. Its banner would only move the buttons below it. */
function isUploadDelayed({ phase, pendingPhotoCount }: JournalSyncStatus): boolean {
  return phase === 'waiting' || (phase === 'uploading' && pendingPhotoCount > 0);
}

function filterEndingAfter(stays: StayDetails[], instant: EpochMs): StayDetails[] {
  return stays.filter(({ stay }) => getStayEndInstant(stay) > instant);
}

export function JournalNotices() {
  const { t } = useTranslation();
  const { language } = useInterfaceLocale();
  const navigation = useNavigation();
  const currentTime = useCurrentTime();
  const plan = usePlan();
  const manageSubscriptionAction = useManageSubscription();
  const revocationCount = usePendingRevocationCount();
  const sharedStays = useJournalQuery(['sharedStays'], readSharedStays);
  const statuses = useJournalSyncStore();

  const filterByStatus = (matchesStatus: (status: JournalSyncStatus) => boolean) =>
    sharedStays.filter(({ stay }) => {
      const status = statuses[stay.id];
      return status !== undefined && matchesStatus(status);
    });
  const formatNames = (stays: StayDetails[]) =>
    stays.map((details) => formatStayName(details, language)).join(', ');

  const pendingStays = plan.isPro ? filterByStatus(isUploadDelayed) : [];
  const blockedStays = filterByStatus(({ phase }) => phase === 'conflict' || phase === 'failed');
  const pausedStays = filterEndingAfter(
    plan.isPro ? filterByStatus(({ phase }) => phase === 'paused') : sharedStays,
    currentTime
  );
  const outlastingStays =
    plan.status === 'ending' ? filterEndingAfter(sharedStays, plan.expiresAt) : [];

  return (
    <>
      {revocationCount > 0 && <RevocationBanner linkCount={revocationCount} />}
      {pendingStays.length > 0 && (
        <UploadBanner
          statuses={pendingStays.flatMap(({ stay }) => statuses[stay.id] ?? [])}
          message={formatNames(pendingStays)}
        />
      )}
      {blockedStays.map((details) => (
        <Banner
          key={details.stay.id}
          tone="warning"
          title={t('journal.sync.notUpToDate')}
          message={formatStayName(details, language)}
          action={{
            label: t('journal.notices.review'),
            onPress: () => navigation.navigate('StayDetail', { stayId: details.stay.id }),
          }}
        />
      ))}
      {pausedStays.length > 0 && (
        <PauseBanner
          title={t('journal.states.paused.title')}
          message={t('journal.notices.paused', { names: formatNames(pausedStays) })}
        />
      )}
      {plan.status === 'ending' && outlastingStays.length > 0 && (
        <Banner
          tone="warning"
          icon="hourglass"
          title={t('journal.notices.outlastsPlanTitle', {
            date: formatDate(toLocalDate(plan.expiresAt), 'monthDay', language),
          })}
          message={t('journal.notices.outlastsPlan', {
            count: outlastingStays.length,
            names: formatNames(outlastingStays),
          })}
          action={manageSubscriptionAction}
        />
      )}
    </>
  );
}
