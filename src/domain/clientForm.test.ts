import {
  createClientFormSchema,
  createPetValues,
  type ClientFormInput,
  type PetValues,
} from './clientForm';

import { getTranslator } from '@/i18n/i18n';

function parseForm(overrides: Partial<ClientFormInput>, petOverrides: Partial<PetValues> = {}) {
  return createClientFormSchema(getTranslator('en')).safeParse({
    ownerName: 'Marie Roy',
    phone: { text: '514 555 0134', country: 'CA' },
    channel: 'sms',
    lang: 'en',
    pets: [{ ...createPetValues('miso'), name: 'Miso', ...petOverrides }],
    ...overrides,
  });
}

function listErrors({ error }: ReturnType<typeof parseForm>) {
  return error?.issues.map(({ path, message }) => `${String(path.at(-1))}: ${message}`);
}

const buildMedications = (name: string, dose: string) => ({
  medications: [{ medicationId: 'insulin', name, dose }],
});

it('normalizes the owner name', () => {
  expect(parseForm({ ownerName: ' Marie \u200E Roy ' }).data?.ownerName).toBe('Marie Roy');
});

it('returns the phone number in E.164', () => {
  expect(parseForm({}).data?.phone).toBe('+15145550134');
});

it('drops a medication that was left blank', () => {
  expect(parseForm({}, buildMedications(' ', '')).data?.pets[0]?.medications).toEqual([]);
});

it.each<[Partial<ClientFormInput>, string]>([
  [{ ownerName: ' \u200B ' }, 'ownerName: Enter the owner’s name.'],
  [{ ownerName: 'a'.repeat(81) }, 'ownerName: Use 80 characters or fewer.'],
  [{ phone: { text: ' ', country: 'CA' } }, 'phone: Enter the number that receives the cards.'],
  [
    { phone: { text: '555', country: 'CA' } },
    'phone: This isn’t a valid number. Check the digits and the country.',
  ],
])('refuses the owner %j', (overrides, expected) => {
  expect(listErrors(parseForm(overrides))).toEqual([expected]);
});

it.each([
  [{ name: '' }, 'name: Enter the pet’s name.'],
  [{ name: 'a'.repeat(41) }, 'name: Use 40 characters or fewer.'],
  [{ notes: 'a'.repeat(1001) }, 'notes: Use 1000 characters or fewer.'],
  [buildMedications('', '2 units'), 'name: Enter the medication’s name.'],
  [buildMedications('Insulin', ''), 'dose: Enter the dose.'],
  [buildMedications('a'.repeat(25), '2 units'), 'name: Use 24 characters or fewer.'],
  [buildMedications('Insulin', 'a'.repeat(21)), 'dose: Use 20 characters or fewer.'],
])('refuses invalid pet %#', (petOverrides, expected) => {
  expect(listErrors(parseForm({}, petOverrides))).toEqual([expected]);
});
