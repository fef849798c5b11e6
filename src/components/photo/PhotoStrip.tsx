import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PhotoThumbnail } from './PhotoThumbnail';

import { Touchable } from '@/components/common/Touchable';
import { BORDER_WIDTH, FIXED_COLORS, RADII } from '@/config/theme';
import type { Photo } from '@/domain/types';
import { useTheme } from '@/providers/ThemeProvider';

interface PhotoStripProps {
  photos: Photo[];
  selectedIndex: number;
  onSelect: (photo: Photo) => void;
}

export function PhotoStrip({ photos, selectedIndex, onSelect }: PhotoStripProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  if (photos.length < 2) return null;

  return (
    <View role="radiogroup" aria-label={t('photos.title')} style={styles.strip}>
      {photos.map((photo, index) => (
        <Touchable
          key={photo.id}
          role="radio"
          aria-label={t('photos.photoLabel', { number: index + 1, total: photos.length })}
          aria-checked={index === selectedIndex}
          onPress={() => onSelect(photo)}
          style={[styles.thumbnail, index === selectedIndex && { borderColor: colors.accentFill }]}
        >
          <PhotoThumbnail photo={photo} />
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', justifyContent: 'center' },
  thumbnail: {
    width: 56,
    flexShrink: 1,
    padding: 2,
    borderRadius: RADII.field,
    borderWidth: BORDER_WIDTH,
    borderColor: FIXED_COLORS.transparent,
  },
});
