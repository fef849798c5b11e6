import { eq } from 'drizzle-orm';

import { entitlements, queuedReceipts } from '@/database/schema/sitters';
import type { Receipt } from '@/platform/billing';
import type { Database } from '@/platform/databaseDriver';

type Entitlement = typeof entitlements.$inferSelect;

export function findEntitlement(database: Database): Entitlement | null {
  return database.select().from(entitlements).get() ?? null;
}

/** Call inside a transaction. */
export function replaceEntitlement(database: Database, entitlement: Entitlement | null): void {
  database.delete(entitlements).run();
  if (entitlement) database.insert(entitlements).values(entitlement).run();
}

export function enqueueReceipt(database: Database, receipt: Receipt): void {
  database.insert(queuedReceipts).values(receipt).onConflictDoNothing().run();
}

export function listQueuedReceipts(database: Database): Receipt[] {
  const { store, productId, purchaseToken, transactionId } = queuedReceipts;
  return database
    .select({ store, productId, purchaseToken, transactionId })
    .from(queuedReceipts)
    .all();
}

export function hasUnverifiedReceipt(database: Database): boolean {
  const row = database
    .select()
    .from(queuedReceipts)
    .where(eq(queuedReceipts.isVerified, false))
    .get();
  return row !== undefined;
}

export function markReceiptVerified(database: Database, { purchaseToken }: Receipt): void {
  database
    .update(queuedReceipts)
    .set({ isVerified: true })
    .where(eq(queuedReceipts.purchaseToken, purchaseToken))
    .run();
}

export function dequeueReceipt(database: Database, { purchaseToken }: Receipt): void {
  database.delete(queuedReceipts).where(eq(queuedReceipts.purchaseToken, purchaseToken)).run();
}
