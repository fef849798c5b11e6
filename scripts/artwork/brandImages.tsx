import type { RasterImage } from './rasterImage';

import { MASCOT_CAT, MASCOT_DOG } from '@/components/artwork/characters';
import { Heart, PawPrint } from '@/components/artwork/objects';
import { PeekingPaws, PetHead } from '@/components/artwork/poses';
import { Group, OUTLINE, Stroke } from '@/components/artwork/shapes';
import { getTheme } from '@/config/theme';

const { colors } = getTheme('light', 'pink');
const ICON_SIZE = { width: 256, height: 256, pixelRatio: 4 };
/** Android masks an adaptive icon down to a circle of 61% of its side. */
const ADAPTIVE_ICON_SCALE = 0.6;

/** The two mascots, holding a report card. */
function AppMark({ scale }: { scale: number }) {
  return (
    <Group x={128} y={128} scale={scale}>
      <Group x={4} y={14} rotation={-4}>
        <PetHead character={MASCOT_DOG} x={-45} y={-41} rotation={-5} />
        <PetHead character={MASCOT_CAT} x={50} y={-33} scale={0.94} rotation={10} />
        <rect x={-94} width={188} height={72} rx={18} fill={colors.surface} {...OUTLINE} />
        <Heart x={-55} y={41} scale={1.15} color={colors.accentFill} />
        <Stroke d="M-18 32H68M-18 50H36" color={colors.tintedBorder} width={8} />
        <PeekingPaws character={MASCOT_DOG} x={-43} />
        <PeekingPaws character={MASCOT_CAT} x={47} scale={0.94} />
      </Group>
    </Group>
  );
}

function IconBackground() {
  return (
    <>
      <rect width={256} height={256} fill={colors.accentFill} />
      <circle cx={214} cy={30} r={96} fill={colors.surface} opacity={0.2} />
      <circle cx={20} cy={246} r={84} fill={colors.surface} opacity={0.14} />
    </>
  );
}

/** Android tints the alpha channel, so the dark outlines become transparent gaps. */
function MonochromeMark() {
  return (
    <>
      <filter id="monochrome" colorInterpolationFilters="sRGB">
        <feColorMatrix values="0 0 0 0 0  0 0 0 0 0  0 0 0 0 0  5 0 0 0 -2" />
      </filter>
      <g filter="url(#monochrome)">
        <AppMark scale={ADAPTIVE_ICON_SCALE} />
      </g>
    </>
  );
}

export const BRAND_IMAGES: RasterImage[] = [
  {
    path: 'assets/icon.png',
    ...ICON_SIZE,
    content: (
      <>
        <IconBackground />
        <AppMark scale={0.97} />
      </>
    ),
  },
  {
    path: 'assets/adaptive-icon.png',
    ...ICON_SIZE,
    content: <AppMark scale={ADAPTIVE_ICON_SCALE} />,
  },
  { path: 'assets/adaptive-icon-monochrome.png', ...ICON_SIZE, content: <MonochromeMark /> },
  {
    path: 'assets/splash-icon.png',
    ...ICON_SIZE,
    content: (
      <>
        <circle cx={128} cy={128} r={128} fill={colors.accentFill} />
        <AppMark scale={0.86} />
      </>
    ),
  },
  {
    path: 'dev/demo/photos/logo.png',
    ...ICON_SIZE,
    pixelRatio: 2,
    content: (
      <>
        <circle cx={128} cy={128} r={128} fill={colors.text} />
        <PawPrint x={128} y={110} scale={4.8} color={colors.tintedBorder} />
        <Stroke d="M70 184Q128 228 186 184" color={colors.surface} width={11} />
      </>
    ),
  },
];
