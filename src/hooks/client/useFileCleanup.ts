import { useCallback } from 'react';

import { useResumeEffect } from '@/hooks/useResumeEffect';
import { useAccountScope } from '@/providers/AccountScopeContext';
import { deleteQueuedFiles } from '@/services/client/fileCleanupService';

/** Completes the file deletions that a killed process or a storage error interrupted. */
export function useFileCleanup(): void {
  const scope = useAccountScope();
  useResumeEffect(useCallback(() => void deleteQueuedFiles(scope), [scope]));
}
