import type { View } from 'react-native';

import type { TemporaryImage } from './imageProcessor';

export interface CaptureOptions {
  widthPx: number;
  heightPx: number;
  /** JPEG quality, from 0 to 1. */
  quality: number;
}

export interface CardCapture {
  /**
   * Returns a JPEG of exactly `widthPx` by `heightPx`. The view must be mounted and laid out at
   * that size divided by the screen's pixel ratio, with its images loaded.
   */
  captureView(view: View, options: CaptureOptions): Promise<TemporaryImage>;
}
