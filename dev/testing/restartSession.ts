import type { TestPhone } from './createTestPhone';

import type { AccountScope } from '@/services/accountScope';
import { restoreSession } from '@/services/sessionService';
import { setSession, useSessionStore } from '@/store/sessionStore';

/** Repeats startup without rendering the app. Returns null when nobody is signed in afterwards. */
export async function restartSession({ dependencies }: TestPhone): Promise<AccountScope | null> {
  setSession({ status: 'loading' });
  await restoreSession(dependencies);
  const { session } = useSessionStore.getState();
  return session.status === 'signed_in' ? session.scope : null;
}
