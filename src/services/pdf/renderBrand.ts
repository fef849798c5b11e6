import { markup, type Markup } from './markup';
import { renderIcon } from './pdfIcons';
import type { EmbeddedImage, StayDocument } from './stayDocument';

import { scaleToFit } from '@/domain/geometry';
import { getMonogram } from '@/domain/monogram';

/** In em, so that the logo follows the size of the business name beside it. */
const LOGO_BOUNDS = { width: 7.5, height: 2.5 };

/** Holds the logo's data once, for the headers of all pages. */
export function renderLogoSymbol({ dataUri, width, height }: EmbeddedImage): Markup {
  return markup`<symbol id="logo" viewBox="0 0 ${width} ${height}">
    <image href="${dataUri}" width="${width}" height="${height}"/>
  </symbol>`;
}

function renderLogo({ logo, businessName }: StayDocument): Markup {
  if (!logo) {
    return markup`<span class="monogram">${getMonogram(businessName) || renderIcon('paw')}</span>`;
  }
  const { width, height } = scaleToFit(logo, LOGO_BOUNDS);
  const style = `width:${width.toFixed(2)}em;height:${height.toFixed(2)}em`;
  return markup`<svg class="logo" style="${style}"><use href="#logo"/></svg>`;
}

export function renderBrand(stayDocument: StayDocument): Markup {
  return markup`<div class="brand">
    ${renderLogo(stayDocument)}<b>${stayDocument.businessName}</b>
  </div>`;
}
