import { Ellipse, Path } from 'react-native-svg';

import type { HeadProps } from './characters';
import { EyesAndCheeks, SmallMuzzle } from './faceParts';
import { Group, Mirrored, Shape, Stroke } from './shapes';

import { ARTWORK_COLORS } from '@/config/theme/artworkColors';

export function CatHead({ character: { coat, pattern }, expression }: HeadProps) {
  return (
    <>
      <Mirrored>
        <Group rotation={expression === 'worried' ? 11 : 0}>
          <Shape
            d="M45 -12C52 -28 51 -46 46 -56Q44 -60 39 -58C28 -54 18 -46 11 -34Z"
            fill={coat.base}
          />
          <Path
            d="M41 -22C44 -32 44 -42 41 -50C33 -47 27 -42 21 -34Z"
            fill={ARTWORK_COLORS.blush}
          />
        </Group>
      </Mirrored>
      <Shape
        d="M0 -40C24 -40 43 -30 49 -9Q51 0 57 5L52.5 8L55 15L50 16C43 33 23 39 0 39S-43 33 -50 16L-55 15L-52.5 8L-57 5Q-51 0 -49 -9C-43 -30 -24 -40 0 -40Z"
        fill={coat.base}
      >
        {pattern === 'patch' && <Ellipse cx={34} cy={-17} rx={29} ry={31} fill={coat.marking} />}
        <Path
          d="M0 -12C5 -4 7 10 22 14C36 17 44 26 38 44H-38C-44 26 -36 17 -22 14C-7 10 -5 -4 0 -12Z"
          fill={coat.light}
        />
        {pattern === 'stripes' && (
          <Mirrored>
            <Stroke
              d="M0 -40V-23M13 -40L11 -27M52 -11L41 -7M55 1L44 2"
              color={coat.marking}
              width={5}
            />
          </Mirrored>
        )}
      </Shape>
      <Group y={2}>
        <EyesAndCheeks expression={expression} offset={22} />
      </Group>
      <SmallMuzzle expression={expression} />
      <Mirrored>
        <Stroke d="M44 20Q54 19 64 22M41 25Q50 26 58 32" width={1.7} />
      </Mirrored>
    </>
  );
}
