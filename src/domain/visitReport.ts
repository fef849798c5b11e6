import type { TaskKind } from './tasks';
import { joinLabels } from './text';
import type { LocalDate, MedicationOutcome } from './types';

export interface ReportTask {
  code: TaskKind;
  label: string;
}

export interface ReportMedication {
  outcome: MedicationOutcome;
  /** "Miso · Insulin, 2 units · 7:10 AM", made of the three fields below. */
  label: string;
  petName: string;
  doseLabel: string;
  /** "Not given", the time of the dose, or "Given" when it was recorded after the visit. */
  statusLabel: string;
}

/** A visit as text in the client's language. */
export interface VisitReport {
  date: LocalDate;
  /** "Tuesday, January 12". */
  dayLabel: string;
  /** "Tue, Jan 12". */
  shortDayLabel: string;
  startTimeLabel: string;
  timeRangeLabel: string;
  /** Null while the visit is in progress. */
  durationLabel: string | null;
  manualTimeLabel: string | null;
  /** The geocoded street and town. It is the only location text that may be uploaded. */
  placeLabel: string | null;
  /** `placeLabel`, else the coordinates, else "Location unavailable". Never uploaded. */
  locationLabel: string;
  attentionLabel: string | null;
  tasks: ReportTask[];
  medications: ReportMedication[];
  note: string;
}

export function joinNoteLines(note: string): string {
  return joinLabels(note.split('\n').map((line) => line.trim()));
}
