import { createPhoneWithStay } from '@dev/testing/createPhoneWithStay';
import { launchApp } from '@dev/testing/launchApp';
import { pressButton } from '@dev/testing/pressButton';
import { act, screen, waitFor } from '@testing-library/react-native';

import { refreshAccount } from '@/services/account/accountService';
import { TimeoutError } from '@/services/runWithTimeout';

const openExport = (phone) =>
  launchApp(phone, { name: 'StayPdf', params: { stayId: phone.stayId } });
const listSharedFileNames = (phone) =>
  phone.device.listEvents('file_shared').map(({ file }) => file.fileName);

it('explains that a stay without a finished visit has no PDF', async () => {
  await openExport(await createPhoneWithStay({ visits: [{ status: 'in_progress' }] }));

  expect(await screen.findByText('No finished visit yet')).toBeOnTheScreen();
});

it('exports on the Free plan', async () => {
  const phone = await createPhoneWithStay({ visits: [{}] });
  phone.server.account.plan = 'free';
  await refreshAccount(phone.scope);

  await openExport(phone);

  expect(await screen.findByText('Your PDF is ready')).toBeOnTheScreen();
});

it('says that a visit in progress is omitted', async () => {
  await openExport(await createPhoneWithStay({ visits: [{}, { status: 'in_progress' }] }));

  expect(await screen.findByText('The visit in progress isn’t included.')).toBeOnTheScreen();
});

it('shares the PDF again without printing it again', async () => {
  const phone = await createPhoneWithStay({ visits: [{}] });
  await openExport(phone);
  await screen.findByRole('button', { name: 'Share PDF', busy: false });

  await pressButton('Share PDF');

  await waitFor(() => expect(listSharedFileNames(phone)).toHaveLength(2));
  expect(phone.device.listEvents('pdf_printed')).toHaveLength(1);
});

it('reports a missing photo file and still exports', async () => {
  const phone = await createPhoneWithStay({
    visits: [{ photos: ['miso-1', 'miso-2'], hasMissingPhoto: true }],
  });

  await openExport(phone);

  expect(
    await screen.findByText('1 photo can’t be opened and isn’t in the PDF.')
  ).toBeOnTheScreen();
  expect(screen.getByText('Your PDF is ready')).toBeOnTheScreen();
});

it('shares nothing when it is cancelled during printing', async () => {
  const phone = await createPhoneWithStay({ visits: [{}] });
  let finishPrinting;
  phone.dependencies.pdfPrinter.printToFile = () =>
    new Promise((resolve) => (finishPrinting = resolve));
  await openExport(phone);

  await pressButton('Cancel');
  await act(async () => finishPrinting('file:///cache/stay.pdf'));

  expect(listSharedFileNames(phone)).toEqual([]);
});

it.each([
  [new Error('Disk full'), /free storage/],
  [new TimeoutError('timeoutMs=1'), /took too long/],
])('recovers from %s on retry', async (error, expectedMessage) => {
  const phone = await createPhoneWithStay({ visits: [{}] });
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  jest.spyOn(phone.dependencies.pdfPrinter, 'printToFile').mockRejectedValueOnce(error);
  await openExport(phone);
  await screen.findByText(expectedMessage);

  await pressButton('Try again');

  expect(await screen.findByText('Your PDF is ready')).toBeOnTheScreen();
});

it('exports only the chosen part of a stay with more than 260 photos', async () => {
  const phone = await createPhoneWithStay({
    visits: Array.from({ length: 45 }, (_, index) => ({
      start: [index - 45, 8, 0],
      isCardSent: true,
      photos: Array(6).fill('miso-1'),
    })),
  });
  await openExport(phone);

  await pressButton('Export part 2 of 2');

  await waitFor(() =>
    expect(listSharedFileNames(phone)).toEqual(['Miso_2027-01-10_2027-01-11.pdf'])
  );
});
