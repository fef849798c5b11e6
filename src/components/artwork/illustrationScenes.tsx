import { Circle, G, Rect } from 'react-native-svg';

import { MASCOT_CAT, MASCOT_DOG } from './characters';
import {
  Ball,
  Bowl,
  CardboardBox,
  Cushion,
  Heart,
  Magnifier,
  PawPrint,
  Plant,
  Sparkle,
  Yarn,
} from './objects';
import { LyingPet, PeekingPaws, PetHead, SittingPet } from './poses';
import { Group, OUTLINE, Shape, Stroke } from './shapes';

import { ARTWORK_COLORS } from '@/config/theme/artworkColors';

const { blue, green, purple, white, yellow } = ARTWORK_COLORS;

/** Each scene fills a 320 by 240 view box, with the ground at y = 222. */
interface SceneProps {
  accent: string;
}

export function WelcomeScene({ accent }: SceneProps) {
  return (
    <>
      <G transform="translate(110 221) scale(-1 1)">
        <SittingPet character={MASCOT_DOG} scale={1.06} headRotation={6} accessoryColor={accent} />
      </G>
      <SittingPet
        character={MASCOT_CAT}
        expression="joyful"
        x={214}
        y={222}
        scale={0.94}
        headRotation={-5}
        accessoryColor={accent}
      />
      <Heart x={196} y={38} rotation={12} color={accent} />
      <Sparkle x={284} y={88} color={yellow} />
      <Sparkle x={92} y={40} scale={0.8} color={accent} />
    </>
  );
}

export function NoClientsScene({ accent }: SceneProps) {
  return (
    <>
      <PetHead character={MASCOT_DOG} x={116} y={113} scale={0.92} rotation={-7} />
      <PetHead character={MASCOT_CAT} x={208} y={121} scale={0.86} rotation={7} />
      <CardboardBox x={160} y={150} color={accent} />
      <PeekingPaws character={MASCOT_DOG} x={116} y={150} scale={0.92} />
      <PeekingPaws character={MASCOT_CAT} x={207} y={150} scale={0.86} />
      <Sparkle x={172} y={42} scale={1.2} color={yellow} />
      <Sparkle x={284} y={100} scale={0.8} color={accent} />
      <Sparkle x={40} y={70} scale={0.7} color={accent} />
    </>
  );
}

export function RestDayScene({ accent }: SceneProps) {
  return (
    <>
      <Shape d="M238 36A25 25 0 1 0 266 70A22 22 0 0 1 238 36Z" fill={yellow} />
      <Cushion x={160} y={222} color={accent} />
      <LyingPet character={MASCOT_CAT} expression="asleep" x={162} y={194} headRotation={-7} />
      <Stroke d="M140 70H150L140 81H150M160 44H175L160 60H175" color={accent} width={3.6} />
      <Sparkle x={282} y={108} scale={0.7} color={yellow} />
      <Sparkle x={62} y={70} color={yellow} />
    </>
  );
}

export function NoVisitsScene({ accent }: SceneProps) {
  return (
    <>
      <SittingPet
        character={MASCOT_DOG}
        x={160}
        y={221}
        scale={1.14}
        headRotation={10}
        accessoryColor={accent}
      />
      <Bowl x={58} y={223} color={blue} />
      <Ball x={262} y={207} scale={0.9} rotation={30} color={yellow} />
      <Stroke d="M254 150Q259 160 257 171M264 147Q269 157 268 166" color={accent} />
      <Sparkle x={62} y={92} color={yellow} />
    </>
  );
}

export function NoResultsScene({ accent }: SceneProps) {
  return (
    <>
      <SittingPet
        character={MASCOT_CAT}
        x={196}
        y={221}
        scale={1.1}
        headRotation={-11}
        accessoryColor={accent}
      />
      <Magnifier x={84} y={146} rotation={24} color={accent} />
      <Stroke
        d="M78 54C78 40 100 40 100 53C100 62 89 61 89 71M89 82v.1"
        color={accent}
        width={5.5}
      />
      <Sparkle x={280} y={80} scale={0.8} color={yellow} />
    </>
  );
}

export function ErrorScene({ accent }: SceneProps) {
  return (
    <>
      <SittingPet
        character={MASCOT_CAT}
        expression="worried"
        x={176}
        y={221}
        scale={1.1}
        headRotation={6}
        accessoryColor={accent}
      />
      <Stroke
        d="M70 219C96 230 118 206 104 196C90 188 86 216 112 214C140 212 190 204 213 178M139 176C160 198 204 206 228 204C252 204 244 230 282 222"
        color={accent}
        width={3.4}
      />
      <Yarn x={58} y={201} scale={1.2} color={accent} />
      <Shape d="M106 70C100 80 97 84 97 88A9 9 0 0 0 115 88C115 84 112 80 106 70Z" fill={blue} />
    </>
  );
}

export function SuccessScene({ accent }: SceneProps) {
  return (
    <>
      <SittingPet
        character={MASCOT_DOG}
        expression="joyful"
        x={152}
        y={221}
        scale={1.14}
        headRotation={-8}
        accessoryColor={accent}
      />
      <Circle cx={252} cy={62} r={24} fill={green} {...OUTLINE} />
      <Stroke d="M241 63L249 71L263 54" width={4.5} />
      <Stroke d="M52 62L59 70M276 128L285 124M176 24L180 16" color={accent} width={5} />
      <Stroke d="M40 144L50 142M108 26L111 35" color={blue} width={5} />
      <Stroke d="M268 184L275 191M62 192L69 186" color={purple} width={5} />
      <Sparkle x={36} y={102} color={yellow} />
      <Sparkle x={212} y={30} scale={0.8} color={yellow} />
    </>
  );
}

export function DocumentScene({ accent }: SceneProps) {
  return (
    <>
      <Plant x={262} y={222} scale={0.9} color={accent} />
      <Group x={142} y={104} rotation={-8}>
        <Rect
          transform="translate(-70 0)"
          width={124}
          height={116}
          rx={10}
          fill={accent}
          {...OUTLINE}
        />
      </Group>
      <PetHead character={MASCOT_CAT} x={156} y={68} scale={0.9} rotation={5} />
      <Rect
        transform="translate(92 98)"
        width={128}
        height={126}
        rx={10}
        fill={white}
        {...OUTLINE}
      />
      <Rect transform="translate(106 120)" width={47} height={44} rx={7} fill={accent} />
      <Rect transform="translate(159 120)" width={47} height={44} rx={7} fill={yellow} />
      <PawPrint x={129.5} y={142} color={white} />
      <Sparkle x={182.5} y={142} scale={1.25} color={white} />
      <Stroke d="M109 180H203M109 193H186M109 206H156" color={MASCOT_CAT.coat.base} width={5.5} />
      <PeekingPaws character={MASCOT_CAT} x={156} y={98} scale={0.9} />
      <Sparkle x={54} y={84} color={yellow} />
      <Sparkle x={256} y={84} scale={0.8} color={accent} />
    </>
  );
}
