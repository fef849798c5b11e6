import { useBackgroundMutation } from '../useBackgroundMutation';
import { useResumeEffect } from '../useResumeEffect';

import { syncAccount } from '@/services/account/accountService';

/** Renews the token, the plan and the profile on app open and on reconnect. */
export function useAccountSync(): void {
  useResumeEffect(useBackgroundMutation(syncAccount));
}
