import { Circle, Ellipse, Path } from 'react-native-svg';

import { CatHead } from './CatHead';
import { DogHead } from './DogHead';
import { RabbitHead } from './RabbitHead';
import type { Character, Expression } from './characters';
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

const HEADS = { cat: CatHead, dog: DogHead, rabbit: RabbitHead };

interface PetHeadProps extends Placement {
  character: Character;
  expression?: Expression;
}

interface PoseProps extends PetHeadProps {
  headRotation?: number;
}

/** The origin is the center of the face, which is about 100 units wide. */
export function PetHead({ character, expression = 'content', ...placement }: PetHeadProps) {
  const Head = HEADS[character.animal];
  return (
    <Group {...placement}>
      <Head character={character} expression={expression} />
    </Group>
  );
}

function Paw({ color, ...placement }: Placement & { color: string }) {
  return (
    <Group {...placement}>
      <Shape d="M-13 -6C-13 -19 13 -19 13 -6Q13 0 6 0H-6Q-13 0 -13 -6Z" fill={color} />
      <Stroke d="M-4 -5.5V0M4 -5.5V0" width={2} />
    </Group>
  );
}

function RaisedTail({ character: { animal, coat } }: { character: Character }) {
  if (animal === 'cat') {
    return (
      <>
        <OutlinedStroke
          d="M34 -11C62 -8 70 -26 64 -43C60 -55 62 -66 73 -68"
          color={coat.base}
          width={12}
        />
        <Stroke d="M63.3 -58.5Q65.5 -66.6 73 -68" color={coat.marking} width={12} />
      </>
    );
  }
  return (
    <Shape d="M38 -10C64 -10 78 -32 72 -58Q70 -63 67 -58C62 -44 54 -33 36 -30Z" fill={coat.marking}>
      <Circle cx={72} cy={-60} r={16} fill={coat.light} />
    </Shape>
  );
}

function Bandana({ color }: { color: string }) {
  return (
    <Shape d="M-31 -72H31Q33 -64 30 -60Q16 -42 0 -35Q-16 -42 -30 -60Q-33 -64 -31 -72Z" fill={color}>
      <Mirrored>
        <Stroke d="M0 -43h.1M8 -50h.1M19 -55h.1" color={ARTWORK_COLORS.white} width={3.6} />
      </Mirrored>
    </Shape>
  );
}

function Collar({ color }: { color: string }) {
  return (
    <>
      <OutlinedStroke d="M-25 -65Q0 -50 25 -65" color={color} width={6} />
      <Circle cy={-50} r={5.5} fill={ARTWORK_COLORS.yellow} {...OUTLINE} strokeWidth={2.3} />
    </>
  );
}

/** The origin is on the ground, between the front paws. The pet is about 160 units high. */
export function SittingPet({
  character,
  expression,
  headRotation,
  accessoryColor,
  ...placement
}: PoseProps & { accessoryColor: string }) {
  const { animal, coat, pattern } = character;
  return (
    <Group {...placement}>
      <Ellipse rx={62} ry={7} {...SHADOW} />
      <RaisedTail character={character} />
      <Mirrored>
        <Shape d="M26 -44C46 -42 54 -18 42 -3H20Z" fill={coat.base}>
          {pattern === 'stripes' && (
            <Stroke d="M46 -35L38 -31M50 -24L41 -22" color={coat.marking} width={4.5} />
          )}
        </Shape>
        <Paw x={37} color={coat.light} />
      </Mirrored>
      <Shape d="M-24 -76C-35 -56 -35 -30 -26 -5H26C35 -30 35 -56 24 -76Z" fill={coat.base}>
        <Path d="M-20 -70C-22 -48 -10 -34 0 -24C10 -34 22 -48 20 -70Z" fill={coat.light} />
        <Ellipse cy={-68} rx={38} ry={18} {...SHADOW} />
      </Shape>
      <Mirrored>
        <Stroke d="M4 -27L2.5 -6" />
        <Paw x={14.5} y={2} color={coat.light} />
      </Mirrored>
      {animal === 'dog' ? <Bandana color={accessoryColor} /> : <Collar color={accessoryColor} />}
      <Group y={-72} rotation={headRotation}>
        <PetHead character={character} expression={expression} y={-28} />
      </Group>
    </Group>
  );
}

/** The origin is on the ground, under the middle of the pet. The pet is about 180 units long. */
export function LyingPet({ character, expression, headRotation, ...placement }: PoseProps) {
  const { animal, coat, pattern } = character;
  return (
    <Group {...placement}>
      <Ellipse rx={96} ry={7} {...SHADOW} />
      {animal === 'dog' && (
        <Group x={32} y={-10}>
          <RaisedTail character={character} />
        </Group>
      )}
      <Shape
        d="M-52 0C-70 -30 -30 -72 28 -72C66 -72 86 -48 86 -26C86 -8 74 0 58 0Z"
        fill={coat.base}
      >
        {pattern === 'stripes' && (
          <Stroke
            d="M30 -74Q34 -65 32 -57M50 -72Q52 -62 48 -54M69 -62Q68 -54 63 -48"
            color={coat.marking}
            width={5.5}
          />
        )}
        {pattern === 'patch' && <Ellipse cx={52} cy={-66} rx={24} ry={19} fill={coat.marking} />}
        <Ellipse cx={-28} cy={-32} rx={54} ry={42} {...SHADOW} />
      </Shape>
      <Stroke d="M58 -38C44 -40 34 -30 35 -16" />
      {animal === 'cat' ? (
        <>
          <OutlinedStroke d="M80 -19C78 -2 54 -3 22 -5" color={coat.base} width={13} />
          <Stroke d="M32 -4.5L22 -5" color={coat.marking} width={13} />
        </>
      ) : (
        <Paw x={36} y={1} color={coat.light} />
      )}
      <PetHead
        character={character}
        expression={expression}
        x={-36}
        y={animal === 'dog' ? -52 : -45}
        rotation={headRotation}
      />
      <Paw x={-64} y={3} color={coat.light} />
      <Paw x={-10} y={3} color={coat.light} />
    </Group>
  );
}

/** Front paws over an edge at y = 0. Draw them after the object that the pet is behind. */
export function PeekingPaws({ character, ...placement }: Placement & { character: Character }) {
  return (
    <Group {...placement}>
      <Mirrored>
        <Paw x={31} y={10} color={character.coat.light} />
      </Mirrored>
    </Group>
  );
}
