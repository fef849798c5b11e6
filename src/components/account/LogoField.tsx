import { Image } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ActionSheet, type SheetAction } from '@/components/common/ActionSheet';
import { BusinessLogo } from '@/components/common/BusinessLogo';
import { ImageButton } from '@/components/common/ImageButton';
import { RowLabel } from '@/components/common/RowLabel';
import { BORDER_WIDTH, FIXED_COLORS, RADII, SPACING } from '@/config/theme';
import { useImagePicker } from '@/hooks/photo/useImagePicker';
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
  const pickImage = useImagePicker(LOGO_ENCODING);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const [isPicking, setIsPicking] = useState(false);
  const buttonLabel = t(logoUri ? 'account.profile.changeLogo' : 'account.profile.addLogo');

  async function handlePick(source: 'camera' | 'library') {
    setIsPicking(true);
    const image = await pickImage(source).finally(() => setIsPicking(false));
    if (image) onChange(image.uri);
  }

  const actions: SheetAction[] = [
    {
      icon: 'images',
      label: t('account.profile.chooseLogo'),
      onPress: () => handlePick('library'),
    },
    {
      icon: 'camera',
      label: t('account.profile.photographLogo'),
      onPress: () => handlePick('camera'),
    },
  ];
  if (logoUri) {
    actions.push({
      icon: 'trash',
      tone: 'danger',
      label: t('account.profile.removeLogo'),
      onPress: () => onChange(null),
    });
  }

  return (
    <View style={styles.row}>
      <ImageButton
        aria-label={buttonLabel}
        isLoading={isPicking}
        onPress={() => setIsSheetVisible(true)}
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
      </ImageButton>
      <RowLabel
        label={t('account.profile.logo')}
        description={t(logoUri ? 'account.profile.changeLogoHint' : 'account.profile.logoHint')}
      />
      <ActionSheet
        title={buttonLabel}
        actions={actions}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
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
