import { eq } from 'drizzle-orm';

import { visits } from '@/database/schema/visits';
import type { EpochMs } from '@/domain/types';
import type { Database } from '@/platform/databaseDriver';

export function setCardSentAt(
  database: Database,
  visitId: string,
  cardSentAt: EpochMs | null
): void {
  database.update(visits).set({ cardSentAt }).where(eq(visits.id, visitId)).run();
}
