import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Ellipse } from 'react-native-svg';

import { ReportCard } from './ReportCard';

import { WelcomeScene } from '@/components/artwork/illustrationScenes';
import { RADII } from '@/config/theme';
import { ARTWORK_COLORS, COAT_COLORS } from '@/config/theme/artworkColors';
import { CARD_HEIGHT, CARD_WIDTH } from '@/domain/cardLayout';
import { useDependencies } from '@/providers/DependenciesContext';
import { useTheme } from '@/providers/ThemeProvider';
import { buildSampleContent, type CardBranding } from '@/services/reportCard/buildSampleContent';

const SampleIllustration = memo(function SampleIllustration() {
  const { colors } = useTheme();
  return (
    <View style={[StyleSheet.absoluteFill, styles.illustration]}>
      <Svg width="100%" height="100%" viewBox="-20 0 360 250" preserveAspectRatio="xMidYMid slice">
        <Circle cx={30} cy={40} r={20} fill={ARTWORK_COLORS.cream} />
        <Ellipse cx={300} cy={230} rx={190} ry={78} fill={COAT_COLORS.chocolate.backdrop} />
        <Ellipse cx={110} cy={262} rx={300} ry={82} fill={ARTWORK_COLORS.green} />
        <WelcomeScene accent={colors.accentFill} />
      </Svg>
    </View>
  );
});

/** A live card with the given branding. It fills the width of its container. */
export function SampleReportCard(branding: CardBranding) {
  const { t } = useTranslation();
  const dependencies = useDependencies();
  const [width, setWidth] = useState(0);

  return (
    <View
      accessible
      role="img"
      aria-label={t('card.sample.label')}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      style={styles.frame}
    >
      <View aria-hidden style={StyleSheet.absoluteFill}>
        {width > 0 && (
          <ReportCard
            key={width}
            content={buildSampleContent(dependencies, branding)}
            width={width}
            illustration={<SampleIllustration />}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: '100%',
    aspectRatio: CARD_WIDTH / CARD_HEIGHT,
    overflow: 'hidden',
    borderRadius: RADII.card,
  },
  illustration: {
    overflow: 'hidden',
    borderRadius: RADII.photo,
    backgroundColor: COAT_COLORS.golden.backdrop,
  },
});
