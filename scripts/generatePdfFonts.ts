// Writes the Latin subsets of Nunito that the stay PDF embeds: the print view loads no font file.
import { readFile, writeFile } from 'node:fs/promises';
import subsetFont from 'subset-font';

const OUTPUT_PATH = 'assets/fonts/pdfFonts.json';
const CODE_POINT_RANGES = [
  [0x20, 0x17f],
  [0x2010, 0x203a],
  [0x20ac, 0x20ac],
] as const;

const CHARACTERS = CODE_POINT_RANGES.flatMap(([first, last]) =>
  Array.from({ length: last - first + 1 }, (_, offset) => String.fromCodePoint(first + offset))
).join('');

async function encodeSubset(fontName: string): Promise<string> {
  const font = await readFile(`assets/fonts/${fontName}.ttf`);
  const subset = await subsetFont(font, CHARACTERS, { targetFormat: 'woff2' });
  return subset.toString('base64');
}

async function generatePdfFonts(): Promise<void> {
  const fontsByWeight = {
    600: await encodeSubset('Nunito-SemiBold'),
    800: await encodeSubset('Nunito-ExtraBold'),
  };
  await writeFile(OUTPUT_PATH, `${JSON.stringify(fontsByWeight, null, 2)}\n`);
}

void generatePdfFonts();
