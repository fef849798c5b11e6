import { useEffect, useState } from 'react';

import { useDependencies } from '@/providers/DependenciesContext';

const SECOND_MS = 1000;

interface Countdown {
  remainingSeconds: number;
  restartCountdown: () => void;
}

/** Reads the clock on each tick, because timers pause while the sitter is in the mail app. */
export function useCountdown(durationMs: number): Countdown {
  const { clock } = useDependencies();
  const [endTime, setEndTime] = useState(() => clock.getCurrentTime() + durationMs);
  const [remainingMs, setRemainingMs] = useState(durationMs);

  useEffect(() => {
    const timer = setInterval(
      () => setRemainingMs(Math.max(0, endTime - clock.getCurrentTime())),
      SECOND_MS
    );
    return () => clearInterval(timer);
  }, [clock, endTime]);

  return {
    remainingSeconds: Math.round(remainingMs / SECOND_MS),
    restartCountdown() {
      setEndTime(clock.getCurrentTime() + durationMs);
      setRemainingMs(durationMs);
    },
  };
}
