import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CardLabel, type CardIconName } from './CardLabel';
import { useCardMetrics } from './CardMetricsContext';
import { CardText } from './CardText';

import type { CardContent } from '@/domain/cardContent';
import { joinLabels } from '@/domain/text';
import type { CardFit } from '@/hooks/reportCard/useCardFit';
import { useTheme } from '@/providers/ThemeProvider';

interface CardHeaderProps {
  content: CardContent;
  logo: ReactNode;
  fit: CardFit;
}

function VisitFact({ icon, text }: { icon: CardIconName; text: string }) {
  const { colors } = useTheme();
  const { layout } = useCardMetrics();
  return (
    <CardLabel
      icon={icon}
      text={text}
      size={layout.detailSize}
      weight="semiBold"
      color={colors.secondaryText}
      iconColor={colors.accentText}
    />
  );
}

export function CardHeader({ content: { businessName, report }, logo, fit }: CardHeaderProps) {
  const { colors, tones } = useTheme();
  const { layout, unit } = useCardMetrics();
  const gap = layout.gap * unit;

  return (
    <View>
      <View style={[styles.brand, { gap: 7 * unit, marginBottom: gap / 3 }]}>
        {logo}
        <CardText
          size={layout.brandSize}
          weight="extraBold"
          color={colors.text}
          style={styles.businessName}
        >
          {businessName}
        </CardText>
        <CardText size={layout.detailSize} weight="extraBold" color={colors.accentText}>
          {report.shortDayLabel}
        </CardText>
      </View>
      <CardText
        key={fit.attemptKey}
        size={Math.min(fit.title.fontSize, layout.maxTitleSize)}
        weight="extraBold"
        color={colors.text}
        onLayout={fit.handleTitleLayout}
      >
        {fit.title.text}
      </CardText>
      <View style={[styles.facts, { columnGap: layout.detailSize * unit, rowGap: gap / 4 }]}>
        <VisitFact
          icon="clock-time-four"
          text={joinLabels([report.timeRangeLabel, report.durationLabel])}
        />
        {report.manualTimeLabel !== null && (
          <VisitFact icon="pencil" text={report.manualTimeLabel} />
        )}
        <VisitFact icon="map-marker" text={report.locationLabel} />
      </View>
      {report.attentionLabel !== null && (
        <CardLabel
          icon="alert-circle"
          text={report.attentionLabel}
          size={layout.detailSize + 1}
          weight="extraBold"
          color={tones.warning.text}
          style={{
            marginTop: gap,
            paddingHorizontal: 8 * unit,
            paddingVertical: (layout.chipPadding + 0.5) * unit,
            borderRadius: 10 * unit,
            borderWidth: unit,
            borderColor: tones.warning.border,
            backgroundColor: tones.warning.fill,
          }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  brand: { flexDirection: 'row', alignItems: 'center' },
  businessName: { flex: 1 },
  facts: { flexDirection: 'row', flexWrap: 'wrap' },
});
