import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { MINUTE_MS } from '@/domain/time';
import type { EpochMs } from '@/domain/types';
import type { Clock } from '@/platform/device';
import { useDependencies } from '@/providers/DependenciesContext';

const POLL_INTERVAL_MS = 1000;

function getCurrentMinute(clock: Clock): EpochMs {
  return Math.floor(clock.getCurrentTime() / MINUTE_MS) * MINUTE_MS;
}

/** Returns the start of the current minute, and renders again when it changes. */
export function useCurrentTime(): EpochMs {
  const { clock } = useDependencies();
  const [currentTime, setCurrentTime] = useState(() => getCurrentMinute(clock));

  useEffect(() => {
    const updateTime = () => setCurrentTime(getCurrentMinute(clock));
    const timer = setInterval(updateTime, POLL_INTERVAL_MS);
    const subscription = AppState.addEventListener('change', updateTime);
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, [clock]);

  return currentTime;
}
