import { DEMO_LOGO } from '../support/demoFiles';
import { openSeededStay } from '../support/reportCards';
import {
  createDailyVisits,
  createDensestClient,
  createTypicalClient,
  createTypicalVisit,
  LONGEST_BUSINESS_NAME,
} from '../support/reportSeeds';
import { saveOutputFile } from '../support/saveOutputFile';
import { test } from '../support/screenshotFixtures';
import { printExportedHtml, renderPages } from '../support/stayPdfs';

const DOCUMENT_CASES = [
  {
    name: 'en-letter',
    locale: 'en-US',
    client: createTypicalClient(createDailyVisits('en', [3, 6, 1])),
    branding: { logo: DEMO_LOGO },
  },
  {
    name: 'es-a4',
    locale: 'en-GB',
    client: createTypicalClient(createDailyVisits('es', [2, 5, 0]), { lang: 'es' }),
    branding: { accentColor: 'blue' },
  },
  {
    name: 'fr-densest',
    locale: 'en-US',
    client: createDensestClient(),
    branding: { accentColor: 'green', businessName: LONGEST_BUSINESS_NAME },
  },
] as const;

test('PDF export', async ({ phone, t, usesLongestContent, saveScreenshot }) => {
  const client = usesLongestContent
    ? createDensestClient({ hasMissingPhoto: true })
    : createTypicalClient([createTypicalVisit('en')]);
  await openSeededStay(phone, client, {}, t);

  await phone.setOutcomes({ pdfPrinting: 'failure' });
  await phone.pressButton(t('stays.exportPdf'));
  await phone.getButton(t('common.retry')).waitFor();
  await saveScreenshot('pdf-failed');

  await phone.setOutcomes({ pdfPrinting: 'success' });
  await phone.pressButton(t('common.retry'));
  await phone.pressButton('Return to Visitail');
  await saveScreenshot('pdf-ready');

  await phone.setOutcomes({ pdfPrinting: 'timeout' });
  await phone.pressButton(t('common.done'));
  await phone.pressButton(t('stays.exportPdf'));
  await saveScreenshot('pdf-progress');
});

test('PDF parts', async ({ phone, t, saveScreenshot }) => {
  test.slow();
  await openSeededStay(
    phone,
    createTypicalClient(createDailyVisits('en', Array(45).fill(6))),
    {},
    t
  );
  await phone.pressButton(t('stays.exportPdf'));
  await phone.pressButton(t('pdf.exportPart', { number: 2, total: 2 }));
  await phone.pressButton('Return to Visitail');
  await phone.pressButton(t('pdf.backToParts'));
  await saveScreenshot('pdf-parts');
});

for (const { name, locale, client, branding } of DOCUMENT_CASES) {
  test.describe(name, () => {
    test.use({ locale });

    test('PDF pages', async ({ phone }, { project }) => {
      test.skip(project.name !== 'light', 'A PDF is the same in every project');
      await openSeededStay(phone, client, branding);
      await phone.pressButton('Export PDF');

      for (const printBackground of [true, false]) {
        const pages = await renderPages(await printExportedHtml(phone, printBackground));
        const prefix = printBackground ? name : `${name}-no-backgrounds`;
        pages.forEach((image, index) => saveOutputFile(`pdf/${prefix}-${index + 1}.png`, image));
      }
    });
  });
}
