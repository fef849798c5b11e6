import { createMemoryImage } from '@dev/fakes/memoryImages';
import { createPhoneWithStay } from '@dev/testing/createPhoneWithStay';

import { exportStayPdf } from './exportStayPdf';

import { sitters } from '@/database/schema/sitters';
import { TimeoutError } from '@/services/runWithTimeout';

const TWO_PHOTOS = { photos: ['miso-1', 'miso-2'] };

function exportPdf({ scope, stayId }, options = {}) {
  return exportStayPdf(scope, {
    stayId,
    partIndex: 0,
    signal: new AbortController().signal,
    onProgress: () => {},
    ...options,
  });
}

async function exportHtml(phone, options) {
  await exportPdf(phone, options);
  return phone.device.listEvents('pdf_printed').at(-1).html;
}

afterEach(() => {
  jest.useRealTimers();
});

describe('document', () => {
  it('omits a visit in progress', async () => {
    const phone = await createPhoneWithStay({
      visits: [{}, { status: 'in_progress', note: 'Unfinished' }],
    });

    expect(await exportHtml(phone)).not.toContain('Unfinished');
  });

  it('totals the durations', async () => {
    const phone = await createPhoneWithStay({
      visits: [{ durationMinutes: 45 }, { durationMinutes: 32 }],
    });

    expect(await exportHtml(phone)).toContain('1 h 17 min');
  });

  it.each([
    ['Needs your attention', { needsAttention: true }],
    ['Miso · Insulin, 2 units · Not given', { medicationOutcome: 'not_given' }],
    ['End time entered by the sitter', { timeSource: 'manual' }],
  ])('prints "%s"', async (expectedText, visit) => {
    const phone = await createPhoneWithStay({ visits: [visit] }, { pets: [{ medications: [{}] }] });

    expect(await exportHtml(phone)).toContain(expectedText);
  });

  it('escapes markup in every field', async () => {
    const text = '"><x-field>';
    const phone = await createPhoneWithStay(
      {
        visits: [
          { note: text, placeLabel: text, tasks: [`custom:${text}`], medicationOutcome: 'given' },
        ],
      },
      { ownerName: text, pets: [{ name: text, medications: [{ name: text, dose: text }] }] }
    );
    phone.scope.database.update(sitters).set({ businessName: text }).run();

    expect(await exportHtml(phone)).not.toContain('<x-field');
  });

  it('embeds the logo once for all pages', async () => {
    const phone = await createPhoneWithStay({ visits: [{}, {}] });
    const logo = createMemoryImage(phone.fileStorage, { width: 512, height: 128 });
    await phone.fileStorage.storeFile(logo.uri, 'logo.png');
    phone.scope.database.update(sitters).set({ logoUri: 'logo.png' }).run();

    expect((await exportHtml(phone)).match(/data:image\/png/g)).toHaveLength(1);
  });

  it.each([
    ['US', 612],
    ['CA', 612],
    ['MX', 612],
    ['FR', 595],
    [null, 595],
  ])('in region %s is %i pt wide', async (regionCode, expectedWidth) => {
    const phone = await createPhoneWithStay({ visits: [{}] });
    phone.scope.deviceLocale.getRegionCode = () => regionCode;

    await exportPdf(phone);

    expect(phone.device.listEvents('pdf_printed')[0].layout.widthPt).toBe(expectedWidth);
  });

  it('continues the visit numbers in a later part', async () => {
    const phone = await createPhoneWithStay({
      visits: Array.from({ length: 45 }, (_, index) => ({
        start: [index - 45, 8, 0],
        photos: Array(6).fill('miso-1'),
      })),
    });

    const html = await exportHtml(phone, { partIndex: 1 });

    expect(html.match(/Visit \d+ of \d+/g)).toEqual(['Visit 44 of 45', 'Visit 45 of 45']);
  });
});

describe('photos', () => {
  it('are embedded as 640 px copies', async () => {
    const phone = await createPhoneWithStay({ visits: [TWO_PHOTOS] });

    const [, base64] = (await exportHtml(phone)).match(/image\/jpeg;base64,([^"]+)/);

    expect(JSON.parse(Buffer.from(base64, 'base64'))).toEqual({ width: 640, height: 480 });
  });

  it('report their progress one at a time', async () => {
    const phone = await createPhoneWithStay({ visits: [TWO_PHOTOS] });
    const preparedCounts = [];

    await exportPdf(phone, {
      onProgress: (progress) => preparedCounts.push(progress.preparedPhotoCount),
    });

    expect(preparedCounts).toEqual([0, 1, 2]);
  });

  it('leave no temporary copy', async () => {
    const phone = await createPhoneWithStay({ visits: [TWO_PHOTOS] });

    const { file } = await exportPdf(phone);

    expect(phone.fileStorage.listTemporaryFiles()).toEqual([file.uri]);
  });

  it('are counted as missing when they cannot be decoded', async () => {
    const phone = await createPhoneWithStay({ visits: [TWO_PHOTOS] });
    await phone.fileStorage.writeFile(phone.visits[0].photos[0].localUri, Buffer.from('truncated'));
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});

    expect((await exportPdf(phone)).missingPhotoCount).toBe(1);
  });

  it('keep the HTML under 15 MB when 260 of them compress poorly', async () => {
    const phone = await createPhoneWithStay({
      visits: Array(52).fill({ photos: Array(5).fill('miso-1') }),
    });
    phone.scope.imageProcessor.encodeImage = async (_uri, { quality }) => ({
      uri: phone.fileStorage.createTemporaryFile('x'.repeat(quality * 145_000)),
      width: 640,
      height: 480,
    });

    expect((await exportHtml(phone)).length).toBeLessThan(15_000_000);
  });
});

describe('printing', () => {
  it('does not start after a cancellation', async () => {
    const phone = await createPhoneWithStay({ visits: [TWO_PHOTOS] });
    const controller = new AbortController();

    await exportPdf(phone, { signal: controller.signal, onProgress: () => controller.abort() });

    expect(phone.device.listEvents('pdf_printed')).toEqual([]);
  });

  it('times out after two minutes', async () => {
    const phone = await createPhoneWithStay({ visits: [{}] });
    phone.device.setOutcomes({ pdfPrinting: 'timeout' });
    jest.useFakeTimers();

    const outcome = exportPdf(phone).catch((error) => error);
    await jest.advanceTimersByTimeAsync(120_000);

    expect(await outcome).toBeInstanceOf(TimeoutError);
  });

  it('runs one job at a time', async () => {
    const phone = await createPhoneWithStay({ visits: [{}] });
    phone.device.setOutcomes({ pdfPrinting: 'timeout' });
    const printToFile = jest.spyOn(phone.scope.pdfPrinter, 'printToFile');
    jest.useFakeTimers();

    void exportPdf(phone);
    void exportPdf(phone);
    await jest.advanceTimersByTimeAsync(1000);

    expect(printToFile).toHaveBeenCalledTimes(1);
  });
});
