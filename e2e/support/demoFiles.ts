import type { DemoPhotoName } from '@dev/data/seedTypes';
import { readFileSync } from 'node:fs';
import path from 'node:path';

export const DEMO_PHOTOS_DIRECTORY = path.resolve('dev/demo/photos');
export const DEMO_LOGO_PATH = path.join(DEMO_PHOTOS_DIRECTORY, 'logo.png');
export const DEMO_LOGO = readFileSync(DEMO_LOGO_PATH);

export function getDemoPhotoPath(name: DemoPhotoName): string {
  return path.join(DEMO_PHOTOS_DIRECTORY, `${name}.jpg`);
}
