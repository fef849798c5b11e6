import { expect, type Page, test as baseTest } from '@playwright/test';

import { JournalPublisher } from './JournalPublisher';

export const test = baseTest.extend<{ publisher: JournalPublisher }>({
  publisher: ({ request }, provideFixture) => provideFixture(new JournalPublisher(request)),
});

/** Returns the entries of a type that only a PerformanceObserver exposes. */
export function listPerformanceEntries(
  page: Page,
  type: 'layout-shift' | 'largest-contentful-paint'
): Promise<{ startTime: number }[]> {
  return page.evaluate((entryType) => {
    const observer = new PerformanceObserver(() => {});
    observer.observe({ type: entryType, buffered: true });
    return observer.takeRecords().map((entry) => entry.toJSON());
  }, type);
}

/** 1.6 Mbit/s with 150 ms of latency. */
export async function emulateSlowNetwork(page: Page): Promise<void> {
  const session = await page.context().newCDPSession(page);
  await session.send('Network.enable');
  await session.send('Network.emulateNetworkConditions', {
    offline: false,
    latency: 150,
    downloadThroughput: 1_600_000 / 8,
    uploadThroughput: 750_000 / 8,
  });
}

export { expect };
