import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { StoredImage } from '@/components/common/StoredImage';
import { RADII } from '@/config/theme';
import type { Photo } from '@/domain/types';
import { useTheme } from '@/providers/ThemeProvider';

/** A square as wide as its parent. The icon shows when a restored backup lacks the file. */
export function PhotoThumbnail({ photo }: { photo: Photo }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.frame, { backgroundColor: colors.mutedSurface }]}>
      <Icon name="image-outline" tone="secondary" />
      <StoredImage path={photo.thumbnailUri} style={StyleSheet.absoluteFill} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADII.photo,
  },
});
