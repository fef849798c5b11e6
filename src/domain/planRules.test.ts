import { canAddClient, hasProAccess, summarizePlan } from './planRules';

const EXPIRY_TIME = 1_800_000_000_000;
const FREE = { plan: 'free', planExpiresAt: null } as const;
const YEARLY = { plan: 'pro_yearly', planExpiresAt: EXPIRY_TIME } as const;
const LIFETIME = { plan: 'pro_lifetime', planExpiresAt: null } as const;

describe('hasProAccess', () => {
  it('holds until the last millisecond of a yearly plan', () => {
    expect(hasProAccess(YEARLY, EXPIRY_TIME - 1)).toBe(true);
  });

  it('ends at the expiry of a yearly plan', () => {
    expect(hasProAccess(YEARLY, EXPIRY_TIME)).toBe(false);
  });

  it('ignores a past expiry on the lifetime plan', () => {
    expect(hasProAccess({ ...LIFETIME, planExpiresAt: EXPIRY_TIME }, EXPIRY_TIME + 1)).toBe(true);
  });
});

describe('canAddClient', () => {
  it.each([
    ['allows the first client on the free plan', FREE, 0, true],
    ['refuses a second client on the free plan', FREE, 1, false],
    ['refuses another client after Pro expires', YEARLY, 5, false],
    ['allows any number of clients on Pro', LIFETIME, 400, true],
  ])('%s', (_name, planState, clientCount, expected) => {
    expect(canAddClient(planState, clientCount, EXPIRY_TIME)).toBe(expected);
  });
});

describe('summarizePlan', () => {
  it.each([
    ['free', { ...FREE, willRenew: false }, EXPIRY_TIME],
    ['lifetime', { ...LIFETIME, willRenew: false }, EXPIRY_TIME],
    ['renewing', { ...YEARLY, willRenew: true }, EXPIRY_TIME - 1],
    ['ending', { ...YEARLY, willRenew: false }, EXPIRY_TIME - 1],
    ['expired', { ...YEARLY, willRenew: true }, EXPIRY_TIME],
  ])('returns the status %s', (expectedStatus, planState, currentTime) => {
    expect(summarizePlan(planState, currentTime).status).toBe(expectedStatus);
  });
});
