export interface TemporaryImage {
  uri: string;
  width: number;
  height: number;
}

export interface ImageEncoding {
  /** A smaller image is not enlarged. */
  maxSidePx: number;
  format: 'jpeg' | 'png';
  /** From 0 to 1. */
  quality: number;
}

export interface ImageProcessor {
  /** Writes an upright copy without metadata. Rejects when the source cannot be decoded. */
  encodeImage(sourceUri: string, encoding: ImageEncoding): Promise<TemporaryImage>;
}
