import { use, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { useStore } from 'zustand';

import { createAutomation, mountCountStore } from './automation';
import { createBrowserDependencies } from './browserDependencies';
import { App } from '../../App';
import { installDemoLogin } from '../demo/installDemoLogin';
import { createDeviceState } from '../fakes/deviceState';
import { OutcomePanel } from '../panel/OutcomePanel';
import { SystemSheet } from '../panel/SystemSheet';

const MIN_WIDTH_WITH_PANEL = 760;

const device = createDeviceState();
const dependenciesPromise = createBrowserDependencies(device).then((dependencies) => {
  installDemoLogin(dependencies);
  window.automation = createAutomation(dependencies, device);
  return dependencies;
});

export default function BrowserRoot(): ReactElement {
  const dependencies = use(dependenciesPromise);
  const mountCount = useStore(mountCountStore);
  const { width } = useWindowDimensions();

  return (
    <div className="development-page">
      <div className="phone-frame">
        <App key={mountCount} dependencies={dependencies} />
      </div>
      {width >= MIN_WIDTH_WITH_PANEL && <OutcomePanel device={device} />}
      <SystemSheet device={device} />
    </div>
  );
}
