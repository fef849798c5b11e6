const MIN_SHORT_NAME_LENGTH = 11;

/** Returns at most `maxLength` characters, with an ellipsis before the last `suffixLength`. */
export function truncateName(name: string, maxLength: number, suffixLength = 0): string {
  const characters = Array.from(name);
  if (characters.length <= maxLength) return name;
  const prefix = characters.slice(0, maxLength - 1 - suffixLength).join('');
  const suffix = characters.slice(characters.length - suffixLength).join('');
  return `${prefix.trimEnd()}…${suffix.trimStart()}`;
}

/** Maps each name to a short form. Different names get different short forms. */
export function shortenNames(names: string[]): Map<string, string> {
  // The loop ends at the latest when `maxLength` truncates no name.
  for (let maxLength = MIN_SHORT_NAME_LENGTH; ; maxLength += 1) {
    for (const suffixLength of [0, Math.floor(maxLength / 2)]) {
      const shortNames = new Map(
        names.map((name) => [name, truncateName(name, maxLength, suffixLength)])
      );
      if (new Set(shortNames.values()).size === shortNames.size) return shortNames;
    }
  }
}
