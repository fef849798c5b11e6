import { createPhoneWithVisit } from '@dev/testing/createPhoneWithVisit';
import { launchApp } from '@dev/testing/launchApp';
import { openVisitLog } from '@dev/testing/openVisitLog';
import { pressButton } from '@dev/testing/pressButton';
import { act, screen, waitFor } from '@testing-library/react-native';

import { insertOrphanFiles } from '@/database/queries/orphanFileQueries';

it('replaces the coordinates with a place label on reconnect', async () => {
  const phone = await createPhoneWithVisit({ visit: { placeLabel: null } });
  phone.device.setOutcomes({ network: 'offline' });
  await launchApp(phone, { name: 'VisitLog', params: { visitId: phone.visitId } });
  await screen.findByText('45.5347, -73.5850');

  await act(async () => phone.device.setOutcomes({ network: 'online' }));

  expect(await screen.findByText('Rue Fabre, Montréal')).toBeOnTheScreen();
});

it('imports the photo of a camera during which Android destroyed the activity', async () => {
  const phone = await openVisitLog();
  phone.photoPicker.takePhoto = () => new Promise(() => {});
  await pressButton('Camera');
  phone.photoPicker.pendingSelection = [{ width: 4000, height: 3000 }];

  await launchApp(phone, { name: 'VisitLog', params: { visitId: phone.visitId } });

  expect(await screen.findByRole('button', { name: 'Photo 1 of 1' })).toBeOnTheScreen();
});

it('deletes orphan files at launch', async () => {
  const phone = await createPhoneWithVisit();
  await phone.fileStorage.writeFile('orphan.jpg', new Uint8Array());
  insertOrphanFiles(phone.scope.database, ['orphan.jpg']);

  await launchApp(phone);

  await waitFor(() => expect(phone.fileStorage.listAllFiles()).toEqual([]));
});
