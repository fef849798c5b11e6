import type { Phone } from './support/Phone';
import { deleteClient } from './support/clientActions';
import { expect, test } from './support/fixtures';

function getField({ page }: Phone, name: string) {
  return page.getByRole('textbox', { name, exact: true });
}

async function fillFirstClient(phone: Phone, phoneText = '(514) 555-0134') {
  await phone.pressButton('Add your first client');
  await getField(phone, 'Owner name').fill('Marie Roy');
  await getField(phone, 'Phone').fill(phoneText);
  await getField(phone, 'Pet name').fill('Miso');
}

async function saveAndListClients(phone: Phone) {
  await phone.pressButton('Save client');
  await expect(phone.getButton('Save stay')).toBeVisible();
  await phone.pressButton('Back');
  await phone.openTab('Clients');
}

test('acceptance 1: a client added from the empty Today appears in the list', async ({ phone }) => {
  await phone.signIn({ plan: 'free' });

  await fillFirstClient(phone);
  await saveAndListClients(phone);

  await expect(phone.getButton('Marie Roy, Miso')).toBeVisible();
});

test('an empty app leads to a first visit with three fields and four buttons', async ({
  phone,
  page,
}) => {
  // A stay created for today has already ended at 23:59.
  await page.clock.setSystemTime('2027-01-12T09:41-05:00');
  await phone.signIn({ plan: 'free' });

  await fillFirstClient(phone);
  await phone.pressButton('Save client');
  await phone.pressButton('Save stay');
  await phone.pressButton('Start visit');

  await expect(phone.getButton('Finish visit')).toBeVisible();
});

test('a pasted international number selects its country', async ({ phone }) => {
  await phone.signIn();

  await fillFirstClient(phone, '\u202A0034 612 345 678\u202C');

  await expect(phone.getButton('Country, Spain +34')).toBeVisible();
  await expect(getField(phone, 'Phone')).toHaveValue('612 34 56 78');
});

test('a refused national number is saved once its country is chosen', async ({ phone, page }) => {
  await phone.signIn();
  await fillFirstClient(phone, '06 12 34 56 78');
  await phone.pressButton('Save client');
  await expect(phone.getText('This isn’t a valid number.')).toBeVisible();

  await phone.pressButton(/^Country/);
  await page.getByRole('searchbox').fill('fran');
  await page.getByRole('radio', { name: 'France +33' }).click();
  await saveAndListClients(phone);
  await phone.pressButton(/^Marie Roy/);

  await expect(phone.getText('+33 6 12 34 56 78')).toBeVisible();
});

test('the return key moves from the owner name to the phone', async ({ phone }) => {
  await phone.signIn();
  await phone.pressButton('Add your first client');

  await getField(phone, 'Owner name').press('Enter');

  await expect(getField(phone, 'Phone')).toBeFocused();
});

for (const searchText of ['LEFEVRE', ' praline ']) {
  test(`a search for "${searchText}" ignores case and accents`, async ({ phone, page }) => {
    await phone.signIn({
      clients: [{}, { ownerName: 'Chloé Lefèvre', pets: [{ name: 'Praliné' }] }],
    });
    await phone.openTab('Clients');

    await page.getByRole('searchbox').fill(searchText);

    await expect(phone.getButton(/^Marie Roy/)).toBeHidden();
    await expect(phone.getButton(/^Chloé Lefèvre/)).toBeVisible();
  });
}

test('deleting a client removes its stay from Today', async ({ phone }) => {
  await phone.signIn({ clients: [{ stays: [{ visits: [{ photos: ['miso-1'] }] }] }] });
  await deleteClient(phone, 'Marie Roy');
  await phone.openTab('Today');

  await expect(phone.getButton('Add your first client')).toBeVisible();
  await expect(phone.getText('Miso')).toBeHidden();
});
