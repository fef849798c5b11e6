import type { Size } from '@/domain/geometry';
import type { AccentColor, Language } from '@/domain/types';
import type { VisitReport } from '@/domain/visitReport';
import type { PageLayout } from '@/platform/pdfPrinter';

export interface EmbeddedImage extends Size {
  dataUri: string;
}

export interface DocumentVisit {
  /** Counts from 1 across the whole stay, also in a later part. */
  number: number;
  report: VisitReport;
  photos: EmbeddedImage[];
}

/** Everything that one PDF shows. */
export interface StayDocument {
  language: Language;
  pageLayout: PageLayout;
  accentColor: AccentColor;
  businessName: string;
  logo: EmbeddedImage | null;
  ownerName: string;
  title: string;
  dateRangeLabel: string;
  /** "Part 1 of 2", with the totals of the whole stay. Null when one PDF holds the stay. */
  partLabel: string | null;
  stayVisitCount: number;
  totalDurationLabel: string;
  visits: DocumentVisit[];
}
