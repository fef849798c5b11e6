import { useEffect } from 'react';

import { usePhotoImport } from '@/hooks/photo/usePhotoImport';
import { useAccountMutation } from '@/hooks/useAccountMutation';
import { useResumeEffect } from '@/hooks/useResumeEffect';
import { deleteUnusedFiles } from '@/services/photo/orphanFileService';
import { findPendingPhotos } from '@/services/photo/photoPickerService';
import { geocodePendingVisits } from '@/services/visit/locationService';

/** A pending photo is a temporary file. The shared scope imports it before the cleanup runs. */
const FILE_RECOVERY_OPTIONS = { scope: { id: 'fileRecovery' }, meta: { skipsRefetch: true } };
const GEOCODING_OPTIONS = { scope: { id: 'geocoding' } };

/** Completes what an offline start, a killed app or a destroyed Android activity interrupted. */
export function useVisitRecovery(): void {
  const importPhotos = usePhotoImport();
  const { mutate: recoverPhotos } = useAccountMutation(async (scope) => {
    const pending = await findPendingPhotos(scope);
    if (pending) await importPhotos(pending.visitId, pending.temporaryUris);
  }, FILE_RECOVERY_OPTIONS);
  const { mutate: deleteFiles } = useAccountMutation(deleteUnusedFiles, FILE_RECOVERY_OPTIONS);
  const { mutate: geocodeVisits } = useAccountMutation(geocodePendingVisits, GEOCODING_OPTIONS);

  useResumeEffect(recoverPhotos);
  useEffect(() => deleteFiles(), [deleteFiles]);
  useResumeEffect(geocodeVisits);
}
