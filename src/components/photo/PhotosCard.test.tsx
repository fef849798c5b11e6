import type { PhoneWithVisit } from '@dev/testing/createPhoneWithVisit';
import { openVisitLog, pressFinishVisit } from '@dev/testing/openVisitLog';
import { pressButton } from '@dev/testing/pressButton';
import { act, screen } from '@testing-library/react-native';

const LANDSCAPE = { width: 4000, height: 3000 };
const PORTRAIT = { width: 3000, height: 4000 };

function pauseEncoding({ scope: { imageProcessor } }: PhoneWithVisit) {
  const { encodeImage } = imageProcessor;
  let resumeEncoding = () => {};
  const resumption = new Promise<void>((resolve) => (resumeEncoding = resolve));
  const encodeSpy = jest
    .spyOn(imageProcessor, 'encodeImage')
    .mockImplementation((...input) => resumption.then(() => encodeImage(...input)));
  return { encodeSpy, resumeEncoding };
}

it('imports the readable photos of a selection in order, and reports the other', async () => {
  const phone = await openVisitLog();
  phone.photoPicker.selection = [LANDSCAPE, 'unreadable', PORTRAIT];

  await pressButton('Library');

  expect(await screen.findByText(/Couldn’t read 1 photo/)).toBeOnTheScreen();
  expect(phone.readDetails().photos.map(({ width }) => width)).toEqual([1600, 1200]);
});

it('decodes one photo at a time', async () => {
  const phone = await openVisitLog();
  const { encodeSpy } = pauseEncoding(phone);
  phone.photoPicker.selection = [LANDSCAPE, PORTRAIT];

  await pressButton('Library');

  expect(await screen.findAllByLabelText('Adding photo')).toHaveLength(2);
  expect(encodeSpy).toHaveBeenCalledTimes(1);
});

it('finishes the visit only after the import in progress', async () => {
  const phone = await openVisitLog();
  const { resumeEncoding } = pauseEncoding(phone);
  await pressButton('Camera');

  await pressFinishVisit();
  expect(phone.readDetails().visit.status).toBe('in_progress');
  await act(async () => resumeEncoding());

  expect(await screen.findByRole('button', { name: 'Edit visit' })).toBeOnTheScreen();
});

it('explains the limit instead of taking a seventh photo', async () => {
  await openVisitLog({ visit: { photos: Array(6).fill('miso-1') } });

  await pressButton('Camera');

  expect(await screen.findByText(/up to 6 photos/)).toBeOnTheScreen();
});

it.each(['Camera', 'Library'])('links to the system settings when %s is denied', async (name) => {
  const phone = await openVisitLog();
  phone.device.setOutcomes({ photoAccess: 'denied' });

  await pressButton(name);
  await pressButton('Open settings');

  expect(phone.device.listEvents('system_settings_opened')).toHaveLength(1);
});

it('reports a photo that could not be stored', async () => {
  const phone = await openVisitLog();
  jest.spyOn(phone.fileStorage, 'storeFile').mockRejectedValue(new Error('ENOSPC'));

  await pressButton('Camera');

  expect(await screen.findByText(/Couldn’t save/)).toBeOnTheScreen();
});
