import { createContext, useContext } from 'react';

import type { AccountScope } from '@/services/accountScope';

export const AccountScopeContext = createContext<AccountScope | null>(null);

export function useAccountScope(): AccountScope {
  const scope = useContext(AccountScopeContext);
  if (!scope) throw new Error('useAccountScope requires a signed-in account');
  return scope;
}
