import { createErrorResponse } from '@dev/fakes/api/fakeServer';
import { createSignedInPhone, type SignedInPhone } from '@dev/testing/createSignedInPhone';
import { deferResponse } from '@dev/testing/deferResponse';
import { restartSession } from '@dev/testing/restartSession';

import { readPlanDetails } from './planService';
import { purchaseProduct, restorePurchases } from './purchaseService';
import { syncPurchases } from './receiptService';
import { refreshAccount } from '../account/accountService';

const YEARLY = 'visitail.pro.yearly';
const LIFETIME = 'visitail.pro.lifetime';
const VERIFY_ROUTE = 'POST /entitlements/verify';

let phone: SignedInPhone;

beforeEach(async () => {
  phone = await createSignedInPhone({ plan: 'free' });
});

afterEach(() => jest.restoreAllMocks());

function failNextVerification(...error: Parameters<typeof createErrorResponse>) {
  jest.spyOn(phone.server.routes, VERIFY_ROUTE).mockReturnValueOnce(createErrorResponse(...error));
}

/** The store completes the purchase, and the app never sees its result. */
function purchaseInStoreOnly() {
  return phone.dependencies.billing.purchase(YEARLY, phone.scope.sitterId);
}

function countFinishedTransactions() {
  return phone.device.listEvents('transaction_finished').length;
}

describe('purchaseProduct', () => {
  it.each([
    [YEARLY, { plan: 'pro_yearly', planExpiresAt: expect.any(Number), willRenew: true }],
    [LIFETIME, { plan: 'pro_lifetime', planExpiresAt: null, willRenew: false }],
  ] as const)('activates %s', async (productId, expectedPlan) => {
    expect(await purchaseProduct(phone.scope, productId)).toBe('activated');
    expect(readPlanDetails(phone.scope)).toEqual({
      ...expectedPlan,
      isAwaitingVerification: false,
    });
  });

  it('finishes the transaction only after the server has verified it', async () => {
    const { requestReceived, sendResponse } = deferResponse(phone.server, VERIFY_ROUTE);
    const purchase = purchaseProduct(phone.scope, YEARLY);
    await requestReceived;
    expect(countFinishedTransactions()).toBe(0);

    sendResponse();
    await purchase;

    expect(countFinishedTransactions()).toBe(1);
  });

  it.each([
    ['cancelled', 'cancelled'],
    ['pending', 'pending'],
    ['offline', 'store_failed'],
  ] as const)(
    'grants nothing when the store outcome is %s',
    async (storeOutcome, expectedOutcome) => {
      jest.spyOn(console, 'warn').mockImplementation();
      phone.device.setOutcomes({ purchase: storeOutcome });

      expect(await purchaseProduct(phone.scope, YEARLY)).toBe(expectedOutcome);
      expect(readPlanDetails(phone.scope).plan).toBe('free');
    }
  );

  describe.each([
    [503, 'store_unavailable', 'verification_delayed', true, 0],
    [429, 'rate_limited', 'verification_delayed', true, 0],
    [401, 'invalid_token', 'verification_delayed', true, 0],
    [409, 'purchase_pending', 'pending', true, 0],
    [409, 'purchase_owned_by_other_account', 'other_account', false, 0],
    [422, 'invalid_receipt', 'invalid', false, 0],
    [410, 'purchase_expired', 'inactive', false, 1],
  ] as const)('after a %i %s', (status, code, outcome, isQueued, finishedCount) => {
    beforeEach(() => failNextVerification(status, code));

    it(`reports ${outcome} and grants nothing`, async () => {
      expect(await purchaseProduct(phone.scope, YEARLY)).toBe(outcome);
      expect(readPlanDetails(phone.scope).plan).toBe('free');
    });

    it(`${isQueued ? 'keeps' : 'dequeues'} the receipt`, async () => {
      await purchaseProduct(phone.scope, YEARLY);

      expect(readPlanDetails(phone.scope).isAwaitingVerification).toBe(isQueued);
    });

    it(`finishes ${finishedCount} transactions`, async () => {
      await purchaseProduct(phone.scope, YEARLY);

      expect(countFinishedTransactions()).toBe(finishedCount);
    });
  });

  it('is not undone by an account response that predates it', async () => {
    const { requestReceived, sendResponse } = deferResponse(phone.server, 'GET /account');
    const refresh = refreshAccount(phone.scope);
    await requestReceived;

    const purchase = purchaseProduct(phone.scope, YEARLY);
    // Runs after every pending microtask, by when an unqueued verification would have completed.
    setTimeout(sendResponse);
    await Promise.all([refresh, purchase]);

    expect(readPlanDetails(phone.scope).plan).toBe('pro_yearly');
  });

  it('keeps the lifetime plan when a yearly receipt follows it', async () => {
    await purchaseProduct(phone.scope, LIFETIME);

    await purchaseProduct(phone.scope, YEARLY);

    expect(readPlanDetails(phone.scope).plan).toBe('pro_lifetime');
  });
});

describe('restorePurchases', () => {
  it('activates a purchase that the store account owns', async () => {
    await purchaseInStoreOnly();

    expect(await restorePurchases(phone.scope)).toBe('activated');
  });

  it('reports the active purchase when another one has expired', async () => {
    await purchaseInStoreOnly();
    await purchaseInStoreOnly();
    failNextVerification(410, 'purchase_expired');

    expect(await restorePurchases(phone.scope)).toBe('activated');
  });

  it('reports a store account without purchases', async () => {
    expect(await restorePurchases(phone.scope)).toBe('nothing_to_restore');
  });

  it('reports an unreachable store', async () => {
    jest.spyOn(console, 'warn').mockImplementation();
    phone.device.setOutcomes({ purchase: 'offline' });

    expect(await restorePurchases(phone.scope)).toBe('store_failed');
  });
});

describe('syncPurchases', () => {
  it('completes a purchase after a kill before its receipt was queued', async () => {
    await purchaseInStoreOnly();

    await syncPurchases((await restartSession(phone))!);

    expect(readPlanDetails(phone.scope).plan).toBe('pro_yearly');
  });

  it('completes a purchase from the queue after a kill during its verification', async () => {
    const { requestReceived } = deferResponse(phone.server, VERIFY_ROUTE);
    void purchaseProduct(phone.scope, YEARLY);
    await requestReceived;
    phone.device.setOutcomes({ purchase: 'offline' });

    await syncPurchases((await restartSession(phone))!);

    expect(readPlanDetails(phone.scope).plan).toBe('pro_yearly');
  });

  it('finishes a verified transaction that the store failed to finish', async () => {
    jest.spyOn(console, 'warn').mockImplementation();
    jest.spyOn(phone.dependencies.billing, 'currentEntitlement').mockResolvedValue(null);
    jest
      .spyOn(phone.dependencies.billing, 'finishTransaction')
      .mockRejectedValueOnce(new Error('Disconnected'));
    await purchaseProduct(phone.scope, YEARLY);

    await syncPurchases(phone.scope);

    expect(countFinishedTransactions()).toBe(1);
  });

  it('verifies an owned purchase once a session', async () => {
    await purchaseInStoreOnly();

    await syncPurchases(phone.scope);
    await syncPurchases(phone.scope);

    expect(phone.entitlementServer.verifiedReceipts).toHaveLength(1);
  });
});
