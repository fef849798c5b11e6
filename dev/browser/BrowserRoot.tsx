import type { ReactElement } from 'react';

import { BrowserPhone } from './BrowserPhone';
import { createDeviceState, type DeviceState } from '../fakes/deviceState';
import { OutcomePanel } from '../panel/OutcomePanel';
import { SystemSheet } from '../panel/SystemSheet';

declare global {
  interface Window {
    fakeDevice?: DeviceState;
  }
}

const MIN_WIDTH_WITH_PANEL = 760;

// The app reads the window's size, so a wide window loads this page again in a phone-sized frame.
const isFramed = window.frameElement !== null;
const hasPanel = !isFramed && window.innerWidth >= MIN_WIDTH_WITH_PANEL;
const outerWindow = isFramed ? window.parent : window;
outerWindow.fakeDevice ??= createDeviceState();
const device = outerWindow.fakeDevice;

export default function BrowserRoot(): ReactElement {
  return (
    <>
      {hasPanel ? (
        <div className="development-page">
          <iframe className="phone-frame" title="Visitail" src={location.href} />
          <OutcomePanel device={device} />
        </div>
      ) : (
        <BrowserPhone device={device} />
      )}
      {!isFramed && <SystemSheet device={device} />}
    </>
  );
}
