import { Image, StyleSheet, View } from 'react-native';

import { useCardMetrics } from './CardMetricsContext';
import { PawTrail } from './PawTrail';

import type { CardImage } from '@/domain/cardContent';
import { MAX_PHOTO_GAP, MIN_PHOTO_HEIGHT } from '@/domain/cardLayout';
import { getCoverCrop, layoutCardPhotos } from '@/domain/cardPhotoLayout';
import type { Size } from '@/domain/geometry';
import { layoutStaggeredPair } from '@/domain/staggeredPair';

interface CardPhotosProps {
  photos: CardImage[];
  area: Size;
  onLoad: (uri: string) => void;
  onError?: (uri: string) => void;
}

export function CardPhotos({ photos, area, onLoad, onError }: CardPhotosProps) {
  const { layout, unit } = useCardMetrics();
  const options = {
    gap: Math.min(MAX_PHOTO_GAP, layout.gap) * unit,
    minHeight: (MIN_PHOTO_HEIGHT * unit) / layout.zoom,
  };
  const frames = layoutCardPhotos(photos, area, options);
  const borderRadius = (layout.gap + 4) * unit;

  // Android captures on a software canvas, which needs the core Image, and without its fade-in.
  const photoViews = photos.map((photo, index) => {
    const frame = frames[index];
    return (
      frame && (
        <View key={index} style={[styles.frame, frame, { borderRadius }]}>
          <Image
            source={{ uri: photo.uri }}
            fadeDuration={0}
            onLoad={() => onLoad(photo.uri)}
            onError={() => onError?.(photo.uri)}
            style={[styles.photo, getCoverCrop(photo, frame)]}
          />
        </View>
      )
    );
  });

  return (
    <>
      {photoViews}
      {layoutStaggeredPair(photos, area, options.gap)?.ornamentFrames.map((frame) => (
        <PawTrail key={frame.left} bounds={frame} style={[styles.frame, frame, { borderRadius }]} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  frame: { position: 'absolute', overflow: 'hidden' },
  photo: { position: 'absolute' },
});
