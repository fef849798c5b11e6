import * as Iap from 'expo-iap';
import { Platform } from 'react-native';

import { createExpoBilling } from './expoBilling';

jest.mock('expo-iap');
jest.mock('expo-constants', () => ({ expoConfig: { android: { package: 'com.visitail.app' } } }));

const YEARLY = 'visitail.pro.yearly';
const LIFETIME = 'visitail.pro.lifetime';
const SITTER_ID = '0b9f6c1e-6f0a-4c53-9d55-0d6f1f6a2b11';
const SUBSCRIPTION_OFFERS = [
  { id: 'promotion', basePlanIdAndroid: 'yearly', offerTokenAndroid: 'promotion-token' },
  { id: 'yearly', basePlanIdAndroid: 'yearly', offerTokenAndroid: 'base-token' },
];
const PURCHASE = {
  id: '2001',
  productId: YEARLY,
  purchaseToken: 'token',
  purchaseState: 'purchased',
};
const PENDING_PURCHASE = { ...PURCHASE, purchaseState: 'pending' };
const RECEIPT = {
  productId: YEARLY,
  purchaseToken: 'token',
  ...Platform.select({
    ios: { store: 'app_store', transactionId: '2001' },
    android: { store: 'google_play', transactionId: null },
  }),
};

const receiptListener = jest.fn();
let billing;

const emitPurchase = (purchase) => Iap.purchaseUpdatedListener.mock.lastCall[0](purchase);
const emitError = (code) => Iap.purchaseErrorListener.mock.lastCall[0]({ code });

function purchaseYearly(simulateStore = () => emitPurchase(PURCHASE)) {
  Iap.requestPurchase.mockImplementationOnce(async () => simulateStore());
  return billing.purchase(YEARLY, SITTER_ID);
}

beforeEach(() => {
  jest.resetAllMocks();
  Iap.initConnection.mockResolvedValue(true);
  Iap.getAvailablePurchases.mockResolvedValue([]);
  Iap.fetchProducts.mockResolvedValue([
    { id: YEARLY, displayPrice: '29,99 €', subscriptionOffers: SUBSCRIPTION_OFFERS },
  ]);
  billing = createExpoBilling();
});

describe('getProducts', () => {
  it('returns the prices of the products that the store sells', async () => {
    expect(await billing.getProducts()).toEqual([{ productId: YEARLY, displayPrice: '29,99 €' }]);
  });

  it('queries subscriptions and one-time products', async () => {
    await billing.getProducts();

    expect(Iap.fetchProducts).toHaveBeenCalledWith({ skus: [YEARLY, LIFETIME], type: 'all' });
  });

  it('reconnects after a failed connection', async () => {
    Iap.initConnection.mockResolvedValueOnce(false);
    await expect(billing.getProducts()).rejects.toThrow('initConnection');

    expect(await billing.getProducts()).toHaveLength(1);
  });
});

describe('purchase', () => {
  it('returns the receipt that the listener delivers', async () => {
    expect(await purchaseYearly()).toEqual({ status: 'purchased', receipt: RECEIPT });
  });

  it('leaves the transaction unfinished', async () => {
    await purchaseYearly();

    expect(Iap.finishTransaction).not.toHaveBeenCalled();
  });

  it('requests the yearly base plan as a subscription of the account', async () => {
    await purchaseYearly();

    const subscriptionOffers = [{ sku: YEARLY, offerToken: 'base-token' }];
    expect(Iap.requestPurchase).toHaveBeenCalledWith({
      type: 'subs',
      request: Platform.select({
        ios: { apple: { sku: YEARLY, appAccountToken: SITTER_ID } },
        android: { google: { skus: [YEARLY], obfuscatedAccountId: SITTER_ID, subscriptionOffers } },
      }),
    });
  });

  it('requests the lifetime unlock as a one-time product', async () => {
    Iap.requestPurchase.mockImplementation(async () => emitError('user-cancelled'));

    await billing.purchase(LIFETIME, SITTER_ID);

    expect(Iap.requestPurchase).toHaveBeenCalledWith(expect.objectContaining({ type: 'in-app' }));
  });

  it('reports an unpaid purchase as pending', async () => {
    expect(await purchaseYearly(() => emitPurchase(PENDING_PURCHASE))).toEqual({
      status: 'pending',
    });
  });

  describe.each([
    ['error event', emitError],
    ['rejection', (code) => Promise.reject(Object.assign(new Error('Store error'), { code }))],
  ])('on a store %s', (_source, reportError) => {
    it.each([
      ['user-cancelled', 'cancelled'],
      ['deferred-payment', 'pending'],
    ])('converts %s to %s', async (code, status) => {
      expect(await purchaseYearly(() => reportError(code))).toEqual({ status });
    });

    it('rejects for network-error', async () => {
      await expect(purchaseYearly(() => reportError('network-error'))).rejects.toThrow(
        'network-error'
      );
    });
  });

  it('returns the existing receipt of a product that is already owned', async () => {
    Iap.getAvailablePurchases.mockResolvedValue([PURCHASE]);

    expect(await purchaseYearly(() => emitError('already-owned'))).toMatchObject({
      receipt: RECEIPT,
    });
  });

  it('can be repeated after a cancellation', async () => {
    await purchaseYearly(() => emitError('user-cancelled'));

    expect(await purchaseYearly()).toMatchObject({ status: 'purchased' });
  });

  it('rejects while another purchase is in progress', async () => {
    purchaseYearly(() => {});

    await expect(billing.purchase(LIFETIME, SITTER_ID)).rejects.toThrow('in progress');
  });

  it('is not settled by a transaction of another product', async () => {
    const result = await purchaseYearly(() => {
      emitPurchase({ ...PURCHASE, productId: LIFETIME });
      emitError('user-cancelled');
    });

    expect(result).toEqual({ status: 'cancelled' });
  });
});

describe('addReceiptListener', () => {
  it('reports a pending purchase only once it is paid', () => {
    billing.addReceiptListener(receiptListener);

    emitPurchase(PENDING_PURCHASE);
    emitPurchase(PURCHASE);

    expect(receiptListener.mock.calls).toEqual([[RECEIPT]]);
  });

  it('does not report the receipt that purchase returns', async () => {
    billing.addReceiptListener(receiptListener);

    await purchaseYearly();

    expect(receiptListener).not.toHaveBeenCalled();
  });

  it('replays an unfinished transaction to a later listener', () => {
    emitPurchase(PURCHASE);

    billing.addReceiptListener(receiptListener);

    expect(receiptListener).toHaveBeenCalledWith(RECEIPT);
  });

  it('does not replay a finished transaction', async () => {
    emitPurchase(PURCHASE);
    await billing.finishTransaction(RECEIPT);

    billing.addReceiptListener(receiptListener);

    expect(receiptListener).not.toHaveBeenCalled();
  });

  it('stops reporting after unsubscribe', () => {
    const unsubscribe = billing.addReceiptListener(receiptListener);
    unsubscribe();

    emitPurchase(PURCHASE);

    expect(receiptListener).not.toHaveBeenCalled();
  });
});

describe('finishTransaction', () => {
  it('finishes a purchase of an earlier launch without consuming it', async () => {
    Iap.getAvailablePurchases.mockResolvedValue([PURCHASE]);

    await billing.finishTransaction(RECEIPT);

    expect(Iap.finishTransaction).toHaveBeenCalledWith({ purchase: PURCHASE, isConsumable: false });
  });

  it('finishes a replayed transaction that is no longer owned', async () => {
    emitPurchase(PURCHASE);

    await billing.finishTransaction(RECEIPT);

    expect(Iap.finishTransaction).toHaveBeenCalledTimes(1);
  });

  it('skips an acknowledged purchase', async () => {
    Iap.getAvailablePurchases.mockResolvedValue([{ ...PURCHASE, isAcknowledgedAndroid: true }]);

    await billing.finishTransaction(RECEIPT);

    expect(Iap.finishTransaction).not.toHaveBeenCalled();
  });
});

it('restores the receipts that are available after synchronizing', async () => {
  Iap.restorePurchases.mockImplementation(async () => {
    Iap.getAvailablePurchases.mockResolvedValue([PURCHASE]);
  });

  expect(await billing.restore()).toEqual([RECEIPT]);
});

describe('currentEntitlement', () => {
  it('ranks lifetime above yearly', async () => {
    Iap.getAvailablePurchases.mockResolvedValue([PURCHASE, { ...PURCHASE, productId: LIFETIME }]);

    expect(await billing.currentEntitlement()).toMatchObject({ productId: LIFETIME });
  });

  it.each([{ purchaseState: 'pending' }, { purchaseState: 'unknown' }, { productId: 'other' }])(
    'ignores a purchase with %j',
    async (overrides) => {
      Iap.getAvailablePurchases.mockResolvedValue([{ ...PURCHASE, ...overrides }]);

      expect(await billing.currentEntitlement()).toBeNull();
    }
  );
});

it("opens the store's page for the yearly subscription", async () => {
  await billing.openSubscriptionSettings();

  expect(Iap.deepLinkToSubscriptions).toHaveBeenCalledWith({
    skuAndroid: YEARLY,
    packageNameAndroid: 'com.visitail.app',
  });
});
