import { create } from 'zustand';

import type { AccountScope } from '@/services/accountScope';

/** `expired` means that the server refused the token. */
export type SignOutReason = 'requested' | 'expired' | 'deleted';

export type Session =
  | { status: 'loading' }
  | { status: 'signed_out'; reason: SignOutReason | null }
  | { status: 'signed_in'; scope: AccountScope };

export const useSessionStore = create<{ session: Session }>(() => ({
  session: { status: 'loading' },
}));

export function setSession(session: Session): void {
  useSessionStore.setState({ session });
}

export function isActiveScope(scope: AccountScope): boolean {
  const { session } = useSessionStore.getState();
  return session.status === 'signed_in' && session.scope === scope;
}
