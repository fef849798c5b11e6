import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { StoredImage } from '@/components/common/StoredImage';
import { scaleToFit } from '@/domain/geometry';
import type { Photo } from '@/domain/types';

const MAX_SCALE = 4;
const DOUBLE_TAP_SCALE = 2.5;

interface ZoomablePhotoProps {
  photo: Photo;
  label: string;
  width: number;
  height: number;
  isZoomed: boolean;
  onZoomChange: (isZoomed: boolean) => void;
}

/** Limits `offset` on one axis, so that the scaled image leaves no gap at the viewport's edge. */
function clampOffset(offset: number, imageLength: number, viewportLength: number): number {
  'worklet';
  const maxOffset = Math.max(0, (imageLength - viewportLength) / 2);
  return clamp(offset, -maxOffset, maxOffset);
}

export function ZoomablePhoto({
  photo,
  label,
  width,
  height,
  isZoomed,
  onZoomChange,
}: ZoomablePhotoProps) {
  const transform = useSharedValue({ scale: 1, x: 0, y: 0 });
  const { width: fittedWidth, height: fittedHeight } = scaleToFit(photo, { width, height });

  function clampTransform(scale: number, x: number, y: number) {
    'worklet';
    return {
      scale,
      x: clampOffset(x, fittedWidth * scale, width),
      y: clampOffset(y, fittedHeight * scale, height),
    };
  }

  /** Keeps the point of the image under (`focalX`, `focalY`) in place. */
  function zoomTransform(scale: number, focalX: number, focalY: number) {
    'worklet';
    const current = transform.get();
    const ratio = scale / current.scale;
    const x = current.x * ratio + (focalX - width / 2) * (1 - ratio);
    const y = current.y * ratio + (focalY - height / 2) * (1 - ratio);
    return clampTransform(scale, x, y);
  }

  const pinch = Gesture.Pinch()
    .onStart(() => scheduleOnRN(onZoomChange, true))
    .onChange(({ scaleChange, focalX, focalY }) => {
      const scale = clamp(transform.get().scale * scaleChange, 1, MAX_SCALE);
      transform.set(zoomTransform(scale, focalX, focalY));
    })
    .onEnd(() => scheduleOnRN(onZoomChange, transform.get().scale > 1));

  const pan = Gesture.Pan()
    .enabled(isZoomed)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      const { scale, x, y } = transform.get();
      transform.set(clampTransform(scale, x + changeX, y + changeY));
    });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(20)
    .onEnd(({ x, y }) => {
      const scale = transform.get().scale > 1 ? 1 : DOUBLE_TAP_SCALE;
      transform.set(withTiming(zoomTransform(scale, x, y)));
      scheduleOnRN(onZoomChange, scale > 1);
    });

  const zoomStyle = useAnimatedStyle(() => {
    const { scale, x, y } = transform.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)} touchAction="pan-x">
      <View collapsable={false} style={[styles.viewport, { width, height }]}>
        <Animated.View style={[styles.fill, zoomStyle]}>
          <StoredImage
            path={photo.localUri}
            contentFit="contain"
            allowDownscaling={false}
            accessibilityLabel={label}
            style={styles.fill}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { overflow: 'hidden' },
  fill: { flex: 1 },
});
