import { getAccountDirectory, type AccountScope } from '../accountScope';

import { getSitter, updateSitter } from '@/database/queries/sitterQueries';
import type { BusinessProfileValues } from '@/domain/businessProfile';
import type { RelativePath } from '@/domain/types';
import type { ImageEncoding } from '@/platform/imageProcessor';

/** PNG keeps a transparent background. */
export const LOGO_ENCODING: ImageEncoding = { maxSidePx: 512, format: 'png', quality: 1 };

/** Each logo gets a new path, because images are cached by URI. */
export function createLogoPath({ sitterId, cryptography }: AccountScope): RelativePath {
  return `${getAccountDirectory(sitterId)}/logos/${cryptography.createUuid()}.png`;
}

/** Stores a copy, so that the form still has `temporaryUri` when the save fails. */
async function storeLogoCopy(scope: AccountScope, temporaryUri: string): Promise<RelativePath> {
  const copy = await scope.imageProcessor.encodeImage(temporaryUri, LOGO_ENCODING);
  const path = createLogoPath(scope);
  await scope.fileStorage.storeFile(copy.uri, path);
  return path;
}

/** Saves on the phone only. `syncAccount` uploads the change. */
export async function saveBusinessProfile(
  scope: AccountScope,
  { logoChange, ...profile }: BusinessProfileValues
): Promise<void> {
  const { database, fileStorage } = scope;
  if (!logoChange) return updateSitter(database, { ...profile, hasUnsyncedProfile: true });

  const logoUri = logoChange.temporaryUri && (await storeLogoCopy(scope, logoChange.temporaryUri));
  const previousLogoUri = getSitter(database).logoUri;
  updateSitter(database, { ...profile, logoUri, hasUnsyncedProfile: true, hasUnsyncedLogo: true });
  if (previousLogoUri) await fileStorage.deleteFile(previousLogoUri);
}

export function hasUnsyncedProfileChanges({ database }: AccountScope): boolean {
  const { hasUnsyncedProfile, hasUnsyncedLogo } = getSitter(database);
  return hasUnsyncedProfile || hasUnsyncedLogo;
}
