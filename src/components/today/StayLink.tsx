import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { PetAvatar } from '@/components/common/PetAvatar';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { SPACING } from '@/config/theme';
import type { StayDetails } from '@/domain/types';
import { useInterfaceLocale } from '@/hooks/useInterfaceLocale';
import { formatPetNames } from '@/i18n/formatters';

interface StayLinkProps {
  details: StayDetails;
  description: string;
  overline?: string;
  /** Part of the pressable area, so it must not be a button. */
  accessory?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** Shows the pets of a stay, and opens Stay Detail. */
export function StayLink({
  details: { stay, pets },
  description,
  overline,
  accessory,
  style,
}: StayLinkProps) {
  const { t } = useTranslation();
  const { language } = useInterfaceLocale();
  const navigation = useNavigation();
  const petNames = formatPetNames(pets, language);
  const avatarPet = pets.find((pet) => pet.photoUri !== null) ?? pets[0];

  return (
    <Touchable
      aria-label={`${t('today.openStay', { pets: petNames })}, ${description}`}
      onPress={() => navigation.navigate('StayDetail', { stayId: stay.id })}
      style={[styles.link, style]}
    >
      {avatarPet && <PetAvatar pet={avatarPet} size={overline ? 58 : 50} />}
      <View style={styles.texts}>
        {overline ? (
          <Text variant="overline" tone="accent">
            {overline}
          </Text>
        ) : null}
        <Text variant={overline ? 'heading' : 'cardTitle'} numberOfLines={2}>
          {petNames}
        </Text>
        <Text variant="detail" tone="secondary">
          {description}
        </Text>
      </View>
      {accessory}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1 },
});
