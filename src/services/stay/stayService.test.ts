import { seedClient } from '@dev/data/seedClient';
import { createSignedInPhone, type SignedInPhone } from '@dev/testing/createSignedInPhone';
import { TEST_START_TIME } from '@dev/testing/createTestPhone';

import { deleteStay, endStay, saveStay } from './stayService';

import { listOrphanFiles } from '@/database/queries/orphanFileQueries';
import { findStay, listClientStays } from '@/database/queries/stayQueries';
import { findVisit } from '@/database/queries/visitQueries';
import type { StayFormValues } from '@/domain/stayForm';
import type { Stay } from '@/domain/types';

let phone: SignedInPhone;
let stay: Stay;

beforeEach(async () => {
  phone = await createSignedInPhone();
  const { stays } = await seedClient(phone.scope, {
    stays: [{ dayOffsets: [-2, 5], visits: [{ id: 'visit', photos: ['miso-1'] }] }],
  });
  stay = stays[0]!;
});

function saveChanges(
  changes: Partial<StayFormValues>,
  { stayId = stay.id, isExtension = false } = {}
) {
  saveStay(phone.scope, {
    stayId,
    clientId: stay.clientId,
    values: { ...stay, ...changes },
    isExtension,
  });
  return findStay(phone.scope.database, stayId);
}

describe('saveStay', () => {
  it('schedules the end at 23:59 on the end date', () => {
    expect(saveChanges({ endDate: '2027-01-20' })?.scheduledEndAt).toBe(
      Date.parse('2027-01-20T23:59')
    );
  });

  it('creates one stay when the same form is saved twice', () => {
    saveChanges({}, { stayId: 'new' });
    saveChanges({}, { stayId: 'new' });

    expect(listClientStays(phone.scope.database, stay.clientId)).toHaveLength(2);
  });

  it('keeps the visits of an edited stay', () => {
    saveChanges({ visitsPerDay: 3 });

    expect(findVisit(phone.scope.database, 'visit')).not.toBeNull();
  });

  it('reopens an ended stay whose end date moves later', () => {
    endStay(phone.scope, stay.id);

    expect(saveChanges({ endDate: '2027-01-18' })?.endedAt).toBeNull();
  });

  it('reopens an ended stay on an extension with the same end date', () => {
    endStay(phone.scope, stay.id);

    expect(saveChanges({}, { isExtension: true })?.endedAt).toBeNull();
  });

  it('keeps a stay ended when it is shortened', () => {
    endStay(phone.scope, stay.id);

    expect(saveChanges({ endDate: '2027-01-12' })?.endedAt).toBe(TEST_START_TIME);
  });
});

describe('deleteStay', () => {
  it('removes its visits', async () => {
    await deleteStay(phone.scope, stay.id);

    expect(findVisit(phone.scope.database, 'visit')).toBeNull();
  });

  it('removes only its own photo files', async () => {
    const expectedFiles = phone.fileStorage.listAllFiles();
    await seedClient(phone.scope, {
      stays: [{ id: 'deleted', visits: [{ photos: ['bruno-1'] }] }],
    });

    await deleteStay(phone.scope, 'deleted');

    expect(phone.fileStorage.listAllFiles()).toEqual(expectedFiles);
  });

  it('lists its files for the next launch when the app is killed before removing them', () => {
    jest.spyOn(phone.fileStorage, 'deleteFile').mockReturnValue(new Promise(() => {}));

    void deleteStay(phone.scope, stay.id);

    expect(listOrphanFiles(phone.scope.database)).toHaveLength(2);
  });
});
