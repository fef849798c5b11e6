import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AddPhotoTile } from './AddPhotoTile';
import { PhotoThumbnail } from './PhotoThumbnail';

import { Card } from '@/components/common/Card';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { TileGrid } from '@/components/visit/TileGrid';
import { MAX_PHOTOS_PER_VISIT } from '@/config/limits';
import { FIXED_COLORS, RADII, SPACING } from '@/config/theme';
import type { Photo } from '@/domain/types';
import { usePendingPhotoCount } from '@/hooks/photo/usePhotoImport';
import { useTheme } from '@/providers/ThemeProvider';

interface PhotosCardProps {
  visitId: string;
  photos: Photo[];
}

export function PhotosCard({ visitId, photos }: PhotosCardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { colors } = useTheme();
  const pendingCount = usePendingPhotoCount(visitId);
  const counter = (
    <Text variant="detail" tone="secondary">
      {t('photos.counter', { number: photos.length, total: MAX_PHOTOS_PER_VISIT })}
    </Text>
  );

  return (
    <Card title={t('photos.title')} accessory={counter}>
      <TileGrid>
        {photos.map((photo, index) => (
          <Touchable
            key={photo.id}
            aria-label={t('photos.photoLabel', { number: index + 1, total: photos.length })}
            onPress={() => navigation.navigate('PhotoViewer', { visitId, photoId: photo.id })}
          >
            <PhotoThumbnail photo={photo} />
            {index === 0 && photos.length > 1 && (
              <View style={styles.coverBadge}>
                <Text weight="bold" color={FIXED_COLORS.onScrim} style={styles.coverLabel}>
                  {t('photos.cover')}
                </Text>
              </View>
            )}
          </Touchable>
        ))}
        {Array.from({ length: pendingCount }, (_, index) => (
          <ActivityIndicator
            key={index}
            accessible
            accessibilityLabel={t('photos.importing')}
            color={colors.accentText}
            style={[styles.pendingPhoto, { backgroundColor: colors.mutedSurface }]}
          />
        ))}
        <AddPhotoTile visitId={visitId} source="camera" />
        <AddPhotoTile visitId={visitId} source="library" />
      </TileGrid>
    </Card>
  );
}

const styles = StyleSheet.create({
  coverBadge: {
    position: 'absolute',
    left: SPACING.xs,
    bottom: SPACING.xs,
    paddingHorizontal: 6,
    borderRadius: RADII.pill,
    backgroundColor: FIXED_COLORS.scrim,
  },
  coverLabel: { fontSize: 11, lineHeight: 17 },
  pendingPhoto: { aspectRatio: 1, borderRadius: RADII.photo },
});
