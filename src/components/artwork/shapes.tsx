import { useId, type ReactNode } from 'react';
import { ClipPath, Defs, G, Path } from 'react-native-svg';

import { ARTWORK_COLORS } from '@/config/theme/artworkColors';

const OUTLINE_WIDTH = 2.8;

export const OUTLINE = {
  stroke: ARTWORK_COLORS.outline,
  strokeWidth: OUTLINE_WIDTH,
  strokeLinecap: 'round',
  strokeLinejoin: 'round',
} as const;
export const SHADOW = { fill: ARTWORK_COLORS.outline, opacity: 0.11 } as const;

export interface Placement {
  x?: number;
  y?: number;
  scale?: number;
  /** Clockwise, in degrees. */
  rotation?: number;
}

export function Group({
  x = 0,
  y = 0,
  scale = 1,
  rotation = 0,
  children,
}: Placement & { children: ReactNode }) {
  return <G transform={`translate(${x} ${y}) rotate(${rotation}) scale(${scale})`}>{children}</G>;
}

/** Draws `children` and their reflection across x = 0. */
export function Mirrored({ children }: { children: ReactNode }) {
  return (
    <>
      {children}
      <G transform="scale(-1 1)">{children}</G>
    </>
  );
}

interface ShapeProps {
  d: string;
  fill: string;
  /** Markings, clipped to the shape and drawn under its outline. */
  children?: ReactNode;
}

export function Shape({ d, fill, children }: ShapeProps) {
  const clipId = useId();
  if (!children) return <Path d={d} fill={fill} {...OUTLINE} />;
  return (
    <>
      <Defs>
        <ClipPath id={clipId}>
          <Path d={d} />
        </ClipPath>
      </Defs>
      <Path d={d} fill={fill} />
      <G clipPath={`url(#${clipId})`}>{children}</G>
      <Stroke d={d} />
    </>
  );
}

interface StrokeProps {
  d: string;
  color?: string;
  width?: number;
}

export function Stroke({ d, color = ARTWORK_COLORS.outline, width = OUTLINE_WIDTH }: StrokeProps) {
  return <Path d={d} fill="none" {...OUTLINE} stroke={color} strokeWidth={width} />;
}

export function OutlinedStroke({ d, color, width }: Required<StrokeProps>) {
  return (
    <>
      <Stroke d={d} width={width + 2 * OUTLINE_WIDTH} />
      <Stroke d={d} color={color} width={width} />
    </>
  );
}
