import { PixelRatio, StyleSheet, View } from 'react-native';

import { ReportCard } from './ReportCard';

import { CARD_WIDTH_PX } from '@/domain/cardLayout';
import type { CaptureRequest } from '@/hooks/reportCard/useCardCapture';

/** Lays the card out beside the screen, at one device pixel for each exported pixel. */
export function OffscreenCard({
  request: { key, viewRef, ...cardProps },
}: {
  request: CaptureRequest;
}) {
  const width = CARD_WIDTH_PX / PixelRatio.get();
  return (
    <View aria-hidden style={[styles.container, { width, left: -2 * width }]}>
      <ReportCard key={key} ref={viewRef} width={width} {...cardProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', top: 0 },
});
