const FIRST_LETTER_OR_DIGIT = /[\p{L}\p{N}]/u;

/** Returns the initials of the first two words: "HT" for "Happy Tails Pet Care". */
export function getMonogram(businessName: string): string {
  const initials = businessName
    .split(/\s+/)
    .flatMap((word) => word.match(FIRST_LETTER_OR_DIGIT) ?? []);
  return initials.slice(0, 2).join('').toUpperCase();
}
