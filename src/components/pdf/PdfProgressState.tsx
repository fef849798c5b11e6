import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/common/EmptyState';
import { ProgressBar } from '@/components/common/ProgressBar';
import { SPACING } from '@/config/theme';
import type { PdfProgress } from '@/services/pdf/exportStayPdf';

/** The rest of the bar stands for printing, which reports no progress. */
const PHOTO_PROGRESS_RATIO = 0.85;

export function PdfProgressState({ preparedPhotoCount, photoCount }: PdfProgress) {
  const { t } = useTranslation();
  const isPrinting = preparedPhotoCount === photoCount;
  const preparedRatio = isPrinting ? 1 : preparedPhotoCount / photoCount;
  const message = isPrinting
    ? t('pdf.printing')
    : t('pdf.preparingPhotos', { number: preparedPhotoCount + 1, total: photoCount });

  return (
    <EmptyState illustration="document" title={t('pdf.creating')} message={message}>
      <View style={styles.progress}>
        <ProgressBar
          progress={preparedRatio * PHOTO_PROGRESS_RATIO}
          aria-label={t('pdf.creating')}
        />
      </View>
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  progress: { width: '100%', maxWidth: 260, marginTop: SPACING.md },
});
