import type { View } from 'react-native';

import { CARD_HEIGHT_PX, CARD_WIDTH_PX } from '@/domain/cardLayout';
import type { AppDependencies } from '@/services/dependencies';

/** Keeps a typical card under 300 KB, the smallest common MMS limit. */
const JPEG_QUALITY = 0.8;

function waitForFrame(): Promise<number> {
  return new Promise((resolve) => requestAnimationFrame(resolve));
}

/** Returns the URI of a temporary JPEG of `view`, which must be laid out with its images loaded. */
export async function captureReportCard(
  { cardCapture }: AppDependencies,
  view: View
): Promise<string> {
  // The first frame mounts the last commit, and the second follows its drawing.
  await waitForFrame();
  await waitForFrame();
  const image = await cardCapture.captureView(view, {
    widthPx: CARD_WIDTH_PX,
    heightPx: CARD_HEIGHT_PX,
    quality: JPEG_QUALITY,
  });
  return image.uri;
}
