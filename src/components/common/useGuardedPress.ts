import { useRef, useState } from 'react';

/** May return a promise, during which the control shows a spinner and ignores presses. */
export type PressHandler = () => unknown;

export interface LabeledAction {
  label: string;
  onPress: PressHandler;
}

interface GuardedPress {
  isPending: boolean;
  handlePress: () => void;
}

export function useGuardedPress(onPress: PressHandler | undefined): GuardedPress {
  const [isPending, setIsPending] = useState(false);
  // A second tap can arrive before the render that applies `isPending`.
  const isPendingRef = useRef(false);

  function handleSettled() {
    isPendingRef.current = false;
    setIsPending(false);
  }

  function handlePress() {
    if (isPendingRef.current) return;
    const result = onPress?.();
    if (!(result instanceof Promise)) return;

    isPendingRef.current = true;
    setIsPending(true);
    // The query client's mutation cache has already reported a rejection.
    result.then(handleSettled, handleSettled);
  }

  return { isPending, handlePress };
}
