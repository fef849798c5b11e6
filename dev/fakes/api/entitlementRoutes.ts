import type { FakeServer } from './fakeServer';

import type { PurchaseReceipt } from '@/api/generated';
import type { Clock } from '@/platform/device';

interface EntitlementServer {
  verifiedReceipts: PurchaseReceipt[];
}

/** Accepts the tokens of `fakeBilling`: `dev:active:<purchaseRef>[:<validUntil in ms>]`. */
export function addEntitlementRoutes(server: FakeServer, clock: Clock): EntitlementServer {
  const verifiedReceipts: PurchaseReceipt[] = [];

  function grantPlan({ store, productId, purchaseToken }: PurchaseReceipt): void {
    const [, , purchaseRef = '', validUntilMs] = purchaseToken.split(':');
    const validUntil = validUntilMs ? new Date(Number(validUntilMs)).toISOString() : null;
    const verifiedAt = new Date(clock.getCurrentTime()).toISOString();
    const willRenew = productId === 'visitail.pro.yearly';
    server.account.plan = willRenew ? 'pro_yearly' : 'pro_lifetime';
    server.account.planExpiresAt = validUntil;
    server.account.entitlement = {
      store,
      productId,
      purchaseRef,
      validUntil,
      verifiedAt,
      willRenew,
    };
  }

  server.routes['POST /entitlements/verify'] = ({ body }) => {
    verifiedReceipts.push(body);
    if (server.account.entitlement?.productId !== 'visitail.pro.lifetime') grantPlan(body);
    return { status: 200, data: server.account.entitlement };
  };
  return { verifiedReceipts };
}
