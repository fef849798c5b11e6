import { PDFParse } from 'pdf-parse';

import type { Phone } from './Phone';

/** Prints the HTML that the app handed to its printer. */
export async function printExportedHtml(phone: Phone, printBackground = true): Promise<Buffer> {
  const { html } = await phone.waitForEvent('pdf_printed');
  const printPage = await phone.page.context().newPage();
  await printPage.setContent(html);
  if (!printBackground) {
    await printPage.addStyleTag({ content: 'html { print-color-adjust: economy }' });
  }
  const pdf = await printPage.pdf({ preferCSSPageSize: true, printBackground });
  await printPage.close();
  return pdf;
}

async function parsePdf<Result>(
  pdf: Buffer,
  readResult: (parser: PDFParse) => Promise<Result>
): Promise<Result> {
  const parser = new PDFParse({ data: new Uint8Array(pdf) });
  try {
    return await readResult(parser);
  } finally {
    await parser.destroy();
  }
}

/** Returns the text of each page, with runs of whitespace as one space. */
export async function readPageTexts(pdf: Buffer): Promise<string[]> {
  const { pages } = await parsePdf(pdf, (parser) => parser.getText());
  return pages.map(({ text }) => text.replace(/\s+/g, ' '));
}

/** Returns a PNG of each page. */
export async function renderPages(pdf: Buffer): Promise<Buffer[]> {
  const { pages } = await parsePdf(pdf, (parser) => parser.getScreenshot({ scale: 1.5 }));
  return pages.map(({ data }) => Buffer.from(data));
}
