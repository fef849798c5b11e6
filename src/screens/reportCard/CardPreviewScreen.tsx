import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Banner } from '@/components/common/Banner';
import { ErrorState } from '@/components/common/ErrorState';
import { IconButton } from '@/components/common/IconButton';
import { QueryContent } from '@/components/common/QueryContent';
import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { CapturedCardImage } from '@/components/reportCard/CapturedCardImage';
import { CardActions } from '@/components/reportCard/CardActions';
import { OffscreenCard } from '@/components/reportCard/OffscreenCard';
import { SPACING } from '@/config/theme';
import { useCardCapture } from '@/hooks/reportCard/useCardCapture';
import { useCardDelivery } from '@/hooks/reportCard/useCardDelivery';
import { useReportCard } from '@/hooks/reportCard/useReportCard';
import { LANGUAGE_NAMES } from '@/i18n/i18n';
import type { ScreenProps } from '@/navigation/routes';
import type { ReportCardDetails } from '@/services/reportCard/readReportCard';

function CardPreview({ visit, client, content }: ReportCardDetails) {
  const { t } = useTranslation();
  const { card, hasFailed, missingPhotoCount, request, retryCapture } = useCardCapture(content);
  const delivery = useCardDelivery(visit.id, card);
  const isCardReady = card !== null;

  return (
    <Screen
      background="frame"
      backdrop={request && <OffscreenCard request={request} />}
      header={
        <ScreenHeader
          title={t('card.title')}
          subtitle={t('card.subtitle', {
            ownerName: client.ownerName,
            language: LANGUAGE_NAMES[client.lang],
          })}
          leftAction="close"
          rightAction={
            <IconButton
              icon="share-outline"
              variant="neutral"
              aria-label={t('common.shareWithApp')}
              disabled={!isCardReady}
              onPress={() => delivery.deliverCard('share_sheet')}
            />
          }
        />
      }
      footer={
        !hasFailed && (
          <CardActions
            visit={visit}
            client={client}
            isCardReady={isCardReady}
            delivery={delivery}
          />
        )
      }
      contentStyle={styles.content}
    >
      {missingPhotoCount > 0 && (
        <Banner tone="warning" message={t('card.missingPhotos', { count: missingPhotoCount })} />
      )}
      {hasFailed ? (
        <ErrorState
          title={t('card.captureFailed.title')}
          message={t('card.captureFailed.message')}
          onRetry={retryCapture}
        />
      ) : (
        <CapturedCardImage uri={card?.uri ?? null} content={content} />
      )}
    </Screen>
  );
}

export function CardPreviewScreen({ route }: ScreenProps<'CardPreview'>) {
  const { t } = useTranslation();
  const query = useReportCard(route.params.visitId);
  if (query.data) return <CardPreview {...query.data} />;

  // The other states share the dark frame, so that the screen does not flash while it loads.
  return (
    <Screen background="frame" header={<ScreenHeader title={t('card.title')} leftAction="close" />}>
      <QueryContent query={query}>{() => null}</QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: SPACING.xs },
});
