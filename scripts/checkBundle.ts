import { readFileSync, statSync } from 'node:fs';

import { findForbiddenSources } from './findForbiddenSources';

const BYTES_PER_MB = 1_000_000;
const TARGET_SIZE_MB = 6;

interface ExportMetadata {
  fileMetadata: Record<'ios' | 'android', { bundle: string }>;
}

const metadata: ExportMetadata = JSON.parse(readFileSync('dist/metadata.json', 'utf8'));

for (const platform of ['ios', 'android'] as const) {
  const bundlePath = `dist/${metadata.fileMetadata[platform].bundle}`;
  const sourceMap: { sources: string[] } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  for (const source of findForbiddenSources(sourceMap.sources)) {
    console.error(`${platform} bundle must not contain ${source}`);
    process.exitCode = 1;
  }

  const sizeMb = statSync(bundlePath).size / BYTES_PER_MB;
  const result = sizeMb <= TARGET_SIZE_MB ? 'met' : 'missed';
  console.log(
    `${platform} bundle: ${sizeMb.toFixed(2)} MB, target ${TARGET_SIZE_MB} MB, ${result}`
  );
}
