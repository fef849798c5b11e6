import { index, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { medications } from './clients';
import { visits } from './visits';

// These tables hold the state of the Visit Log that no card, journal or PDF shows.

function createVisitIdColumn() {
  return text('visit_id')
    .notNull()
    .references(() => visits.id, { onDelete: 'cascade' });
}

export const notDueMedications = sqliteTable(
  'not_due_medications',
  {
    visitId: createVisitIdColumn(),
    medicationId: text('medication_id')
      .notNull()
      .references(() => medications.id, { onDelete: 'cascade' }),
  },
  (table) => [
    primaryKey({ columns: [table.visitId, table.medicationId] }),
    index('not_due_medications_medication_id').on(table.medicationId),
  ]
);

/** A note that exceeds the length limit. `visits.note` keeps the last valid text meanwhile. */
export const noteDrafts = sqliteTable('note_drafts', {
  visitId: createVisitIdColumn().primaryKey(),
  text: text('text').notNull(),
});

/** At most one row: the visit for which the camera or the library was last opened. */
export const photoPickerTargets = sqliteTable('photo_picker_targets', {
  visitId: createVisitIdColumn().primaryKey(),
});
