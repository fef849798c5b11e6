import { useRef } from 'react';
import { View } from 'react-native';

import { BottomSheet, type SheetProps } from './BottomSheet';
import type { IconName } from './Icon';
import { SettingsRow } from './SettingsRow';
import { useGuardedPress, type LabeledAction } from './useGuardedPress';

import type { Tone } from '@/config/theme';

export interface SheetAction extends LabeledAction {
  icon: IconName;
  description?: string;
  tone?: Tone;
  disabled?: boolean;
}

interface ActionSheetProps extends SheetProps {
  actions: SheetAction[];
}

/**
 * Runs the selected action after the sheet has left the screen, so that the action can open the
 * camera, the share sheet or another sheet. Keep it mounted and toggle `isVisible`.
 */
export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps) {
  const selectedActionRef = useRef<SheetAction>(null);
  const { handlePress: runSelectedAction } = useGuardedPress(() =>
    selectedActionRef.current?.onPress()
  );

  function handleSelect(action: SheetAction) {
    selectedActionRef.current ??= action;
    sheetProps.onClose();
  }

  function handleDismissed() {
    runSelectedAction();
    selectedActionRef.current = null;
  }

  return (
    <BottomSheet {...sheetProps} onDismissed={handleDismissed}>
      <View>
        {actions.map((action) => (
          <SettingsRow
            key={action.label}
            {...action}
            hasChevron={false}
            onPress={() => handleSelect(action)}
          />
        ))}
      </View>
    </BottomSheet>
  );
}
