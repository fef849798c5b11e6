import { createTestPhone } from '@dev/testing/createTestPhone';

import { loadPreferences, updatePreferences } from './preferenceService';

let dependencies;
let setColorScheme;

beforeEach(() => {
  dependencies = createTestPhone().dependencies;
  setColorScheme = jest.spyOn(dependencies.systemAppearance, 'setColorScheme');
});

it('applies a changed appearance to system dialogs', async () => {
  await updatePreferences(dependencies, { appearance: 'dark' });

  expect(setColorScheme).toHaveBeenLastCalledWith('dark');
});

it('applies the stored appearance to system dialogs at launch', async () => {
  await updatePreferences(dependencies, { appearance: 'light' });
  setColorScheme.mockClear();

  await loadPreferences(dependencies);

  expect(setColorScheme).toHaveBeenLastCalledWith('light');
});
