import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ImagePickerButton } from '../photo/ImagePickerButton';

import { BusinessLogo } from '@/components/common/BusinessLogo';
import { RowLabel } from '@/components/common/RowLabel';
import { BORDER_WIDTH, FIXED_COLORS, RADII, SPACING } from '@/config/theme';
import { useTheme } from '@/providers/ThemeProvider';
import { LOGO_ENCODING } from '@/services/account/profileService';

const LOGO_SIZE = 76;

interface LogoFieldProps {
  businessName: string;
  /** An absolute URI, since a picked logo is not a stored file until the form is saved. */
  logoUri: string | null;
  onChange: (temporaryUri: string | null) => void;
}

export function LogoField({ businessName, logoUri, onChange }: LogoFieldProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <View style={styles.row}>
      <ImagePickerButton
        label={t(logoUri ? 'account.profile.changeLogo' : 'account.profile.addLogo')}
        encoding={LOGO_ENCODING}
        onPick={onChange}
        removeLabel={t('account.profile.removeLogo')}
        onRemove={logoUri ? () => onChange(null) : undefined}
      >
        {logoUri ? (
          <View style={[styles.tile, { borderColor: colors.border }]}>
            <Image
              source={{ uri: logoUri }}
              contentFit="contain"
              cachePolicy="memory"
              style={styles.image}
            />
          </View>
        ) : (
          <BusinessLogo businessName={businessName} logoUri={null} size={LOGO_SIZE} />
        )}
      </ImagePickerButton>
      <RowLabel
        label={t('account.profile.logo')}
        description={t(logoUri ? 'account.profile.changeLogoHint' : 'account.profile.logoHint')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  tile: {
    width: LOGO_SIZE,
    height: LOGO_SIZE,
    padding: SPACING.xs,
    borderRadius: RADII.card,
    borderWidth: BORDER_WIDTH,
    backgroundColor: FIXED_COLORS.logoBackground,
  },
  image: { flex: 1 },
});
