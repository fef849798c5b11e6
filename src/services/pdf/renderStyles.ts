import type { Markup } from './markup';
import { getPrintableSize } from './pageLayout';
import type { StayDocument } from './stayDocument';
import FONTS_BY_WEIGHT from '../../../assets/fonts/pdfFonts.json';

import { getTheme, type Theme } from '@/config/theme';
import { PHOTO_GAP_PT } from '@/domain/pdfPhotoRows';

/** iOS appends a blank page to content that reaches the bottom margin. */
const BOTTOM_CLEARANCE_PT = 16;

function buildFontRules(): string[] {
  // Printing does not wait for fonts; `swap` prints the fallback instead of invisible text.
  return Object.entries(FONTS_BY_WEIGHT).map(
    ([weight, base64]) => `@font-face {
      font-family: Nunito; font-weight: ${weight}; font-display: swap;
      src: url(data:font/woff2;base64,${base64});
    }`
  );
}

function buildSharedRules({ colors }: Theme): string {
  return `
    * { box-sizing: border-box; margin: 0; min-width: 0; }
    html { -webkit-print-color-adjust: exact; print-color-adjust: exact; }
    body {
      font: 600 11pt/1.35 Nunito, ui-rounded, system-ui, sans-serif; font-variant-ligatures: none;
      color: ${colors.text}; overflow-wrap: break-word; -webkit-text-size-adjust: none;
      padding: 0 1pt;
    }
    h1, h2, b, dd, th, .overline { font-weight: 800; }
    .overline {
      font-size: 8.5pt; letter-spacing: 0.04em; text-transform: uppercase;
      color: ${colors.accentText};
    }
    .day::first-letter { text-transform: uppercase; }
    .symbols { position: absolute; width: 0; height: 0; }
    .icon { flex: none; width: 1.15em; height: 1.15em; fill: currentColor; }
    .label { display: flex; align-items: center; gap: 0.35em; }
    .brand { display: flex; align-items: center; gap: 0.7em; line-height: 1.2; }
    .logo { flex: none; }
    .monogram {
      flex: none; display: flex; align-items: center; justify-content: center;
      width: 2.5em; height: 2.5em; border: 1pt solid ${colors.accentFill}; border-radius: 50%;
      background: ${colors.accentFill}; font-weight: 800; white-space: nowrap;
    }`;
}

function buildCoverRules({ colors }: Theme): string {
  return `
    .hero {
      position: relative; overflow: hidden; padding: 28pt; border-radius: 22pt;
      border: 1pt solid ${colors.tintedBorder}; background: ${colors.tintedSurface};
    }
    .hero::before {
      content: ''; position: absolute; top: -130pt; right: -80pt; width: 320pt; height: 320pt;
      border-radius: 50%; background: ${colors.accentSoftFill};
    }
    .hero > * { position: relative; }
    .hero .brand { font-size: 17pt; }
    .document-type { margin-top: 40pt; font-size: 11pt; }
    h1 { font-size: 38pt; line-height: 1.15; }
    h1.long { margin-top: 4pt; font-size: 16pt; line-height: 1.3; }
    .fields { display: flex; flex-wrap: wrap; gap: 10pt 36pt; margin-top: 16pt; font-size: 13pt; }
    .totals { display: flex; gap: 10pt; margin-top: 26pt; font-size: 22pt; }
    .totals div {
      flex: 1 1 auto; padding: 12pt 16pt 9pt; border-radius: 14pt;
      border: 1pt solid ${colors.tintedBorder}; background: ${colors.surface};
    }
    .part { margin-top: 14pt; font-size: 9.5pt; }
    .cover h2 { margin: 24pt 10pt 6pt; font-size: 15pt; break-after: avoid; }
    table { width: 100%; border-collapse: collapse; font-size: 10.5pt; }
    tr { break-inside: avoid; page-break-inside: avoid; }
    th, td { padding: 6pt 10pt; text-align: left; vertical-align: baseline; }
    th { border-bottom: 1.5pt solid ${colors.accentFill}; }
    td { border-bottom: 0.75pt solid ${colors.controlBorder}; }
    td:first-child { width: 40pt; color: ${colors.secondaryText}; }
    tr > :last-child { text-align: right; white-space: nowrap; }
    small { display: block; font-size: 8.5pt; color: ${colors.secondaryText}; }
    .total { break-before: avoid; }
    tr.total td {
      border-top: 1.5pt solid ${colors.accentFill}; border-bottom: 0;
      width: auto; font-weight: 800; color: inherit;
    }`;
}

/** The photo rows are the only items of `.page` that shrink, so any visit fits `maxHeightPt`. */
function buildVisitRules({ colors }: Theme, maxHeightPt: number): string {
  return `
    .visit { break-before: page; page-break-before: always; }
    .page { display: flex; flex-direction: column; max-height: ${maxHeightPt}pt; }
    .page > * { flex: none; }
    .page.dense { font-size: 9pt; }
    header {
      display: flex; align-items: center; justify-content: space-between; gap: 16pt;
      padding-bottom: 8pt; border-bottom: 1.5pt solid ${colors.accentFill}; font-size: 11pt;
    }
    header > b { flex: none; color: ${colors.accentText}; }
    .page h2 { margin-top: 0.55em; font-size: 2.1em; line-height: 1.25; }
    .facts { display: flex; flex-wrap: wrap; gap: 1pt 14pt; margin: 2pt 0 1em; }
    .fact { color: ${colors.secondaryText}; }
    .fact .icon { color: ${colors.accentText}; }
    .page > .photos { position: relative; flex-shrink: 1; margin-bottom: ${PHOTO_GAP_PT}pt; }
    .photos div {
      position: absolute; width: 100%; height: 100%;
      display: flex; justify-content: center; gap: ${PHOTO_GAP_PT}pt;
    }
    .photos img { flex: none; height: 100%; border-radius: 10pt; }
    h3 { margin: 13pt 0 4pt; }
    .dense h3 { margin-top: 8pt; }
    .chips { display: flex; flex-wrap: wrap; gap: 0.35em; }
    .chip {
      padding: 0.22em 0.8em 0.22em 0.6em; border: 1pt solid; border-radius: 1.1em;
      font-size: 0.94em; font-weight: 800;
    }
    .dense .medication { width: 100%; padding: 0; border: 0; background: none; font-size: 8pt; }
    .dense .medication, .dense .note { line-height: 1.2; }
    .dense .note { font-size: 1em; }
    .attention { margin-bottom: 0.9em; padding: 0.4em 0.8em; font-size: 1.05em; }
    .note {
      padding: 0.8em 1.1em; border: 1pt solid ${colors.tintedBorder}; border-radius: 12pt;
      background: ${colors.tintedSurface}; font-size: 1.08em; white-space: pre-line;
    }`;
}

function buildChipColorRules({ tasks, tones }: Theme): string[] {
  return Object.entries({ ...tasks, not_given: tones.danger, attention: tones.warning }).map(
    ([kind, { text, fill, border }]) =>
      `.${kind} { color: ${text}; background: ${fill}; border-color: ${border}; }`
  );
}

/** All text is dark and every tinted box has a border, so the pages read without backgrounds. */
export function renderStyles({ accentColor, pageLayout }: StayDocument): Markup {
  const theme = getTheme('light', accentColor);
  const rules = [
    ...buildFontRules(),
    buildSharedRules(theme),
    buildCoverRules(theme),
    buildVisitRules(theme, getPrintableSize(pageLayout).height - BOTTOM_CLEARANCE_PT),
    ...buildChipColorRules(theme),
  ];
  return { html: `<style>${rules.join('\n')}</style>` };
}
