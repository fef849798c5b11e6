import { printToFileAsync, type FilePrintOptions } from 'expo-print';
import { Platform } from 'react-native';

import type { PageLayout, PdfPrinter } from '@/platform/pdfPrinter';

function insertStyle(html: string, css: string): string {
  if (!html.includes('</head>')) throw new Error('html must contain a </head> tag');
  return html.replace('</head>', `<style>${css}</style></head>`);
}

function buildIosOptions(html: string, { widthPt, marginPt }: PageLayout): FilePrintOptions {
  // WebKit prints a CSS pixel as 0.8 pt instead of 0.75 pt, but shrinks a wider document to fit.
  // Setting the printable width as the document's width restores the standard scale.
  return {
    html: insertStyle(html, `html { width: ${widthPt - 2 * marginPt}pt; }`),
    margins: { top: marginPt, right: marginPt, bottom: marginPt, left: marginPt },
  };
}

function buildAndroidOptions(html: string, { marginPt }: PageLayout): FilePrintOptions {
  // Android ignores `margins`, and applies the system font scale unless `textZoom` is set.
  return { html: insertStyle(html, `@page { margin: ${marginPt}pt; }`), textZoom: 100 };
}

export const expoPdfPrinter: PdfPrinter = {
  async printToFile(html, layout) {
    const buildOptions = Platform.OS === 'ios' ? buildIosOptions : buildAndroidOptions;
    const { uri } = await printToFileAsync({
      ...buildOptions(html, layout),
      width: Math.round(layout.widthPt),
      height: Math.round(layout.heightPt),
    });
    return uri;
  },
};
