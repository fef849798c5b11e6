import { chromium } from '@playwright/test';

import { APP_URL } from './addresses';
import { findChromium } from '../../scripts/findChromium';

const COMPILE_TIMEOUT_MS = 600_000;

/** Metro compiles on the first request, which would exceed the timeout of the first tests. */
export default async function compileBundle(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    const page = await browser.newPage();
    page.setDefaultTimeout(COMPILE_TIMEOUT_MS);
    const [response] = await Promise.all([page.waitForResponse(/BrowserRoot/), page.goto(APP_URL)]);
    if (!response.ok())
      throw new Error(`Bundling failed: ${(await response.text()).slice(0, 1000)}`);
  } finally {
    await browser.close();
  }
}
