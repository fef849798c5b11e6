import { loadAsync } from 'expo-font';
import { hide } from 'expo-splash-screen';
import { useEffect, useState } from 'react';

import { FONT_ASSETS } from '@/config/theme/fontAssets';
import { useDependencies } from '@/providers/DependenciesContext';
import type { AppDependencies } from '@/services/dependencies';
import { loadPreferences } from '@/services/preferenceService';
import { restoreSession } from '@/services/sessionService';

type StartupStatus = 'loading' | 'ready' | 'failed';

interface Startup {
  status: StartupStatus;
  retryStartup: () => Promise<void>;
}

async function runStartup(dependencies: AppDependencies): Promise<StartupStatus> {
  try {
    await Promise.all([loadAsync(FONT_ASSETS), loadPreferences(dependencies)]);
    await restoreSession(dependencies);
    return 'ready';
  } catch (error) {
    console.warn('Startup failed', error);
    return 'failed';
  }
}

/** Loads what the first screen needs, all of it local, behind the splash screen. */
export function useStartup(): Startup {
  const dependencies = useDependencies();
  const [status, setStatus] = useState<StartupStatus>('loading');

  useEffect(() => {
    void runStartup(dependencies).then(setStatus);
  }, [dependencies]);

  useEffect(() => {
    if (status !== 'loading') hide();
  }, [status]);

  return { status, retryStartup: () => runStartup(dependencies).then(setStatus) };
}
