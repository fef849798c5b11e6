import { Image, type ImageProps } from 'expo-image';

import type { RelativePath } from '@/domain/types';
import { useDependencies } from '@/providers/DependenciesContext';

interface StoredImageProps extends Omit<ImageProps, 'source'> {
  path: RelativePath;
}

/** Decorative unless it is given an `accessibilityLabel`. */
export function StoredImage({ path, accessibilityLabel = '', ...imageProps }: StoredImageProps) {
  const { fileStorage } = useDependencies();
  return (
    <Image
      source={{ uri: fileStorage.getFileUri(path) }}
      recyclingKey={path}
      cachePolicy="memory"
      accessible={accessibilityLabel !== ''}
      accessibilityLabel={accessibilityLabel}
      {...imageProps}
    />
  );
}
