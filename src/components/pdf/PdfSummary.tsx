import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconTile } from '@/components/common/IconTile';
import { Text } from '@/components/common/Text';
import { SPACING } from '@/config/theme';
import { countPhotos, type PdfPart } from '@/domain/pdfParts';
import { joinLabels } from '@/domain/text';
import { useInterfaceLocale } from '@/hooks/useInterfaceLocale';
import { formatDateRange } from '@/i18n/formatters';

interface PdfSummaryProps {
  title: string;
  part: PdfPart;
  accessory?: ReactNode;
}

export function PdfSummary({ title, part, accessory }: PdfSummaryProps) {
  const { t } = useTranslation();
  const { language } = useInterfaceLocale();
  const photoCount = countPhotos(part.visits);

  return (
    <View style={styles.row}>
      <IconTile icon="document-text" size={48} />
      <View style={styles.texts}>
        <Text variant="cardTitle" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="detail">{formatDateRange(part.startDate, part.endDate, language)}</Text>
        <Text variant="caption" tone="secondary">
          {joinLabels([
            t('stays.visitCount', { count: part.visits.length }),
            photoCount > 0 ? t('pdf.photoCount', { count: photoCount }) : null,
          ])}
        </Text>
      </View>
      {accessory}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1 },
});
