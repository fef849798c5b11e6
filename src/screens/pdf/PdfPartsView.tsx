import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { PdfExportView } from './PdfExportView';

import { Card } from '@/components/common/Card';
import { EmptyState } from '@/components/common/EmptyState';
import { Icon } from '@/components/common/Icon';
import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { PdfSummary } from '@/components/pdf/PdfSummary';
import { MAX_PHOTOS_PER_PDF } from '@/config/limits';
import { joinLabels } from '@/domain/text';
import type { PdfPlan } from '@/services/pdf/readPdfPlan';

export function PdfPartsView({ plan }: { plan: PdfPlan }) {
  const { t } = useTranslation();
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const [exportedIndexes, setExportedIndexes] = useState<number[]>([]);
  const total = plan.parts.length;
  const showPartList = () => setSelectedIndex(null);

  // The system's back action returns from a part to the list.
  usePreventRemove(selectedIndex !== null, showPartList);

  if (selectedIndex !== null) {
    return (
      <PdfExportView
        plan={plan}
        partIndex={selectedIndex}
        onClose={showPartList}
        onExported={() => setExportedIndexes([...exportedIndexes, selectedIndex])}
      />
    );
  }

  return (
    <Screen header={<ScreenHeader title={t('pdf.title')} />}>
      <EmptyState
        illustration="document"
        size="compact"
        title={t('pdf.parts.title', { total })}
        message={t('pdf.parts.message', { max: MAX_PHOTOS_PER_PDF })}
        style={styles.introduction}
      />
      {plan.parts.map((part, index) => {
        const position = { number: index + 1, total };
        const isExported = exportedIndexes.includes(index);
        return (
          <Card
            key={index}
            aria-label={joinLabels([
              t('pdf.exportPart', position),
              isExported ? t('pdf.exported') : null,
            ])}
            onPress={() => setSelectedIndex(index)}
          >
            <PdfSummary
              title={t('pdf.part', position)}
              part={part}
              accessory={
                <Icon
                  name={isExported ? 'checkmark-circle' : 'share-outline'}
                  size={24}
                  tone={isExported ? 'success' : 'accent'}
                />
              }
            />
          </Card>
        );
      })}
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { flexGrow: 0, paddingTop: 0 },
});
