import { printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';

import { expoPdfPrinter } from './expoPdfPrinter';

jest.mock('expo-print', () => ({
  printToFileAsync: jest.fn(async () => ({ uri: 'file:///cache/Print/1.pdf' })),
}));

const HTML = '<!doctype html><html><head></head><body>Visit</body></html>';
const A4_LAYOUT = { widthPt: 595, heightPt: 842, marginPt: 36 };

async function getPrintOptions(layout = A4_LAYOUT) {
  await expoPdfPrinter.printToFile(HTML, layout);
  return printToFileAsync.mock.lastCall[0];
}

it('returns the URI of the printed file', async () => {
  expect(await expoPdfPrinter.printToFile(HTML, A4_LAYOUT)).toBe('file:///cache/Print/1.pdf');
});

it('passes the page size as integers', async () => {
  const options = await getPrintOptions({ ...A4_LAYOUT, widthPt: 595.28, heightPt: 841.89 });

  expect(options).toMatchObject({ width: 595, height: 842 });
});

it('sets margins as an option on iOS and as a page rule on Android', async () => {
  const { margins, html } = await getPrintOptions();

  expect({ margins, pageRule: html.match(/@page.*?}/)?.[0] }).toEqual(
    Platform.select({
      ios: { margins: { top: 36, right: 36, bottom: 36, left: 36 } },
      android: { pageRule: '@page { margin: 36pt; }' },
    })
  );
});

it('fixes the scale by document width on iOS and by text zoom on Android', async () => {
  expect(await getPrintOptions()).toMatchObject(
    Platform.select({
      ios: { html: expect.stringContaining('html { width: 523pt; }') },
      android: { textZoom: 100 },
    })
  );
});

it('rejects a document without a head', async () => {
  await expect(expoPdfPrinter.printToFile('<p>Visit</p>', A4_LAYOUT)).rejects.toThrow('</head>');
});
