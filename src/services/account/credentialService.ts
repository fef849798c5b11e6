import type { AccountScope } from '../accountScope';
import type { AppDependencies } from '../dependencies';

import { setApiToken } from '@/api/apiClient';
import { setSession, type SignOutReason } from '@/store/sessionStore';

const TOKEN_KEY = 'session.token';
const SITTER_ID_KEY = 'session.sitterId';

export function readStoredSitterId({ preferenceStorage }: AppDependencies): Promise<string | null> {
  return preferenceStorage.getItem(SITTER_ID_KEY);
}

export async function readCredentials(
  dependencies: AppDependencies
): Promise<{ sitterId: string; token: string } | null> {
  const sitterId = await readStoredSitterId(dependencies);
  // The iOS keychain outlives an uninstall, so a token without a sitter id is ignored.
  if (!sitterId) return null;
  const token = await dependencies.secureStorage.getItem(TOKEN_KEY);
  return token ? { sitterId, token } : null;
}

export async function storeCredentials(
  { preferenceStorage, secureStorage, sitterId }: AccountScope,
  token: string
): Promise<void> {
  // A restored backup has a sitter id without a token. It must never pair with `token`.
  await preferenceStorage.removeItem(SITTER_ID_KEY);
  await secureStorage.setItem(TOKEN_KEY, token);
  await preferenceStorage.setItem(SITTER_ID_KEY, sitterId);
}

/** `scope` must be the active one: the keychain holds a single token. */
export async function replaceToken(scope: AccountScope, token: string): Promise<void> {
  setApiToken(scope.apiClient, token);
  await scope.secureStorage.setItem(TOKEN_KEY, token);
}

/** Removes the credentials. The account's database and files stay on the phone. */
export async function endSession(
  dependencies: AppDependencies,
  reason: SignOutReason
): Promise<void> {
  // The state changes first, so that a response that arrives meanwhile stores no token.
  setSession({ status: 'signed_out', reason });
  await Promise.all([
    dependencies.preferenceStorage.removeItem(SITTER_ID_KEY),
    dependencies.secureStorage.removeItem(TOKEN_KEY),
  ]);
}
