import { expect, test as baseTest } from '@playwright/test';

import { Phone } from './Phone';

export const test = baseTest.extend<{ phone: Phone }>({
  phone: async ({ page }, provideFixture) => {
    const uncaughtErrors: Error[] = [];
    page.on('pageerror', (error) => uncaughtErrors.push(error));
    await provideFixture(new Phone(page));
    expect(uncaughtErrors).toEqual([]);
  },
});

export { expect };
