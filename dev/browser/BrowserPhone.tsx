import { useEffect, useState, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { createAutomation, mountCountStore } from './automation';
import { createBrowserDependencies } from './browserDependencies';
import { App } from '../../App';
import { installDemoLogin } from '../demo/installDemoLogin';
import type { DeviceState } from '../fakes/deviceState';

import type { AppDependencies } from '@/services/dependencies';

export function BrowserPhone({ device }: { device: DeviceState }): ReactElement | null {
  const [dependencies, setDependencies] = useState<AppDependencies | null>(null);
  const mountCount = useStore(mountCountStore);

  useEffect(() => {
    void createBrowserDependencies(device).then((createdDependencies) => {
      installDemoLogin(createdDependencies);
      window.automation = createAutomation(createdDependencies, device);
      setDependencies(createdDependencies);
    });
  }, [device]);

  return dependencies && <App key={mountCount} dependencies={dependencies} />;
}
