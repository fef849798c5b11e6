import type { LocalDate } from './types';

/** Keeps the whole name under the 255-byte limit of the file systems, in any script. */
const MAX_NAMES_LENGTH = 50;
const WORDS = /[\p{L}\p{N}][\p{L}\p{N}\p{M}]*/gu;

/** Returns "Miso-Pixel_2027-01-10_2027-01-17.pdf". Only the names' letters and digits are kept. */
export function buildExportFileName(
  petNames: string[],
  dates: LocalDate[],
  extension: 'jpg' | 'pdf'
): string {
  const words = petNames.join(' ').match(WORDS) ?? [];
  const names = Array.from(words.join('-')).slice(0, MAX_NAMES_LENGTH).join('').replace(/-$/, '');
  return `${[names, ...new Set(dates)].filter(Boolean).join('_')}.${extension}`;
}
