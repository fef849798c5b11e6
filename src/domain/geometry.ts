export interface Size {
  width: number;
  height: number;
}

export interface Frame extends Size {
  left: number;
  top: number;
}

export function getAspectRatio({ width, height }: Size): number {
  return width / height;
}

/** Returns the largest size with the proportions of `size` that `bounds` contains. */
export function scaleToFit(size: Size, bounds: Size): Size {
  const scale = Math.min(bounds.width / size.width, bounds.height / size.height);
  return { width: size.width * scale, height: size.height * scale };
}
