import { Circle, Ellipse, Path } from 'react-native-svg';

import {
  Group,
  Mirrored,
  OUTLINE,
  OutlinedStroke,
  SHADOW,
  Shape,
  Stroke,
  type Placement,
} from './shapes';

import { ARTWORK_COLORS } from '@/config/theme/artworkColors';

const BALL_PATH = 'M-18 0A18 18 0 1 1 18 0A18 18 0 1 1 -18 0Z';

interface ObjectProps extends Placement {
  color: string;
}

export function Heart({ color, ...placement }: ObjectProps) {
  return (
    <Group {...placement}>
      <Shape
        d="M0 14C-8 9 -16 2 -16 -5C-16 -15 -4 -17 0 -8C4 -17 16 -15 16 -5C16 2 8 9 0 14Z"
        fill={color}
      />
      <Stroke d="M-11 -5Q-11 -9 -7.5 -9" color={ARTWORK_COLORS.white} width={2} />
    </Group>
  );
}

export function Sparkle({ color, ...placement }: ObjectProps) {
  return (
    <Group {...placement}>
      <Path
        d="M0 -9Q1.5 -1.5 9 0Q1.5 1.5 0 9Q-1.5 1.5 -9 0Q-1.5 -1.5 0 -9Z"
        fill={color}
        stroke={color}
        strokeWidth={1.5}
        strokeLinejoin="round"
      />
    </Group>
  );
}

export function PawPrint({ color, ...placement }: ObjectProps) {
  return (
    <Group {...placement}>
      <Path
        d="M0 -1C5 -1 6 3 8 5C11 10 6 13 0 11C-6 13 -11 10 -8 5C-6 3 -5 -1 0 -1Z"
        fill={color}
      />
      <Mirrored>
        <Group x={4.2} y={-7.5} rotation={10}>
          <Ellipse rx={3.2} ry={4.4} fill={color} />
        </Group>
        <Group x={10.8} y={-1.5} rotation={28}>
          <Ellipse rx={2.9} ry={3.9} fill={color} />
        </Group>
      </Mirrored>
    </Group>
  );
}

export function Ball({ color, ...placement }: ObjectProps) {
  return (
    <Group {...placement}>
      <Shape d={BALL_PATH} fill={color}>
        <Mirrored>
          <Stroke d="M14 -14C4 -7 4 7 14 14" color={ARTWORK_COLORS.white} />
        </Mirrored>
      </Shape>
    </Group>
  );
}

export function Yarn({ color, ...placement }: ObjectProps) {
  return (
    <Group {...placement}>
      <Shape d={BALL_PATH} fill={color}>
        <Stroke
          d="M-12 -15Q4 -4 7 18M-4 -19Q11 -7 14 13M5 -19Q15 -11 19 2M-19 0Q-12 -6 -5 -8M-17 9Q-8 1 0 -1M-10 16Q-3 9 4 8"
          width={1.7}
        />
      </Shape>
    </Group>
  );
}

export function Bowl({ color, ...placement }: ObjectProps) {
  return (
    <Group {...placement}>
      <Ellipse rx={36} ry={4} {...SHADOW} />
      <Shape
        d="M-20 -22Q-20 -31 -12 -30Q-8 -38 0 -34Q8 -38 12 -30Q20 -31 20 -22Z"
        fill={ARTWORK_COLORS.cardboardShade}
      />
      <Shape
        d="M-21 -24H21Q24 -24 25 -21L30 -4Q31 0 26 0H-26Q-31 0 -30 -4L-25 -21Q-24 -24 -21 -24Z"
        fill={color}
      />
      <PawPrint y={-12} scale={0.6} color={ARTWORK_COLORS.white} />
    </Group>
  );
}

export function Plant({ color, ...placement }: ObjectProps) {
  return (
    <Group {...placement}>
      {[-38, 38, 0].map((rotation) => (
        <Group key={rotation} y={-28} rotation={rotation}>
          <Shape d="M0 0C-14 -18 -14 -38 0 -52C14 -38 14 -18 0 0Z" fill={ARTWORK_COLORS.green} />
          <Stroke d="M0 0V-34" width={1.8} />
        </Group>
      ))}
      <Shape d="M-18 -26H18L15 -4Q14 0 10 0H-10Q-14 0 -15 -4Z" fill={color} />
      <OutlinedStroke d="M-18 -29H18" color={color} width={6} />
    </Group>
  );
}

export function Cushion({ color, ...placement }: ObjectProps) {
  return (
    <Group {...placement}>
      <Ellipse rx={112} ry={7} {...SHADOW} />
      <Shape
        d="M-90 -38Q0 -48 90 -38C120 -34 120 -4 90 -1Q0 4 -90 -1C-120 -4 -120 -34 -90 -38Z"
        fill={color}
      >
        <Path
          d="M-112 -20Q0 0 112 -20"
          fill="none"
          {...OUTLINE}
          stroke={ARTWORK_COLORS.white}
          strokeWidth={2}
          strokeDasharray="5 7"
        />
      </Shape>
    </Group>
  );
}

/** The origin is the middle of the top edge. The box is 72 units high. */
export function CardboardBox({ color, ...placement }: ObjectProps) {
  return (
    <Group {...placement}>
      <Ellipse cy={72} rx={112} ry={7} {...SHADOW} />
      <Shape d="M-96 0H96V66Q96 72 90 72H-90Q-96 72 -96 66Z" fill={ARTWORK_COLORS.cardboardShade} />
      <Shape d="M-96 0H96L108 24H-108Z" fill={ARTWORK_COLORS.cardboard} />
      <Heart y={48} scale={0.95} color={color} />
      <Stroke
        d="M66 61V48M62 52L66 48L70 52M80 61V48M76 52L80 48L84 52M-82 53H-58M-82 61H-68"
        width={2}
      />
    </Group>
  );
}

export function Magnifier({ color, ...placement }: ObjectProps) {
  return (
    <Group {...placement}>
      <OutlinedStroke d="M0 38V78" color={ARTWORK_COLORS.cardboardShade} width={10} />
      <Circle r={38} fill={color} {...OUTLINE} />
      <Circle r={29} fill={ARTWORK_COLORS.cream} {...OUTLINE} />
      <PawPrint rotation={35} scale={1.35} color={ARTWORK_COLORS.cardboardShade} />
    </Group>
  );
}
