import { markup } from './markup';
import { renderIconSymbols } from './pdfIcons';
import { renderLogoSymbol } from './renderBrand';
import { renderCover } from './renderCover';
import { renderStyles } from './renderStyles';
import { renderVisitPage } from './renderVisitPage';
import type { StayDocument } from './stayDocument';

import { joinLabels } from '@/domain/text';
import { getTranslator } from '@/i18n/i18n';

/** Returns a self-contained document: the print view loads neither files nor network resources. */
export function renderStayHtml(stayDocument: StayDocument): string {
  const { language, title, logo, visits } = stayDocument;
  return markup`<!DOCTYPE html>
<html lang="${language}">
<head>
  <meta charset="utf-8">
  <meta name="format-detection" content="telephone=no, date=no, address=no">
  <title>${joinLabels([getTranslator(language)('pdf.document.title'), title])}</title>
  ${renderStyles(stayDocument)}
</head>
<body>
  <svg class="symbols">${renderIconSymbols()}${logo && renderLogoSymbol(logo)}</svg>
  ${renderCover(stayDocument)}
  ${visits.map((visit) => renderVisitPage(stayDocument, visit))}
</body>
</html>`.html;
}
