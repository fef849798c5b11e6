import { createTestPhone, type TestPhone } from './createTestPhone';
import type { SeedScope } from '../data/seedClient';
import { createMemoryImage } from '../fakes/memoryImages';

import type { Account } from '@/api/generated';
import { completeSignIn } from '@/services/sessionService';

export interface SignedInPhone extends TestPhone {
  scope: SeedScope;
}

/** By default the account has a business profile and the lifetime plan. */
export async function createSignedInPhone(
  accountOverrides: Partial<Account> = {}
): Promise<SignedInPhone> {
  const phone = createTestPhone(accountOverrides);
  const scope = await completeSignIn(phone.dependencies, {
    token: 'test-token',
    account: phone.server.account,
  });
  const copyDemoPhoto = async () =>
    createMemoryImage(phone.fileStorage, { width: 1600, height: 1200 });
  // The session store compares scopes by identity, so the scope is extended in place.
  return { ...phone, scope: Object.assign(scope, { copyDemoPhoto }) };
}
