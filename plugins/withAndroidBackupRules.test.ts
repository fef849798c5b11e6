import { compileModsAsync, XML } from 'expo/config-plugins';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import withAndroidBackupRules from './withAndroidBackupRules';

const DATABASES = { $: { domain: 'file', path: 'SQLite/' } };
const ACCOUNT_FILES = { $: { domain: 'file', path: 'accounts/' } };

const projectRoot = mkdtempSync(join(tmpdir(), 'backup-rules-'));
const sourceDirectory = join(projectRoot, 'android/app/src/main');

function readXml(path) {
  return XML.readXMLAsync({ path: join(sourceDirectory, path) });
}

beforeAll(async () => {
  mkdirSync(sourceDirectory, { recursive: true });
  writeFileSync(
    join(sourceDirectory, 'AndroidManifest.xml'),
    '<manifest><application android:name=".MainApplication"/></manifest>'
  );
  const config = withAndroidBackupRules({ name: 'Test', slug: 'test' });
  await compileModsAsync(config, { projectRoot, platforms: ['android'] });
});

afterAll(() => rmSync(projectRoot, { recursive: true }));

it('references both rule files from the manifest', async () => {
  const { manifest } = await readXml('AndroidManifest.xml');

  expect(manifest.application[0].$).toMatchObject({
    'android:fullBackupContent': '@xml/backup_rules',
    'android:dataExtractionRules': '@xml/data_extraction_rules',
  });
});

it.each([
  ['cloud-backup', 'the databases', [DATABASES]],
  ['device-transfer', 'the databases and account files', [DATABASES, ACCOUNT_FILES]],
])('limits %s to %s from Android 12', async (section, _description, expectedRules) => {
  const rules = await readXml('res/xml/data_extraction_rules.xml');

  expect(rules['data-extraction-rules'][section]).toEqual([{ include: expectedRules }]);
});

it('includes account files only in a device transfer on Android 9 to 11', async () => {
  const rules = await readXml('res/xml-v28/backup_rules.xml');

  expect(rules['full-backup-content']).toEqual({
    include: [DATABASES, { $: { ...ACCOUNT_FILES.$, requireFlags: 'deviceToDeviceTransfer' } }],
  });
});

it('includes only the databases before Android 9', async () => {
  const rules = await readXml('res/xml/backup_rules.xml');

  expect(rules['full-backup-content']).toEqual({ include: [DATABASES] });
});
