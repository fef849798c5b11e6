import type { Account, EntitlementResponse } from '@/api/generated';
import { replaceEntitlement } from '@/database/queries/entitlementQueries';
import { getSitter, insertSitterIfMissing, updateSitter } from '@/database/queries/sitterQueries';
import type { EpochMs } from '@/domain/types';
import type { Database } from '@/platform/databaseDriver';

function parseInstant(isoText: string | null): EpochMs | null {
  return isoText === null ? null : Date.parse(isoText);
}

function writePlan(
  database: Database,
  { plan, planExpiresAt, entitlement }: Pick<Account, 'plan' | 'planExpiresAt' | 'entitlement'>
): void {
  updateSitter(database, { plan, planExpiresAt: parseInstant(planExpiresAt) });
  replaceEntitlement(
    database,
    entitlement && {
      purchaseRef: entitlement.purchaseRef,
      productId: entitlement.productId,
      validUntil: parseInstant(entitlement.validUntil),
      verifiedAt: Date.parse(entitlement.verifiedAt),
      willRenew: entitlement.willRenew,
    }
  );
}

/** Stores the server's plan, and its profile unless the phone has an edit still to upload. */
export function storeAccount(database: Database, account: Account): void {
  const { id, businessName, defaultLang, accentColor } = account;
  const profile = { businessName: businessName ?? '', defaultLang, accentColor };

  database.transaction((transaction) => {
    insertSitterIfMissing(transaction, {
      id,
      ...profile,
      logoUri: null,
      plan: 'free',
      planExpiresAt: null,
    });
    if (!getSitter(transaction).hasUnsyncedProfile) updateSitter(transaction, profile);
    writePlan(transaction, account);
  });
}

/** `entitlement` is the account's best one, so a yearly receipt never replaces a lifetime plan. */
export function storeEntitlement(database: Database, entitlement: EntitlementResponse): void {
  const plan = entitlement.productId === 'visitail.pro.lifetime' ? 'pro_lifetime' : 'pro_yearly';
  database.transaction((transaction) =>
    writePlan(transaction, { plan, planExpiresAt: entitlement.validUntil, entitlement })
  );
}
