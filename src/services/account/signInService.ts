import type { AppDependencies } from '../dependencies';
import { completeSignIn } from '../sessionService';

import { createApiClient } from '@/api/apiClient';
import { ApiError } from '@/api/apiError';
import {
  requestSignInCode,
  verifySignInCode,
  type SignInCodeEntry,
  type SignInCodeRequest,
} from '@/api/generated';

export interface SendCodeResult {
  status: 'sent' | 'invalid_email';
}

export async function sendSignInCode(
  { httpClient }: AppDependencies,
  request: SignInCodeRequest
): Promise<SendCodeResult> {
  try {
    await requestSignInCode({ client: createApiClient(httpClient), body: request });
    return { status: 'sent' };
  } catch (error) {
    if (error instanceof ApiError && error.code === 'invalid_request')
      return { status: 'invalid_email' };
    throw error;
  }
}

export async function signInWithCode(
  dependencies: AppDependencies,
  entry: SignInCodeEntry
): Promise<{ status: 'signed_in' | 'invalid_code' | 'code_expired' }> {
  try {
    const client = createApiClient(dependencies.httpClient);
    const { data: session } = await verifySignInCode({ client, body: entry });
    await completeSignIn(dependencies, session);
    return { status: 'signed_in' };
  } catch (error) {
    const code = error instanceof ApiError ? error.code : null;
    if (code === 'invalid_code' || code === 'code_expired') return { status: code };
    throw error;
  }
}
