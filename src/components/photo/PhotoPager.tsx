import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, useWindowDimensions } from 'react-native';

import { ZoomablePhoto } from './ZoomablePhoto';

import type { Photo } from '@/domain/types';

interface PhotoPagerProps {
  photos: Photo[];
  /** Read once. Change the pager's `key` to show another photo. */
  initialIndex: number;
  onPhotoChange: (photo: Photo) => void;
}

export function PhotoPager({ photos, initialIndex, onPhotoChange }: PhotoPagerProps) {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const [initialScrollIndex] = useState(initialIndex);
  const [height, setHeight] = useState(0);
  const [isZoomed, setIsZoomed] = useState(false);

  function handleScroll(offset: number) {
    const photo = photos[Math.round(offset / width)];
    if (photo) onPhotoChange(photo);
  }

  return (
    <FlatList
      horizontal
      pagingEnabled
      showsHorizontalScrollIndicator={false}
      scrollEnabled={!isZoomed}
      data={photos}
      initialScrollIndex={initialScrollIndex}
      getItemLayout={(_, index) => ({ index, length: width, offset: index * width })}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      onScroll={({ nativeEvent }) => handleScroll(nativeEvent.contentOffset.x)}
      renderItem={({ item, index }) => (
        <ZoomablePhoto
          photo={item}
          label={t('photos.photoLabel', { number: index + 1, total: photos.length })}
          width={width}
          height={height}
          isZoomed={isZoomed}
          onZoomChange={setIsZoomed}
        />
      )}
    />
  );
}
