import type { TFunction } from 'i18next';

import { test as baseTest } from './fixtures';

import { getTranslator, selectLanguage } from '@/i18n/i18n';

interface ScreenshotFixtures {
  /** Translates into the language of the project. */
  t: TFunction;
  /** True in the project that shows the longest content on the smallest screen. */
  usesLongestContent: boolean;
  /** Saves `screenshots/<project>/<name>.png`. */
  saveScreenshot: (name: string) => Promise<void>;
}

const TRANSITION_DURATION_MS = 400;

export const test = baseTest.extend<ScreenshotFixtures>({
  t: ({ locale }, provideFixture) =>
    provideFixture(getTranslator(selectLanguage(locale?.split('-') ?? []))),
  usesLongestContent: ({ locale }, provideFixture) => provideFixture(locale === 'fr-FR'),
  saveScreenshot: ({ page }, provideFixture, { project }) =>
    provideFixture(async (name) => {
      await page.waitForTimeout(TRANSITION_DURATION_MS);
      await page.screenshot({ path: `screenshots/${project.name}/${name}.png` });
    }),
});

export { expect } from './fixtures';
