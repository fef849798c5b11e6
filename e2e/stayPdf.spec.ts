import type { ClientSeed } from '@dev/data/seedTypes';

import type { Phone } from './support/Phone';
import { expect, test } from './support/fixtures';
import { openSeededStay } from './support/reportCards';
import {
  createDailyVisits,
  createDensestClient,
  createTypicalClient,
  createTypicalVisit,
  createWidestClient,
  TYPICAL_NOTES,
} from './support/reportSeeds';
import { printExportedHtml, readPageTexts } from './support/stayPdfs';

async function exportPageTexts(phone: Phone, client: ClientSeed): Promise<string[]> {
  await openSeededStay(phone, client);
  await phone.setOutcomes({ network: 'offline' });
  await phone.pressButton('Export PDF');
  return readPageTexts(await printExportedHtml(phone));
}

test('acceptance 11: four visits print as a cover and one page each', async ({ phone }) => {
  const [cover, ...visitPages] = await exportPageTexts(
    phone,
    createTypicalClient(createDailyVisits('en', [3, 0, 6, 1]))
  );

  expect(cover).toMatch(/Happy Tails Pet Care.*Miso & Pixel.*Marie Roy.*DATES/);
  expect(cover).toMatch(/(7:02 – 7:34 AM 32 min.*){4}Total 4 visits 2 h 8 min/);
  expect(visitPages).toEqual(
    [1, 2, 3, 4].map((number) =>
      expect.stringMatching(
        `Visit ${number} of 4.*7:02 – 7:34 AM.*Rue Fabre.*Fed.*${TYPICAL_NOTES.en}`
      )
    )
  );
});

test('the PDF reaches the share sheet under the names of the pets and the dates', async ({
  phone,
}) => {
  await openSeededStay(phone, createTypicalClient([createTypicalVisit('en')]));

  await phone.pressButton('Export PDF');

  const { file } = await phone.waitForEvent('file_shared');
  expect(file.fileName).toMatch(/^Miso-Pixel(_\d{4}-\d\d-\d\d){2}\.pdf$/);
});

test('the PDF is in the language of the client', async ({ phone }) => {
  const pages = await exportPageTexts(
    phone,
    createTypicalClient([createTypicalVisit('es')], { lang: 'es' })
  );

  expect(pages).toEqual([
    expect.stringContaining('Resumen de visitas'),
    expect.stringMatching(/Visita 1 de 1.*Agua fresca/),
  ]);
});

test('markup in a note prints as text', async ({ phone }) => {
  const note = '<script>alert("x")</script> <b>bold</b> &amp; </head>';

  const [, visitPage] = await exportPageTexts(
    phone,
    createTypicalClient([createTypicalVisit('en', { note })])
  );

  expect(visitPage).toContain(note);
});

test('the fullest visit fits one Letter page', async ({ phone }) => {
  const pages = await exportPageTexts(phone, createDensestClient());

  expect(pages.at(-1)).toMatch(/Visite 1 sur 1.*(Non donné.*){8}À bientôt$/);
});

test('the fullest visit fits one page when every field is made of the widest letter', async ({
  phone,
}) => {
  const pages = await exportPageTexts(phone, createWidestClient());

  expect(pages.at(-1)).toMatch(/Visite 1 sur 1.*NOTE [W ]+0$/);
});
