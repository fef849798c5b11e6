import { shallow } from 'zustand/shallow';

import { createLogoPath } from './profileService';
import type { AccountScope } from '../accountScope';

import {
  deleteLogo,
  getLogo,
  updateAccount,
  uploadLogo,
  type BusinessProfile,
} from '@/api/generated';
import { createUploadOptions } from '@/api/uploadOptions';
import { getSitter, updateSitter } from '@/database/queries/sitterQueries';
import type { RelativePath } from '@/domain/types';
import { isActiveScope } from '@/store/sessionStore';

function readProfile({ database }: AccountScope): BusinessProfile {
  const { businessName, defaultLang, accentColor } = getSitter(database);
  return { businessName, defaultLang, accentColor };
}

/** An edit saved during the request stays unsynced. */
export async function uploadProfileChange(scope: AccountScope): Promise<void> {
  if (!isActiveScope(scope) || !getSitter(scope.database).hasUnsyncedProfile) return;

  const profile = readProfile(scope);
  await updateAccount({ client: scope.apiClient, body: profile });
  if (isActiveScope(scope) && shallow(profile, readProfile(scope))) {
    updateSitter(scope.database, { hasUnsyncedProfile: false });
  }
}

async function uploadLogoChange(scope: AccountScope, logoUri: RelativePath | null): Promise<void> {
  const { apiClient: client, database, fileStorage } = scope;
  const formData = logoUri && (await fileStorage.createUploadBody(logoUri, 'image/png'));
  const { data: account } = formData
    ? await uploadLogo({ client, ...createUploadOptions(formData) })
    : await deleteLogo({ client });

  if (isActiveScope(scope) && getSitter(database).logoUri === logoUri) {
    updateSitter(database, { hasUnsyncedLogo: false, logoVersion: account.logoVersion });
  }
}

async function fetchLogoContent({ apiClient }: AccountScope): Promise<Uint8Array<ArrayBuffer>> {
  // React Native's Blob, the generated default, cannot be read as bytes.
  const { data } = await getLogo({ client: apiClient, responseType: 'arraybuffer' });
  if (!(data instanceof ArrayBuffer)) throw new Error('getLogo did not return an ArrayBuffer');
  return new Uint8Array(data);
}

/** A null `logoVersion` removes the phone's logo. A logo saved during the download is kept. */
async function downloadLogo(scope: AccountScope, logoVersion: string | null): Promise<void> {
  const { database, fileStorage } = scope;
  let logoUri: RelativePath | null = null;
  if (logoVersion !== null) {
    const content = await fetchLogoContent(scope);
    if (!isActiveScope(scope)) return;
    logoUri = createLogoPath(scope);
    await fileStorage.writeFile(logoUri, content);
  }

  const sitter = getSitter(database);
  if (!sitter.hasUnsyncedLogo) updateSitter(database, { logoUri, logoVersion });
  const unusedLogoUri = sitter.hasUnsyncedLogo ? logoUri : sitter.logoUri;
  if (unusedLogoUri) await fileStorage.deleteFile(unusedLogoUri);
}

export async function syncLogo(
  scope: AccountScope,
  serverLogoVersion: string | null
): Promise<void> {
  if (!isActiveScope(scope)) return;
  const { logoUri, logoVersion, hasUnsyncedLogo } = getSitter(scope.database);

  // Android's cloud backup restores the database without its files.
  if (logoUri && !scope.fileStorage.hasFile(logoUri)) {
    updateSitter(scope.database, { logoUri: null, logoVersion: null, hasUnsyncedLogo: false });
    await downloadLogo(scope, serverLogoVersion);
  } else if (hasUnsyncedLogo) {
    await uploadLogoChange(scope, logoUri);
  } else if (logoVersion !== serverLogoVersion) {
    await downloadLogo(scope, serverLogoVersion);
  }
}
