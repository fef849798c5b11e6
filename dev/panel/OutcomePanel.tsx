import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { OUTCOME_OPTIONS, type DeviceState } from '../fakes/deviceState';

interface OutcomePanelProps {
  device: DeviceState;
}

export function OutcomePanel({ device }: OutcomePanelProps): ReactElement {
  const outcomes: Record<string, string> = useStore(device.store, (state) => state.outcomes);

  return (
    <aside className="outcome-panel">
      <h2>Development</h2>
      <p>
        Sign in as <code>demo@example.com</code> or <code>new@example.com</code> with the code{' '}
        <code>123456</code>. Reload the page to restart the app.
      </p>
      {Object.entries(OUTCOME_OPTIONS).map(([name, options]) => (
        <label key={name}>
          {name}
          <select
            value={outcomes[name]}
            onChange={(event) => device.setOutcomes({ [name]: event.target.value })}
          >
            {options.map((option) => (
              <option key={option}>{option}</option>
            ))}
          </select>
        </label>
      ))}
    </aside>
  );
}
