import type { ReactNode } from 'react';

import type { RasterImage } from './rasterImage';
import {
  Beach,
  Fence,
  Flower,
  Meadow,
  Room,
  RoomWindow,
  Rug,
  Sofa,
  Tree,
  WallPicture,
} from './scenery';

import { CATS, DOGS } from '@/components/artwork/characters';
import {
  Ball,
  Bowl,
  CardboardBox,
  Cushion,
  Heart,
  Plant,
  Yarn,
} from '@/components/artwork/objects';
import { LyingPet, PeekingPaws, PetHead, SittingPet } from '@/components/artwork/poses';
import { ARTWORK_COLORS } from '@/config/theme/artworkColors';

const { blue, blush, purple, tongue: coral, white, yellow } = ARTWORK_COLORS;

const SIZES = { portrait: { width: 400, height: 500 }, landscape: { width: 500, height: 375 } };

function createScene(
  name: string,
  orientation: keyof typeof SIZES,
  content: ReactNode
): RasterImage {
  return { path: `dev/demo/photos/${name}.jpg`, ...SIZES[orientation], pixelRatio: 2, content };
}

/** Each "-1" scene has the face near its center, so that it also works as a round avatar. */
export const DEMO_IMAGES = [
  createScene(
    'miso-1',
    'portrait',
    <>
      <Room wallColor="#CDE9E4" floorY={390} />
      <RoomWindow x={96} y={130} curtainColor="#FFF1C9" />
      <WallPicture x={336} y={70} color={blush} />
      <Rug x={200} y={456} color="#FBC3CC" />
      <Plant x={42} y={408} scale={1.3} color={white} />
      <SittingPet
        character={CATS.ginger}
        x={204}
        y={460}
        scale={2.25}
        headRotation={-6}
        accessoryColor={blue}
      />
    </>
  ),
  createScene(
    'miso-2',
    'landscape',
    <>
      <Room wallColor="#FFEBCB" floorY={320} />
      <WallPicture x={330} y={58} color={blush} />
      <WallPicture x={408} y={68} scale={0.75} color={blue} />
      <Sofa x={250} y={272} />
      <LyingPet
        character={CATS.ginger}
        expression="asleep"
        x={254}
        y={272}
        scale={1.6}
        headRotation={-8}
      />
    </>
  ),
  createScene(
    'pixel-1',
    'landscape',
    <>
      <Room wallColor="#FFE9B8" floorY={310} />
      <RoomWindow x={430} y={124} curtainColor="#FBC3CC" />
      <WallPicture x={66} y={92} color={purple} />
      <PetHead character={CATS.silver} x={250} y={186} scale={2.15} rotation={5} />
      <CardboardBox x={250} y={260} scale={1.75} color={coral} />
      <PeekingPaws character={CATS.silver} x={250} y={260} scale={2.05} />
    </>
  ),
  createScene(
    'pixel-2',
    'portrait',
    <>
      <Room wallColor="#FBDDE3" floorY={350} />
      <RoomWindow x={300} y={124} curtainColor="#D9CBF7" />
      <WallPicture x={62} y={84} color={yellow} />
      <Rug x={200} y={424} scale={1.15} color="#BCDDF5" />
      <SittingPet
        character={CATS.silver}
        expression="joyful"
        x={210}
        y={420}
        scale={1.9}
        headRotation={-10}
        accessoryColor={coral}
      />
      <Yarn x={78} y={416} scale={1.8} color={coral} />
    </>
  ),
  createScene(
    'olive-1',
    'portrait',
    <>
      <Meadow skyColor="#D4ECFB" horizonY={340} />
      <Fence y={376} />
      <SittingPet
        character={CATS.charcoal}
        x={196}
        y={462}
        scale={2.25}
        headRotation={6}
        accessoryColor={coral}
      />
      <Flower x={42} y={400} scale={1.5} color={white} />
      <Flower x={362} y={432} scale={1.4} color={blush} />
    </>
  ),
  createScene(
    'olive-2',
    'landscape',
    <>
      <Room wallColor="#DDEFD5" floorY={272} />
      <RoomWindow x={112} y={122} scale={0.9} curtainColor="#FFD9B8" />
      <Plant x={448} y={286} scale={1.4} color={blush} />
      <SittingPet
        character={CATS.charcoal}
        expression="joyful"
        x={268}
        y={338}
        scale={1.75}
        headRotation={-8}
        accessoryColor={coral}
      />
      <Bowl x={116} y={346} scale={1.6} color={blue} />
      <Heart x={400} y={84} scale={1.4} rotation={14} color={coral} />
    </>
  ),
  createScene(
    'bruno-1',
    'landscape',
    <>
      <Meadow skyColor="#CFEAFB" horizonY={250} />
      <Tree x={50} y={266} scale={1.15} color="#86C98F" />
      <Tree x={462} y={262} scale={0.9} color="#9AD39A" />
      <SittingPet
        character={DOGS.chocolate}
        x={244}
        y={396}
        scale={2.2}
        headRotation={7}
        accessoryColor={yellow}
      />
    </>
  ),
  createScene(
    'bruno-2',
    'portrait',
    <>
      <Meadow skyColor="#FFEBD2" horizonY={290} />
      <Tree x={46} y={310} scale={1.4} color="#F7B071" />
      <Tree x={366} y={306} scale={1.15} color="#F29685" />
      <SittingPet
        character={DOGS.chocolate}
        expression="joyful"
        x={204}
        y={424}
        scale={1.9}
        headRotation={-9}
        accessoryColor={blue}
      />
      <Ball x={84} y={432} scale={1.6} rotation={30} color="#E3F07A" />
    </>
  ),
  createScene(
    'nougat-1',
    'portrait',
    <>
      <Room wallColor="#DDD3F5" floorY={390} />
      <RoomWindow x={310} y={126} curtainColor="#FBC3CC" />
      <WallPicture x={66} y={74} color={blue} />
      <Rug x={200} y={458} color="#A9DDD3" />
      <SittingPet
        character={DOGS.ivory}
        x={194}
        y={460}
        scale={2.2}
        headRotation={8}
        accessoryColor={coral}
      />
    </>
  ),
  createScene(
    'nougat-2',
    'landscape',
    <>
      <Room wallColor="#D3E6F8" floorY={270} />
      <RoomWindow x={386} y={112} scale={0.9} curtainColor="#FFF1C9" />
      <WallPicture x={70} y={70} color={blush} />
      <Cushion x={250} y={340} scale={1.75} color={purple} />
      <LyingPet
        character={DOGS.ivory}
        expression="asleep"
        x={250}
        y={292}
        scale={1.6}
        headRotation={-6}
      />
    </>
  ),
  createScene(
    'biscuit-1',
    'portrait',
    <>
      <Meadow skyColor="#CFEAFB" horizonY={330} />
      <Tree x={22} y={350} scale={1.1} color="#F9C2D0" />
      <SittingPet
        character={DOGS.golden}
        x={206}
        y={460}
        scale={2.2}
        headRotation={-7}
        accessoryColor="#7FC4BC"
      />
      <Flower x={44} y={430} scale={1.4} color={white} />
      <Flower x={366} y={446} scale={1.2} color={purple} />
    </>
  ),
  createScene(
    'biscuit-2',
    'landscape',
    <>
      <Beach />
      <SittingPet
        character={DOGS.golden}
        expression="joyful"
        x={262}
        y={334}
        scale={1.75}
        headRotation={8}
        accessoryColor="#7FC4BC"
      />
      <Ball x={116} y={316} scale={1.5} rotation={-25} color={coral} />
    </>
  ),
];
