import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { EmptyState } from '@/components/common/EmptyState';
import { ErrorState } from '@/components/common/ErrorState';
import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { PdfProgressState } from '@/components/pdf/PdfProgressState';
import { PdfSummary } from '@/components/pdf/PdfSummary';
import { usePdfExport } from '@/hooks/pdf/usePdfExport';
import { useInterfaceLocale } from '@/hooks/useInterfaceLocale';
import { formatPetNames } from '@/i18n/formatters';
import { LANGUAGE_NAMES } from '@/i18n/i18n';
import type { PdfPlan } from '@/services/pdf/readPdfPlan';

interface PdfExportViewProps {
  plan: PdfPlan;
  partIndex: number;
  onClose: () => void;
  onExported?: () => void;
}

export function PdfExportView({ plan, partIndex, onClose, onExported }: PdfExportViewProps) {
  const { t } = useTranslation();
  const { language } = useInterfaceLocale();
  const { stay, client, pets, parts } = plan;
  const { state, isSharing, shareFile, retryExport } = usePdfExport(stay.id, partIndex, onExported);
  const part = parts[partIndex];
  const hasOtherParts = parts.length > 1;
  const subtitle = hasOtherParts
    ? t('pdf.part', { number: partIndex + 1, total: parts.length })
    : t('card.subtitle', { ownerName: client.ownerName, language: LANGUAGE_NAMES[client.lang] });
  const header = <ScreenHeader title={t('pdf.title')} subtitle={subtitle} onBack={onClose} />;

  if (state.status === 'running') {
    return (
      <Screen
        header={header}
        footer={<Button variant="neutral" label={t('common.cancel')} onPress={onClose} />}
      >
        <PdfProgressState {...state.progress} />
      </Screen>
    );
  }

  if (state.status === 'failed') {
    return (
      <Screen header={header}>
        <ErrorState
          title={t('pdf.failed.title')}
          message={t(state.isTimeout ? 'pdf.failed.timeoutMessage' : 'pdf.failed.message')}
          onRetry={retryExport}
        />
      </Screen>
    );
  }

  const { file, missingPhotoCount } = state.pdf;
  const footer = (
    <>
      <Button
        icon="share-outline"
        label={t('pdf.share')}
        isLoading={isSharing}
        onPress={() => shareFile(file)}
      />
      <Button
        variant="soft"
        size="compact"
        label={t(hasOtherParts ? 'pdf.backToParts' : 'common.done')}
        onPress={onClose}
      />
    </>
  );
  return (
    <Screen header={header} footer={footer}>
      {missingPhotoCount > 0 && (
        <Banner tone="warning" message={t('pdf.missingPhotos', { count: missingPhotoCount })} />
      )}
      {plan.hasUnfinishedVisit && <Banner message={t('pdf.unfinishedVisit')} />}
      <EmptyState illustration="success" title={t('pdf.ready')} message={t('pdf.readyMessage')} />
      {part && (
        <Card>
          <PdfSummary title={formatPetNames(pets, language)} part={part} />
        </Card>
      )}
    </Screen>
  );
}
