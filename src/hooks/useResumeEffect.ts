import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useDependencies } from '@/providers/DependenciesContext';

/** Calls `runTask`, which must be stable, on mount, on return to the foreground and on reconnect. */
export function useResumeEffect(runTask: () => void): void {
  const { networkMonitor } = useDependencies();

  useEffect(() => {
    runTask();
    const removeReconnectListener = networkMonitor.addReconnectListener(() => runTask());
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') runTask();
    });
    return () => {
      removeReconnectListener();
      subscription.remove();
    };
  }, [networkMonitor, runTask]);
}
