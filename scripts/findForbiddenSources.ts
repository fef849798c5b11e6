import { basename } from 'node:path';

/** Importing the root of @expo/vector-icons would add the font of every icon set. */
const USED_FONT_NAMES = [
  'Ionicons.ttf',
  'MaterialCommunityIcons.ttf',
  'Nunito-Bold.ttf',
  'Nunito-ExtraBold.ttf',
  'Nunito-Regular.ttf',
  'Nunito-SemiBold.ttf',
];

const ENTRY_SOURCE = '/index.tsx';

function isUnusedFont(source: string): boolean {
  return /\.(otf|ttf|woff2?)$/.test(source) && !USED_FONT_NAMES.includes(basename(source));
}

/** Returns the development modules and unused fonts among a source map's `sources`. */
export function findForbiddenSources(sources: string[]): string[] {
  // With another path format, the `/dev/` prefix would match nothing and the check would pass.
  if (!sources.includes(ENTRY_SOURCE)) throw new Error(`sources must include ${ENTRY_SOURCE}`);
  return sources.filter((source) => source.startsWith('/dev/') || isUnusedFont(source));
}
