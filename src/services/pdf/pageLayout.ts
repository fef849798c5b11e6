import type { Size } from '@/domain/geometry';
import type { PageLayout } from '@/platform/pdfPrinter';

const MARGIN_PT = 40;
const LETTER: PageLayout = { widthPt: 612, heightPt: 792, marginPt: MARGIN_PT };
const A4: PageLayout = { widthPt: 595, heightPt: 842, marginPt: MARGIN_PT };
const LETTER_REGION_CODES = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

export function selectPageLayout(regionCode: string | null): PageLayout {
  return regionCode !== null && LETTER_REGION_CODES.includes(regionCode) ? LETTER : A4;
}

export function getPrintableSize({ widthPt, heightPt, marginPt }: PageLayout): Size {
  return { width: widthPt - 2 * marginPt, height: heightPt - 2 * marginPt };
}
