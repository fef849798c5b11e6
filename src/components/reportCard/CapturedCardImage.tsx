import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';

import { LoadingState } from '@/components/common/LoadingState';
import { RADII, SPACING } from '@/config/theme';
import type { CardContent } from '@/domain/cardContent';
import { CARD_HEIGHT, CARD_WIDTH } from '@/domain/cardLayout';
import { scaleToFit, type Size } from '@/domain/geometry';
import { joinLabels } from '@/domain/text';
import { useTheme } from '@/providers/ThemeProvider';

const CARD_SIZE: Size = { width: CARD_WIDTH, height: CARD_HEIGHT };

interface CapturedCardImageProps {
  /** Null while the card is being captured. */
  uri: string | null;
  content: CardContent;
}

function describeCard({ businessName, title, report }: CardContent): string {
  const itemLabels = [...report.tasks, ...report.medications].map((item) => item.label);
  return joinLabels([
    businessName,
    title,
    report.dayLabel,
    report.timeRangeLabel,
    report.manualTimeLabel,
    report.locationLabel,
    report.attentionLabel,
    ...itemLabels,
    report.note,
  ]);
}

/** Shows the file that will be sent, as large as the available space allows. */
export function CapturedCardImage({ uri, content }: CapturedCardImageProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [bounds, setBounds] = useState<Size>({ width: 0, height: 0 });

  return (
    <View onLayout={(event) => setBounds(event.nativeEvent.layout)} style={styles.container}>
      <View
        style={[
          styles.frame,
          scaleToFit(CARD_SIZE, bounds),
          { backgroundColor: colors.mutedSurface },
        ]}
      >
        {uri === null ? (
          <LoadingState message={t('card.preparing')} />
        ) : (
          <Image
            accessible
            aria-label={joinLabels([t('card.title'), describeCard(content)])}
            source={{ uri }}
            style={styles.image}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    minHeight: 200,
    marginHorizontal: -SPACING.xs,
    alignItems: 'center',
    justifyContent: 'center',
  },
  frame: { position: 'absolute', overflow: 'hidden', borderRadius: RADII.field },
  image: { flex: 1 },
});
