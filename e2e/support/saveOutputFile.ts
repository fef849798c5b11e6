import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

export function saveOutputFile(relativePath: string, content: Buffer): void {
  const outputPath = path.join('screenshots', relativePath);
  mkdirSync(path.dirname(outputPath), { recursive: true });
  writeFileSync(outputPath, content);
}
