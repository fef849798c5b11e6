import type { ReactNode } from 'react';

export interface RasterImage {
  /** Relative to the repository root. The extension selects PNG or JPEG. */
  path: string;
  /** The size of the view box. */
  width: number;
  height: number;
  /** Output pixels for each view box unit. */
  pixelRatio: number;
  content: ReactNode;
}
