import type { CardContent } from './cardContent';
import { joinNoteLines } from './visitReport';

/** The card is designed in units of 3 exported pixels. Every size in this file is in that unit. */
export const CARD_WIDTH = 360;
export const CARD_HEIGHT = 450;
export const CARD_WIDTH_PX = 1080;
export const CARD_HEIGHT_PX = 1350;

export const MIN_PHOTO_HEIGHT = 70;
export const MAX_PHOTO_GAP = 4;
const TWO_PHOTO_ROWS_HEIGHT = 2 * MIN_PHOTO_HEIGHT + MAX_PHOTO_GAP;
const MAX_PREFERRED_ROW_PHOTO_COUNT = 4;

interface CardDensity {
  margin: number;
  gap: number;
  logoHeight: number;
  brandSize: number;
  maxTitleSize: number;
  detailSize: number;
  chipSize: number;
  chipPadding: number;
  noteSize: number;
  notePadding: number;
  medicationStyle: 'chips' | 'rows';
  /** The density fits when its text leaves at least this height to the card's flexible area. */
  minFreeHeight: number;
  /** Multiplies every size above except `minFreeHeight`. */
  zoom: number;
}

export interface CardLayout extends CardDensity {
  note: string;
}

export interface TitleLayout {
  text: string;
  fontSize: number;
}

const SPACIOUS: CardDensity = {
  margin: 16,
  gap: 8,
  logoHeight: 28,
  brandSize: 12.5,
  maxTitleSize: 26,
  detailSize: 10.5,
  chipSize: 10.5,
  chipPadding: 3,
  noteSize: 12.5,
  notePadding: 8,
  medicationStyle: 'chips',
  minFreeHeight: 200,
  zoom: 1,
};
const REGULAR: CardDensity = {
  ...SPACIOUS,
  margin: 14,
  gap: 6,
  logoHeight: 25,
  brandSize: 11.5,
  maxTitleSize: 22,
  detailSize: 10,
  chipSize: 9.5,
  chipPadding: 2.25,
  noteSize: 11,
  notePadding: 7,
  minFreeHeight: 180,
};
const COMPACT: CardDensity = {
  ...REGULAR,
  margin: 12,
  gap: 5,
  logoHeight: 22,
  brandSize: 10,
  maxTitleSize: 18,
  detailSize: 9,
  chipSize: 9,
  chipPadding: 1.5,
  noteSize: 9.5,
  notePadding: 5.5,
  minFreeHeight: 130,
};
const DENSE: CardDensity = {
  ...COMPACT,
  gap: 4,
  maxTitleSize: 16,
  chipSize: 8.5,
  chipPadding: 1,
  noteSize: 9,
  notePadding: 5,
  medicationStyle: 'rows',
  minFreeHeight: 90,
};
const DENSEST: CardDensity = {
  ...DENSE,
  margin: 9,
  gap: 3,
  logoHeight: 18,
  brandSize: 8.5,
  maxTitleSize: 14,
  detailSize: 8,
  chipSize: 8,
  chipPadding: 0.5,
  noteSize: 8,
  notePadding: 3.5,
  minFreeHeight: MIN_PHOTO_HEIGHT,
};
const DENSITIES = [SPACIOUS, REGULAR, COMPACT, DENSE, DENSEST];

/** For glyphs far wider than ordinary text, such as 500 emoji. Smaller text beats clipped text. */
const ZOOMED_DENSITIES = [0.92, 0.84, 0.76, 0.68, 0.6, 0.5].map((zoom) => ({ ...DENSEST, zoom }));

/** Without photos the note is centered, and the flexible area is the space above it. */
const NOTE_ONLY_DENSITIES: CardDensity[] = [
  { ...SPACIOUS, noteSize: 23, minFreeHeight: 70 },
  { ...SPACIOUS, noteSize: 19, minFreeHeight: 56 },
  { ...SPACIOUS, noteSize: 16, minFreeHeight: 40 },
  { ...SPACIOUS, noteSize: 14, minFreeHeight: 30 },
  ...DENSITIES.map((density) => ({ ...density, minFreeHeight: 2 })),
];

/** Without a note either, the tasks are centered below a heading of `noteSize`. */
const TASKS_ONLY: CardDensity = {
  ...SPACIOUS,
  noteSize: 23,
  chipSize: 14,
  chipPadding: 5,
  minFreeHeight: 80,
};

function listDensities(note: string, photoCount: number): CardDensity[] {
  if (photoCount === 0) return note ? NOTE_ONLY_DENSITIES : [TASKS_ONLY, ...NOTE_ONLY_DENSITIES];
  if (photoCount <= MAX_PREFERRED_ROW_PHOTO_COUNT) return DENSITIES;
  // Only the densest layout puts more photos than that in one row.
  return DENSITIES.map((density) =>
    density === DENSEST
      ? density
      : { ...density, minFreeHeight: Math.max(density.minFreeHeight, TWO_PHOTO_ROWS_HEIGHT) }
  );
}

/** Returns the layouts to measure, in order of preference. The card takes the first that fits. */
export function listCardLayouts(note: string, photoCount: number): CardLayout[] {
  const densities = listDensities(note, photoCount);
  const joinedNote = joinNoteLines(note);
  const joinedLayouts = [...densities, ...ZOOMED_DENSITIES].map((density) => ({
    ...density,
    note: joinedNote,
  }));
  if (joinedNote === note) return joinedLayouts;

  const multilineLayouts = densities
    .filter((density) => density.noteSize >= COMPACT.noteSize)
    .map((density) => ({ ...density, note }));
  return [...multilineLayouts, ...joinedLayouts];
}

/** Returns the titles to measure, in order of preference. The first that takes one line is used. */
export function listTitleLayouts({
  title,
  shortTitle,
}: Pick<CardContent, 'title' | 'shortTitle'>): TitleLayout[] {
  return [
    ...[26, 21, 17, 14].map((fontSize) => ({ text: title, fontSize })),
    ...[21, 14, 11.5, 10].map((fontSize) => ({ text: shortTitle, fontSize })),
  ];
}
