import { Ellipse, Path } from 'react-native-svg';

import type { Expression, HeadProps } from './characters';
import { EyesAndCheeks } from './faceParts';
import { Group, Mirrored, OUTLINE, Shape, Stroke } from './shapes';

import { ARTWORK_COLORS } from '@/config/theme/artworkColors';

const EAR_PATHS = {
  floppy: 'M23 -41C35 -48 51 -41 59 -25C66 -11 70 7 62 16C55 23 45 18 42 6C39 -8 38 -29 23 -41Z',
  curly:
    'M24 -40C30 -49 45 -47 49 -38C59 -37 64 -27 61 -19C70 -13 70 -1 65 4C68 15 59 24 51 20C42 22 37 13 40 5C34 0 34 -9 37 -14C31 -18 30 -25 32 -30Q24 -32 24 -40Z',
  pointed: 'M41 -10C52 -24 55 -48 49 -63Q47 -68 41 -66C28 -61 17 -51 11 -38Z',
};

function DogMuzzle({ expression }: { expression: Expression }) {
  const isMouthOpen = expression === 'content' || expression === 'joyful';
  return (
    <>
      {isMouthOpen && (
        <>
          <Path
            d="M-12 22C-10 37 10 37 12 22Q4 24 0 17Q-4 24 -12 22Z"
            fill={ARTWORK_COLORS.outline}
          />
          <Path
            d="M-7 27Q0 23 7 27V32C7 41 -7 41 -7 32Z"
            fill={ARTWORK_COLORS.tongue}
            {...OUTLINE}
            strokeWidth={2.2}
          />
          <Stroke d="M0 26V32" width={1.5} />
        </>
      )}
      <Mirrored>
        <Stroke d="M0 12V16C2 24 13 25 17 17" width={2.5} />
      </Mirrored>
      <Path
        d="M0 2C6 2 10 3.5 9.5 7.5C9 12 3 15 0 15S-9 12 -9.5 7.5C-10 3.5 -6 2 0 2Z"
        fill={ARTWORK_COLORS.outline}
      />
      <Ellipse cx={2.5} cy={5.4} rx={3.2} ry={1.4} fill={ARTWORK_COLORS.white} opacity={0.65} />
    </>
  );
}

export function DogHead({ character: { coat, pattern, ears = 'floppy' }, expression }: HeadProps) {
  return (
    <>
      {ears === 'pointed' && (
        <Mirrored>
          <Shape d={EAR_PATHS.pointed} fill={coat.base} />
          <Path
            d="M38 -22C45 -32 46 -46 43 -57C34 -53 27 -46 22 -37Z"
            fill={ARTWORK_COLORS.blush}
          />
        </Mirrored>
      )}
      <Shape
        d="M0 -45C24 -45 40 -32 43 -10C44 -1 49 6 48 16C46 35 23 43 0 43S-46 35 -48 16C-49 6 -44 -1 -43 -10C-40 -32 -24 -45 0 -45Z"
        fill={coat.base}
      >
        {pattern === 'patch' && <Ellipse cx={23} cy={-8} rx={16} ry={19} fill={coat.marking} />}
        {pattern === 'blaze' && (
          <Path d="M-8 -46C-2 -28 -5 -8 -14 6H14C5 -8 2 -28 8 -46Z" fill={coat.light} />
        )}
        <Path d="M0 -3C14 -3 27 9 27 23S14 46 0 46S-27 37 -27 23S-14 -3 0 -3Z" fill={coat.light} />
        <Mirrored>
          <Stroke d="M17 -20Q20 -21.5 23 -19.5" color={coat.light} width={4.5} />
        </Mirrored>
      </Shape>
      <Group y={-4}>
        <EyesAndCheeks expression={expression} offset={21} />
      </Group>
      <DogMuzzle expression={expression} />
      {ears !== 'pointed' && (
        <Mirrored>
          <Shape d={EAR_PATHS[ears]} fill={coat.marking} />
        </Mirrored>
      )}
    </>
  );
}
