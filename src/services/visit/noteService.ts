import {
  deleteNoteDraft,
  findNoteDraft,
  upsertNoteDraft,
} from '@/database/queries/noteDraftQueries';
import { findVisit, updateVisit } from '@/database/queries/visitQueries';
import { countExcessCharacters } from '@/domain/visitNote';
import type { AccountScope } from '@/services/accountScope';

/** Returns the text as it was last typed, even when it exceeds the limit. */
export function readNote({ database }: AccountScope, visitId: string): string {
  return findNoteDraft(database, visitId) ?? findVisit(database, visitId)?.note ?? '';
}

/** A note over the limit is stored as a draft, which no report shows. */
export function saveNote(
  { database }: AccountScope,
  { visitId, note }: { visitId: string; note: string }
): void {
  if (countExcessCharacters(note) > 0) {
    upsertNoteDraft(database, visitId, note);
    return;
  }
  database.transaction((transaction) => {
    updateVisit(transaction, visitId, { note });
    deleteNoteDraft(transaction, visitId);
  });
}
