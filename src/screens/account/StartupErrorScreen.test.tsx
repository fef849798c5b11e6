import { seedClient } from '@dev/data/seedClient';
import { createSignedInPhone, type SignedInPhone } from '@dev/testing/createSignedInPhone';
import { launchApp } from '@dev/testing/launchApp';
import { pressButton } from '@dev/testing/pressButton';
import { screen } from '@testing-library/react-native';

import migrations from '@/database/migrations/migrations';
import { clients } from '@/database/schema/clients';

let phone: SignedInPhone;

beforeEach(async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  phone = await createSignedInPhone();
});

/** The migration deletes every client before it fails. */
function addFailingMigration() {
  const entry = { idx: 0, when: Number.MAX_SAFE_INTEGER, tag: 'failing', breakpoints: true };
  return [
    jest.replaceProperty(migrations.journal, 'entries', [{ ...entry, version: '6' }]),
    jest.replaceProperty(
      migrations.migrations,
      'm0000',
      'DELETE FROM clients;--> statement-breakpoint INVALID'
    ),
  ];
}

it('keeps every record after a failed migration', async () => {
  await seedClient(phone.scope, {});
  const replacedProperties = addFailingMigration();

  await launchApp(phone).finally(() =>
    replacedProperties.forEach((property) => property.restore())
  );

  expect(screen.getByRole('heading', { name: 'Visitail couldn’t start' })).toBeOnTheScreen();
  expect(phone.scope.database.select().from(clients).all()).toHaveLength(1);
});

it('resumes the session when the keychain is readable on a retry', async () => {
  jest
    .spyOn(phone.dependencies.secureStorage, 'getItem')
    .mockRejectedValueOnce(new Error('Keychain is locked'));
  await launchApp(phone);

  await pressButton('Try again');

  expect(await screen.findByLabelText('Settings')).toBeOnTheScreen();
});

it('leads to sign-in when the keychain entry stays unreadable', async () => {
  jest
    .spyOn(phone.dependencies.secureStorage, 'getItem')
    .mockRejectedValue(new Error('Decryption failed'));
  await launchApp(phone);

  await pressButton('Sign in again');

  expect(await screen.findByLabelText('Email address')).toBeOnTheScreen();
});
