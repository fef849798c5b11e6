import { useEffect } from 'react';

import { useAccountScope } from '@/providers/AccountScopeContext';
import { purgeDeletedClients } from '@/services/client/clientDeletionService';

/** Completes, at launch, a client deletion that a killed process or a storage error interrupted. */
export function useDeletedClientPurge(): void {
  const scope = useAccountScope();
  useEffect(() => void purgeDeletedClients(scope), [scope]);
}
