import { Ellipse, Path } from 'react-native-svg';

import type { HeadProps } from './characters';
import { EyesAndCheeks, SmallMuzzle } from './faceParts';
import { Group, Mirrored, Shape } from './shapes';

import { ARTWORK_COLORS } from '@/config/theme/artworkColors';

export function RabbitHead({ character: { coat }, expression }: HeadProps) {
  return (
    <Group y={12}>
      <Mirrored>
        <Shape d="M6 -28C2 -52 9 -78 22 -77C37 -75 36 -48 27 -24Z" fill={coat.base} />
        <Path d="M13 -30C11 -48 15 -68 21 -68C28 -67 27 -47 21 -28Z" fill={ARTWORK_COLORS.blush} />
      </Mirrored>
      <Shape d="M0 -35C27 -35 40 -16 45 6S28 39 0 39S-50 28 -45 6S-27 -35 0 -35Z" fill={coat.base}>
        <Ellipse cy={24} rx={22} ry={20} fill={coat.light} />
      </Shape>
      <EyesAndCheeks expression={expression} offset={20} />
      <SmallMuzzle expression={expression} />
    </Group>
  );
}
