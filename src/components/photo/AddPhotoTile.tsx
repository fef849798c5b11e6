import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { useGuardedPress } from '@/components/common/useGuardedPress';
import { Tile, TILE_ICON_SIZE } from '@/components/visit/Tile';
import { RADII } from '@/config/theme';
import { usePhotoImport } from '@/hooks/photo/usePhotoImport';
import { usePhotoPicker } from '@/hooks/photo/usePhotoPicker';
import { useTheme } from '@/providers/ThemeProvider';
import type { PhotoSource } from '@/services/photo/photoPickerService';

interface AddPhotoTileProps {
  visitId: string;
  source: PhotoSource;
}

export function AddPhotoTile({ visitId, source }: AddPhotoTileProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const pickPhotos = usePhotoPicker();
  const importPhotos = usePhotoImport();
  const { isPending, handlePress } = useGuardedPress(async () => {
    const temporaryUris = await pickPhotos({ source, visitId });
    // The next photo can be taken while these are imported.
    void importPhotos(visitId, temporaryUris);
  });

  function renderIcon(color: string) {
    if (isPending) return <ActivityIndicator aria-hidden color={color} style={styles.spinner} />;
    return (
      <Icon name={source === 'camera' ? 'camera' : 'images'} size={TILE_ICON_SIZE} color={color} />
    );
  }

  return (
    <Tile
      label={t(`photos.${source}`)}
      renderIcon={renderIcon}
      palette={{ text: colors.accentText, fill: colors.tintedSurface, border: colors.tintedBorder }}
      onPress={handlePress}
      style={styles.tile}
    />
  );
}

const styles = StyleSheet.create({
  tile: { borderStyle: 'dashed', borderRadius: RADII.photo },
  spinner: { height: TILE_ICON_SIZE },
});
