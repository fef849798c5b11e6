import { chromium } from '@playwright/test';
import { build } from 'esbuild';

import { findChromium } from '../findChromium';

const JPEG_QUALITY = 76;

async function bundleArtworkPage(): Promise<string> {
  const { outputFiles } = await build({
    entryPoints: ['scripts/artwork/artworkPage.tsx'],
    bundle: true,
    write: false,
    jsx: 'automatic',
    // The characters are react-native-svg components; this selects their browser implementation.
    alias: { 'react-native': 'react-native-web' },
    resolveExtensions: ['.web.js', '.tsx', '.ts', '.js'],
  });
  return outputFiles.map((file) => file.text).join('\n');
}

async function generateArtwork(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    const page = await browser.newPage({ viewport: { width: 1280, height: 1280 } });
    page.on('pageerror', console.error);
    await page.addScriptTag({ content: await bundleArtworkPage() });
    const images = page.locator('svg[data-path]');
    await images.first().waitFor();

    for (const image of await images.all()) {
      const path = String(await image.getAttribute('data-path'));
      const formatOptions = path.endsWith('.jpg')
        ? { quality: JPEG_QUALITY }
        : { omitBackground: true };
      const content = await image.screenshot({ path, ...formatOptions });
      console.log(`${path}: ${Math.round(content.length / 1024)} KB`);
    }
  } finally {
    await browser.close();
  }
}

void generateArtwork();
