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

const ACCENTS_AND_APOSTROPHES = /[\p{M}'’]/gu;
/** Letters that Unicode normalization does not decompose. */
const LETTER_REPLACEMENTS: Record<string, string> = {
  œ: 'oe',
  æ: 'ae',
  ß: 'ss',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
};

/** Folds case, accents, apostrophes and hyphens: "O’Néill-Roy" becomes "oneill roy". */
export function toSearchKey(text: string): string {
  const foldedText = normalizeLine(text)
    .toLowerCase()
    .normalize('NFD')
    .replace(ACCENTS_AND_APOSTROPHES, '')
    .replaceAll('-', ' ');
  return Array.from(foldedText, (letter) => LETTER_REPLACEMENTS[letter] ?? letter).join('');
}

/** Keeps the items whose `searchKey` contains every word of `searchText`, in any order. */
export function filterBySearch<Item extends { searchKey: string }>(
  items: Item[],
  searchText: string
): Item[] {
  const words = toSearchKey(searchText).split(' ');
  return items.filter(({ searchKey }) => words.every((word) => searchKey.includes(word)));
}

/** Keeps a short phrase, such as "day 3 of 8", on one line. */
export function preventLineBreaks(text: string): string {
  // A line can always break after a dash, where a no-break space would indent the next line.
  return text.replace(/(?<!–) /g, '\u00A0');
}

/** Joins the labels that are neither null nor empty with a middle dot. */
export function joinLabels(labels: (string | null)[]): string {
  return labels.filter(Boolean).join(' · ');
}
