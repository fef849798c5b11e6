/** Direction marks and zero-width spaces, which arrive with text pasted from other apps. */
const INVISIBLE_CHARACTERS = /[\u200B\u200E\u200F\u202A-\u202E\u2060\u2066-\u2069\uFEFF]/g;
const WHITESPACE_AND_CONTROL_RUNS = /[\s\p{Cc}]+/gu;

/** Normalizes a one-line input such as a name: composed accents, single spaces, trimmed. */
export function normalizeLine(text: string): string {
  return text
    .normalize('NFC')
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(WHITESPACE_AND_CONTROL_RUNS, ' ')
    .trim();
}

/** Counts code points, as the server does, instead of UTF-16 units. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}
