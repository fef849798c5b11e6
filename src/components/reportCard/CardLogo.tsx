import { Image, StyleSheet, View } from 'react-native';

import { useCardMetrics } from './CardMetricsContext';

import { BusinessLogo } from '@/components/common/BusinessLogo';
import { FIXED_COLORS } from '@/config/theme';
import type { CardImage } from '@/domain/cardContent';
import { scaleToFit } from '@/domain/geometry';

/** Multiples of the layout's `logoHeight`. The padding keeps the logo clear of the round corners. */
const MAX_WIDTH_RATIO = 3;
const PADDING_RATIO = 0.08;
const CORNER_RADIUS_RATIO = 0.24;

interface CardLogoProps {
  businessName: string;
  logo: CardImage | null;
  onLoad: (uri: string) => void;
  onError: () => void;
}

export function CardLogo({ businessName, logo, onLoad, onError }: CardLogoProps) {
  const { layout, unit } = useCardMetrics();
  const height = layout.logoHeight * unit;
  if (!logo) return <BusinessLogo businessName={businessName} logoUri={null} size={height} />;

  const padding = height * PADDING_RATIO;
  return (
    <View style={[styles.tile, { padding, borderRadius: height * CORNER_RADIUS_RATIO }]}>
      <Image
        source={{ uri: logo.uri }}
        resizeMode="contain"
        fadeDuration={0}
        onLoad={() => onLoad(logo.uri)}
        onError={onError}
        style={scaleToFit(logo, { width: height * MAX_WIDTH_RATIO, height: height - 2 * padding })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { backgroundColor: FIXED_COLORS.logoBackground },
});
