import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { JournalHeader } from './JournalHeader';
import { PauseBanner } from './PauseBanner';
import { RevocationBanner } from './RevocationBanner';
import { ShareLinkSheet } from './ShareLinkSheet';
import { SyncBanner } from './SyncBanner';

import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Text } from '@/components/common/Text';
import { SPACING } from '@/config/theme';
import { canCreateLink, getJournalState } from '@/domain/journal';
import { toDeviceTime } from '@/domain/time';
import { usePlan } from '@/hooks/billing/usePlan';
import { useJournalQuery } from '@/hooks/journal/useJournalQuery';
import { useRevokeJournal } from '@/hooks/journal/useRevokeJournal';
import { useShareJournal } from '@/hooks/journal/useShareJournal';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useInterfaceLocale } from '@/hooks/useInterfaceLocale';
import { formatDateTime } from '@/i18n/formatters';
import { readStayJournal } from '@/services/journal/journalOverviewService';
import { useJournalSyncStore } from '@/store/journalSyncStore';

interface JournalPanelProps {
  stayId: string;
  exportButton: ReactNode;
}

export function JournalPanel({ stayId, exportButton }: JournalPanelProps) {
  const { t } = useTranslation();
  const locale = useInterfaceLocale();
  const currentTime = useCurrentTime();
  const { status: planStatus, isPro } = usePlan();
  const journal = useJournalQuery(['stay', stayId], (scope) => readStayJournal(scope, stayId));
  const isPaused = useJournalSyncStore((statuses) => statuses[stayId]?.phase === 'paused');
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { startShare, isSharing } = useShareJournal(stayId, () => setIsSheetVisible(true));
  const confirmRevocation = useRevokeJournal(stayId);
  if (!journal) return null;

  const { stay, client, link } = journal;
  const state = getJournalState(journal, { planStatus, isSharing, isPaused }, currentTime);
  const isRevocable = state === 'live' || state === 'paused' || state === 'unconfirmed';
  const expiryLabel = link ? formatDateTime(toDeviceTime(link.expiresAt), locale) : '';

  return (
    <Card style={styles.card}>
      <JournalHeader
        state={state}
        lastViewedAt={link?.lastViewedAt ?? null}
        currentTime={currentTime}
      />
      {state === 'live' && <SyncBanner stayId={stayId} />}
      {state === 'paused' && <PauseBanner message={t('journal.sync.paused')} />}
      {state === 'revoking' && <RevocationBanner linkCount={1} />}
      <View style={styles.buttons}>
        {canCreateLink(stay, currentTime) && (
          <Button
            variant={isPro ? 'soft' : 'neutral'}
            size="compact"
            icon={isPro ? 'link' : 'lock-closed'}
            label={t('journal.share')}
            onPress={startShare}
            style={styles.button}
          />
        )}
        <View style={styles.button}>{exportButton}</View>
      </View>
      <View style={styles.footer}>
        <Text variant="caption" tone="secondary" style={styles.detail}>
          {t(`journal.states.${state}.detail`, { time: expiryLabel })}
        </Text>
        {isRevocable && (
          <Button
            variant="text"
            size="compact"
            label={t('journal.revoke')}
            onPress={() => void confirmRevocation()}
            style={styles.revokeButton}
          />
        )}
      </View>
      {link && (
        <ShareLinkSheet
          link={link}
          client={client}
          isVisible={isSheetVisible}
          onClose={() => setIsSheetVisible(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 14 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1, maxWidth: '100%' },
  footer: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
  detail: { flexGrow: 1, maxWidth: '100%' },
  // The touch target overlaps the card's padding, which aligns the label with the card's content.
  revokeButton: { marginVertical: -SPACING.md, marginHorizontal: -SPACING.xs },
});
