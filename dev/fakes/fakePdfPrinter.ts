import { applyRenderingOutcome, type DeviceState } from './deviceState';

import type { PdfPrinter } from '@/platform/pdfPrinter';

/** Stands in for the PDF with its HTML, which a browser prints to the same pages. */
export function createFakePdfPrinter(
  device: DeviceState,
  writeTemporaryFile: (html: string) => string
): PdfPrinter {
  return {
    async printToFile(html, layout) {
      await applyRenderingOutcome(device, 'pdfPrinting');

      const pageRule = `@page { size: ${layout.widthPt}pt ${layout.heightPt}pt; margin: ${layout.marginPt}pt }`;
      const pagedHtml = html.replace('</head>', `<style>${pageRule}</style></head>`);
      device.recordEvent({ type: 'pdf_printed', html: pagedHtml, layout });
      return writeTemporaryFile(pagedHtml);
    },
  };
}
