import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import { StoredImage } from './StoredImage';
import { Text } from './Text';

import { FIXED_COLORS, RADII } from '@/config/theme';
import { getMonogram } from '@/domain/monogram';
import type { RelativePath } from '@/domain/types';
import { useTheme } from '@/providers/ThemeProvider';

const CORNER_RADIUS_RATIO = 0.26;
/** The largest square that the tile's rounded corners do not cut. */
const LOGO_SIZE_RATIO = 0.84;

interface BusinessLogoProps {
  businessName: string;
  logoUri: RelativePath | null;
  size?: number;
}

export function BusinessLogo({ businessName, logoUri, size = 44 }: BusinessLogoProps) {
  const { colors } = useTheme();
  const dimensions = { width: size, height: size };

  if (logoUri) {
    const logoSize = size * LOGO_SIZE_RATIO;
    return (
      <View
        aria-hidden
        style={[
          styles.tile,
          styles.logoTile,
          dimensions,
          { borderRadius: size * CORNER_RADIUS_RATIO },
        ]}
      >
        <StoredImage
          path={logoUri}
          contentFit="contain"
          style={{ width: logoSize, height: logoSize }}
        />
      </View>
    );
  }

  const monogram = getMonogram(businessName);
  return (
    <View aria-hidden style={[styles.tile, dimensions, { backgroundColor: colors.accentFill }]}>
      {monogram ? (
        <Text
          weight="extraBold"
          tone="onAccent"
          allowFontScaling={false}
          style={{ fontSize: size * 0.38, lineHeight: size * 0.54 }}
        >
          {monogram}
        </Text>
      ) : (
        <Icon name="paw" size={size / 2} tone="onAccent" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.pill },
  logoTile: { backgroundColor: FIXED_COLORS.logoBackground },
});
