import { markup, type Markup } from './markup';
import { getPrintableSize } from './pageLayout';
import { renderIconLabel } from './pdfIcons';
import { renderBrand } from './renderBrand';
import type { DocumentVisit, EmbeddedImage, StayDocument } from './stayDocument';

import { layoutPhotoRows, type PhotoRow } from '@/domain/pdfPhotoRows';
import { joinLabels } from '@/domain/text';
import { joinNoteLines, type ReportMedication, type ReportTask } from '@/domain/visitReport';
import { getTranslator } from '@/i18n/i18n';

/** It only selects the number of photo rows; the style sheet fits them to the actual text. */
const TYPICAL_TEXT_HEIGHT_PT = 260;
const MAX_NOTE_LINE_COUNT = 8;
/** Above this many characters, smaller type leaves more of the page to the photos. */
const MAX_REGULAR_TEXT_LENGTH = 560;

function renderPhotoRow({ photos, height }: PhotoRow<EmbeddedImage>): Markup {
  const images = photos.map((photo) => markup`<img alt="" src="${photo.dataUri}">`);
  return markup`<div class="photos" style="height:${Math.floor(height)}pt"><div>${images}</div></div>`;
}

function renderTask({ code, label }: ReportTask): Markup | null {
  return renderIconLabel(code, label, `chip ${code}`);
}

function renderMedication({ outcome, label }: ReportMedication): Markup | null {
  const kind = outcome === 'given' ? 'medication_given' : 'not_given';
  return renderIconLabel(kind, label, `chip medication ${kind}`);
}

function renderChipGroup(heading: string, chips: (Markup | null)[]): Markup | null {
  if (chips.length === 0) return null;
  return markup`<h3 class="overline">${heading}</h3><div class="chips">${chips}</div>`;
}

function renderNote(heading: string, note: string): Markup | null {
  if (note === '') return null;
  const text = note.split('\n').length > MAX_NOTE_LINE_COUNT ? joinNoteLines(note) : note;
  return markup`<h3 class="overline">${heading}</h3><p class="note">${text}</p>`;
}

export function renderVisitPage(
  stayDocument: StayDocument,
  { number, report, photos }: DocumentVisit
): Markup {
  const t = getTranslator(stayDocument.language);
  const { width, height } = getPrintableSize(stayDocument.pageLayout);
  const photoRows = layoutPhotoRows(photos, { width, height: height - TYPICAL_TEXT_HEIGHT_PT });
  const labels = [...report.tasks, ...report.medications].map(({ label }) => label);
  const isDense = joinLabels([...labels, report.note]).length > MAX_REGULAR_TEXT_LENGTH;

  return markup`<section class="visit"><div class="page ${isDense && 'dense'}">
    <header>
      ${renderBrand(stayDocument)}
      <b>${t('pdf.document.visitNumber', { number, total: stayDocument.stayVisitCount })}</b>
    </header>
    <h2 class="day">${report.dayLabel}</h2>
    <div class="facts">
      ${renderIconLabel('clock', joinLabels([report.timeRangeLabel, report.durationLabel]), 'fact')}
      ${renderIconLabel('manual', report.manualTimeLabel, 'fact')}
      ${renderIconLabel('location', report.locationLabel, 'fact')}
    </div>
    ${renderIconLabel('attention', report.attentionLabel, 'chip attention')}
    ${photoRows.map(renderPhotoRow)}
    ${renderChipGroup(t('pdf.document.tasks'), report.tasks.map(renderTask))}
    ${renderChipGroup(t('pdf.document.medication'), report.medications.map(renderMedication))}
    ${renderNote(t('pdf.document.note'), report.note)}
  </div></section>`;
}
