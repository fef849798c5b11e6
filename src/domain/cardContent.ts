import type { AccentColor, Language } from './types';
import type { VisitReport } from './visitReport';

export interface CardImage {
  uri: string;
  width: number;
  height: number;
}

/** Everything that a report card shows. */
export interface CardContent {
  language: Language;
  businessName: string;
  /** Absolute. */
  logoUri: string | null;
  accentColor: AccentColor;
  petNames: string[];
  /** "Miso, Pixel & Nougat". */
  title: string;
  /** "Miso and 2 others". */
  shortTitle: string;
  report: VisitReport;
  photos: CardImage[];
}

/** Contents with equal signatures produce the same image. */
export function getContentSignature(content: CardContent): string {
  return JSON.stringify(content);
}
