import { useIsMutating } from '@tanstack/react-query';

import { useAccountMutation } from '@/hooks/useAccountMutation';
import { captureVisitLocation } from '@/services/visit/locationService';

const LOCATION_CAPTURE_KEY = ['locationCapture'];

/** The capture continues after the calling component unmounts. */
export function useLocationCapture(): (visitId: string) => void {
  return useAccountMutation(captureVisitLocation, { mutationKey: LOCATION_CAPTURE_KEY }).mutate;
}

export function useIsCapturingLocation(visitId: string): boolean {
  const captureCount = useIsMutating({
    mutationKey: LOCATION_CAPTURE_KEY,
    predicate: (mutation) => mutation.state.variables === visitId,
  });
  return captureCount > 0;
}
