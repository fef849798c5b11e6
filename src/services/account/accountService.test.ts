import { createMemoryImage } from '@dev/fakes/memoryImages';
import { createSignedInPhone, type SignedInPhone } from '@dev/testing/createSignedInPhone';
import { deferResponse } from '@dev/testing/deferResponse';
import { restartSession } from '@dev/testing/restartSession';

import { refreshAccount, syncAccount } from './accountService';
import { hasUnsyncedProfileChanges, saveBusinessProfile } from './profileService';
import { completeSignIn } from '../sessionService';
import { readSitter } from '../sitterService';

import { getApiToken } from '@/api/apiClient';
import type { BusinessProfileValues } from '@/domain/businessProfile';

const LOGO_SIZE = { width: 300, height: 100 };
const LOGO_CONTENT = JSON.stringify(LOGO_SIZE);

let phone: SignedInPhone;

beforeEach(async () => {
  phone = await createSignedInPhone();
});

function saveProfile(changes: Partial<BusinessProfileValues>) {
  return saveBusinessProfile(phone.scope, {
    businessName: 'Local name',
    defaultLang: 'en',
    accentColor: 'pink',
    logoChange: null,
    ...changes,
  });
}

function pickLogo(size = LOGO_SIZE) {
  return { temporaryUri: createMemoryImage(phone.fileStorage, size).uri };
}

function setServerLogo(content: string | null) {
  phone.accountServer.logoContent = content;
  phone.server.account.logoVersion = content && `version of ${content}`;
}

function readLocalLogo() {
  const { logoUri } = readSitter(phone.scope);
  return logoUri && phone.fileStorage.readText(phone.fileStorage.getFileUri(logoUri));
}

async function syncWithEditDuring(route: string, changes: Partial<BusinessProfileValues>) {
  const { requestReceived, sendResponse } = deferResponse(phone.server, route);
  const sync = syncAccount(phone.scope);
  await requestReceived;
  await saveProfile(changes);
  sendResponse();
  await sync;
}

describe('token', () => {
  it('is replaced in the running client', async () => {
    await syncAccount(phone.scope);

    expect(getApiToken(phone.scope.apiClient)).toBe('token-1');
  });

  it('is replaced for the next launch', async () => {
    await syncAccount(phone.scope);

    expect(getApiToken((await restartSession(phone))!.apiClient)).toBe('token-1');
  });
});

describe('plan', () => {
  it('follows a refund on the server', async () => {
    phone.server.account.plan = 'free';

    await refreshAccount(phone.scope);

    expect(readSitter(phone.scope).plan).toBe('free');
  });

  it('is kept while the server is unreachable', async () => {
    phone.device.setOutcomes({ network: 'offline' });

    await expect(refreshAccount(phone.scope)).rejects.toMatchObject({ status: null });

    expect(readSitter(phone.scope).plan).toBe('pro_lifetime');
  });
});

describe('profile', () => {
  it('uploads an edit made offline after the phone reconnects', async () => {
    phone.device.setOutcomes({ network: 'offline' });
    await saveProfile({ defaultLang: 'fr', accentColor: 'blue' });
    await expect(syncAccount(phone.scope)).rejects.toMatchObject({ status: null });

    phone.device.setOutcomes({ network: 'online' });
    await syncAccount(phone.scope);

    expect(phone.server.account).toMatchObject({
      businessName: 'Local name',
      defaultLang: 'fr',
      accentColor: 'blue',
    });
    expect(hasUnsyncedProfileChanges(phone.scope)).toBe(false);
  });

  it('takes an edit made on another phone', async () => {
    phone.server.account.businessName = 'Server name';

    await syncAccount(phone.scope);

    expect(readSitter(phone.scope).businessName).toBe('Server name');
  });

  it('keeps an unsynced edit through a new sign-in', async () => {
    await saveProfile({});

    const scope = await completeSignIn(phone.dependencies, {
      token: 'token',
      account: phone.server.account,
    });

    expect(readSitter(scope).businessName).toBe('Local name');
  });

  it.each(['POST /auth/refresh', 'PUT /account'])(
    'uploads an edit saved during %s',
    async (route) => {
      await saveProfile({ businessName: 'First edit' });
      await syncWithEditDuring(route, { businessName: 'Second edit' });

      await syncAccount(phone.scope);

      expect(phone.server.account.businessName).toBe('Second edit');
    }
  );
});

describe('logo', () => {
  it('is stored as a PNG', async () => {
    const encodeImage = jest.spyOn(phone.dependencies.imageProcessor, 'encodeImage');

    await saveProfile({ logoChange: pickLogo() });

    expect(encodeImage.mock.lastCall?.[1].format).toBe('png');
  });

  it('leaves no file behind when it is replaced', async () => {
    await saveProfile({ logoChange: pickLogo() });
    await saveProfile({ logoChange: pickLogo() });

    expect(phone.fileStorage.listAllFiles()).toEqual([readSitter(phone.scope).logoUri]);
  });

  it('can be saved again after a full disk', async () => {
    const logoChange = pickLogo();
    phone.device.setOutcomes({ storage: 'full' });
    await expect(saveProfile({ logoChange })).rejects.toThrow('storage=full');

    phone.device.setOutcomes({ storage: 'available' });
    await saveProfile({ logoChange });

    expect(readLocalLogo()).toBe(LOGO_CONTENT);
  });

  it('is downloaded to a new phone', async () => {
    setServerLogo('server logo');

    await syncAccount(phone.scope);

    expect(readLocalLogo()).toBe('server logo');
  });

  it('is not replaced by a download that was already running', async () => {
    setServerLogo('server logo');

    await syncWithEditDuring('GET /account/logo', { logoChange: pickLogo() });

    expect(readLocalLogo()).toBe(LOGO_CONTENT);
  });

  it('is uploaded when it was saved during the upload of the previous one', async () => {
    await saveProfile({ logoChange: pickLogo({ width: 1, height: 1 }) });
    await syncWithEditDuring('PUT /account/logo', { logoChange: pickLogo() });

    await syncAccount(phone.scope);

    expect(phone.accountServer.logoContent).toBe(LOGO_CONTENT);
  });

  describe('once uploaded', () => {
    beforeEach(async () => {
      await saveProfile({ logoChange: pickLogo() });
      await syncAccount(phone.scope);
    });

    it('is not transferred again', async () => {
      phone.server.requests.length = 0;

      await syncAccount(phone.scope);

      expect(phone.server.requests).toMatchObject([{ route: 'POST /auth/refresh' }]);
    });

    it('is removed from the server after its removal on the phone', async () => {
      await saveProfile({ logoChange: { temporaryUri: null } });

      await syncAccount(phone.scope);

      expect(phone.accountServer.logoContent).toBeNull();
    });

    it('is removed from the phone after its removal on the server', async () => {
      setServerLogo(null);

      await syncAccount(phone.scope);

      expect(readLocalLogo()).toBeNull();
    });

    it('is downloaded again when a restored backup lacks its file', async () => {
      await phone.fileStorage.deleteDirectory('accounts');

      await syncAccount(phone.scope);

      expect(readLocalLogo()).toBe(LOGO_CONTENT);
    });
  });
});
