import {
  createContext,
  useCallback,
  useContext,
  useMemo,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import { AccessibilityInfo, Keyboard, StyleSheet, View } from 'react-native';

import { ConfirmDialog, type ConfirmOptions } from '@/components/common/ConfirmDialog';

interface DialogControls {
  /** Resolves to false when the dialog is cancelled, dismissed or replaced by another one. */
  confirmAction: (options: ConfirmOptions) => Promise<boolean>;
}

const DialogContext = createContext<DialogControls | null>(null);

/**
 * The dialog is a view above `children`, not a Modal: iOS refuses to present a Modal while a
 * sheet or a picker is dismissing, and to present those while a Modal is dismissing.
 */
export function DialogProvider({ children }: { children: ReactNode }) {
  const [options, setOptions] = useState<ConfirmOptions | null>(null);
  const resolveRef = useRef<(isConfirmed: boolean) => void>(null);

  const controls = useMemo<DialogControls>(
    () => ({
      confirmAction: (nextOptions) => {
        resolveRef.current?.(false);
        Keyboard.dismiss();
        AccessibilityInfo.announceForAccessibility(nextOptions.title);
        setOptions(nextOptions);
        return new Promise((resolve) => {
          resolveRef.current = resolve;
        });
      },
    }),
    []
  );

  const handleClose = useCallback((isConfirmed: boolean) => {
    setOptions(null);
    resolveRef.current?.(isConfirmed);
  }, []);

  return (
    <DialogContext value={controls}>
      <View style={styles.content} collapsable={false} aria-hidden={options !== null}>
        {children}
      </View>
      {options && <ConfirmDialog {...options} onClose={handleClose} />}
    </DialogContext>
  );
}

export function useDialog(): DialogControls {
  const controls = useContext(DialogContext);
  if (!controls) throw new Error('useDialog requires a DialogProvider ancestor');
  return controls;
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
