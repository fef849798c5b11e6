import { openVisitLog } from '@dev/testing/openVisitLog';
import { pressButton } from '@dev/testing/pressButton';
import { screen, userEvent } from '@testing-library/react-native';

async function openLastPhoto(photoCount: number) {
  const phone = await openVisitLog({ visit: { photos: Array(photoCount).fill('miso-1') } });
  await pressButton(`Photo ${photoCount} of ${photoCount}`);
  await screen.findByRole('heading', { name: `${photoCount} of ${photoCount}` });
  return { listPhotoIds: () => phone.readDetails().photos.map(({ id }) => id) };
}

it('shows the photo that is selected in the strip', async () => {
  await openLastPhoto(3);

  await userEvent.press(screen.getByRole('radio', { name: 'Photo 2 of 3' }));

  expect(screen.getByRole('heading', { name: '2 of 3' })).toBeOnTheScreen();
});

it('makes the visible photo the cover', async () => {
  const { listPhotoIds } = await openLastPhoto(2);
  const [firstId, secondId] = listPhotoIds();

  await pressButton('Make cover');

  await screen.findByRole('heading', { name: '1 of 2' });
  expect(listPhotoIds()).toEqual([secondId, firstId]);
});

it('deletes the visible photo after a confirmation', async () => {
  const { listPhotoIds } = await openLastPhoto(2);
  const [firstId] = listPhotoIds();

  await pressButton('Delete photo');
  await pressButton('Delete');

  await screen.findByRole('heading', { name: '1 of 1' });
  expect(listPhotoIds()).toEqual([firstId]);
});

it('returns to the log after the last photo is deleted', async () => {
  await openLastPhoto(1);

  await pressButton('Delete photo');
  await pressButton('Delete');

  expect(await screen.findByText('0 of 6')).toBeOnTheScreen();
});
