import { eq } from 'drizzle-orm';

import { noteDrafts } from '@/database/schema/visitLog';
import type { Database } from '@/platform/databaseDriver';

export function findNoteDraft(database: Database, visitId: string): string | null {
  const draft = database.select().from(noteDrafts).where(eq(noteDrafts.visitId, visitId)).get();
  return draft?.text ?? null;
}

export function upsertNoteDraft(database: Database, visitId: string, text: string): void {
  database
    .insert(noteDrafts)
    .values({ visitId, text })
    .onConflictDoUpdate({ target: noteDrafts.visitId, set: { text } })
    .run();
}

export function deleteNoteDraft(database: Database, visitId: string): void {
  database.delete(noteDrafts).where(eq(noteDrafts.visitId, visitId)).run();
}
