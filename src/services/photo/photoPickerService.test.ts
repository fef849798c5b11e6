import { createPhoneWithVisit } from '@dev/testing/createPhoneWithVisit';

import { findPendingPhotos, openPhotoPicker } from './photoPickerService';

it('limits the selection to the free photo slots', async () => {
  const { scope, visitId, photoPicker } = await createPhoneWithVisit({
    visit: { photos: ['miso-1', 'miso-2'] },
  });
  const pickPhotos = jest.spyOn(photoPicker, 'pickPhotos');

  await openPhotoPicker(scope, { source: 'library', visitId });

  expect(pickPhotos).toHaveBeenCalledWith(4);
});

it('reports a camera that cannot open', async () => {
  const { scope, visitId, photoPicker } = await createPhoneWithVisit();
  jest.spyOn(console, 'warn').mockImplementation();
  jest.spyOn(photoPicker, 'takePhoto').mockRejectedValue(new Error('No camera'));

  expect(await openPhotoPicker(scope, { source: 'camera', visitId })).toEqual({
    status: 'unavailable',
  });
});

it('does not assign a pending logo photo to the last visit', async () => {
  const { scope, visitId, photoPicker } = await createPhoneWithVisit();
  await openPhotoPicker(scope, { source: 'camera', visitId });
  await openPhotoPicker(scope, { source: 'camera', visitId: null });
  photoPicker.pendingSelection = [{ width: 800, height: 600 }];

  expect(await findPendingPhotos(scope)).toBeNull();
});
