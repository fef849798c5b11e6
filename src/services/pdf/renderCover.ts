import { markup, type Markup } from './markup';
import { renderBrand } from './renderBrand';
import type { DocumentVisit, StayDocument } from './stayDocument';

import { sumValues } from '@/domain/sumValues';
import { getTranslator } from '@/i18n/i18n';

const MAX_LARGE_TITLE_LENGTH = 56;

function renderField(label: string, value: string | number): Markup {
  return markup`<div><dt class="overline">${label}</dt><dd>${value}</dd></div>`;
}

function renderVisitRow({ number, report }: DocumentVisit): Markup {
  const manualTime = report.manualTimeLabel && markup`<small>${report.manualTimeLabel}</small>`;
  return markup`<tr>
    <td>${number}</td>
    <td class="day">${report.dayLabel}</td>
    <td>${report.timeRangeLabel}${manualTime}</td>
    <td>${report.durationLabel}</td>
  </tr>`;
}

function renderVisitTable({ language, visits, totalDurationLabel }: StayDocument): Markup {
  const t = getTranslator(language);
  // The total is a body row, because a table footer would repeat on every page.
  return markup`<h2>${t('pdf.document.visitTable')}</h2>
  <table>
    <thead><tr class="overline">
      <th>${t('pdf.document.number')}</th>
      <th>${t('pdf.document.date')}</th>
      <th>${t('pdf.document.times')}</th>
      <th>${t('pdf.document.duration')}</th>
    </tr></thead>
    <tbody>
      ${visits.map(renderVisitRow)}
      <tr class="total">
        <td colspan="2">${t('pdf.document.total')}</td>
        <td>${t('stays.visitCount', { count: visits.length })}</td>
        <td>${totalDurationLabel}</td>
      </tr>
    </tbody>
  </table>`;
}

export function renderCover(stayDocument: StayDocument): Markup {
  const { language, title, visits, partLabel } = stayDocument;
  const t = getTranslator(language);
  const photoCount = sumValues(visits.map(({ photos }) => photos.length));

  return markup`<section class="cover">
    <div class="hero">
      ${renderBrand(stayDocument)}
      <p class="overline document-type">${t('pdf.document.title')}</p>
      <h1 class="${title.length > MAX_LARGE_TITLE_LENGTH && 'long'}">${title}</h1>
      <dl class="fields">
        ${renderField(t('pdf.document.client'), stayDocument.ownerName)}
        ${renderField(t('pdf.document.dates'), stayDocument.dateRangeLabel)}
      </dl>
      <dl class="totals">
        ${renderField(t('pdf.document.visits'), visits.length)}
        ${renderField(t('pdf.document.totalTime'), stayDocument.totalDurationLabel)}
        ${photoCount > 0 && renderField(t('pdf.document.photos'), photoCount)}
      </dl>
      ${partLabel && markup`<p class="part">${partLabel}</p>`}
    </div>
    ${renderVisitTable(stayDocument)}
  </section>`;
}
