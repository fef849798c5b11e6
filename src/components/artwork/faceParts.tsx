import { Circle, Ellipse, Path } from 'react-native-svg';

import type { Expression } from './characters';
import { Group, Mirrored, OUTLINE, Stroke } from './shapes';

import { ARTWORK_COLORS } from '@/config/theme/artworkColors';

interface EyesProps {
  expression: Expression;
  /** The distance from the center of the face to each eye. */
  offset: number;
}

export function EyesAndCheeks({ expression, offset }: EyesProps) {
  const areEyesOpen = expression === 'content' || expression === 'worried';
  return (
    <>
      <Mirrored>
        <Group x={offset}>
          <Ellipse cx={11} cy={13} rx={7.5} ry={4.8} fill={ARTWORK_COLORS.blush} opacity={0.7} />
          {expression === 'joyful' && <Stroke d="M-6.5 2.5Q0 -7 6.5 2.5" width={3.2} />}
          {expression === 'asleep' && <Stroke d="M-6.5 1Q0 7.5 6.5 1" width={3} />}
          {expression === 'worried' && <Stroke d="M-5 -15Q0 -10.5 7 -11" width={2.4} />}
        </Group>
      </Mirrored>
      {areEyesOpen &&
        [-offset, offset].map((x) => (
          <Group key={x} x={x}>
            <Ellipse rx={6} ry={7} fill={ARTWORK_COLORS.outline} />
            <Circle cx={1.9} cy={-2.6} r={2.3} fill={ARTWORK_COLORS.white} />
            <Circle cx={-2} cy={2.8} r={1} fill={ARTWORK_COLORS.white} />
          </Group>
        ))}
    </>
  );
}

/** The nose and mouth of a cat or a rabbit. */
export function SmallMuzzle({ expression }: { expression: Expression }) {
  return (
    <>
      {expression === 'joyful' && (
        <Path
          d="M-5.5 21Q-5 30 0 30T5.5 21Q2 21 0 17Q-2 21 -5.5 21Z"
          fill={ARTWORK_COLORS.tongue}
          {...OUTLINE}
          strokeWidth={2.2}
        />
      )}
      <Mirrored>
        <Stroke
          d={expression === 'worried' ? 'M0 13V19Q4 19 6.5 23' : 'M0 13V16C1 22 8 22.5 10.5 18'}
          width={2.3}
        />
      </Mirrored>
      <Path
        d="M-4 9.5Q0 8 4 9.5Q3 13 0 14Q-3 13 -4 9.5Z"
        fill={ARTWORK_COLORS.tongue}
        {...OUTLINE}
        strokeWidth={1.8}
      />
    </>
  );
}
