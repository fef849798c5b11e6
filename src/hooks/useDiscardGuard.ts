import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useDialog } from '@/providers/DialogProvider';

interface DiscardGuard {
  /** Runs `navigate` without asking. Call it after the changes are saved. */
  leaveScreen: (navigate: () => void) => void;
}

/** Asks before the screen is removed by its header, Android's back button or the back swipe. */
export function useDiscardGuard(hasUnsavedChanges: boolean): DiscardGuard {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { confirmAction } = useDialog();
  const isLeavingRef = useRef(false);

  function confirmDiscard(): Promise<boolean> {
    return confirmAction({
      icon: 'create-outline',
      tone: 'danger',
      title: t('common.discardChanges.title'),
      message: t('common.discardChanges.message'),
      confirmLabel: t('common.discardChanges.confirm'),
      cancelLabel: t('common.discardChanges.cancel'),
    });
  }

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    if (isLeavingRef.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  return {
    leaveScreen(navigate) {
      isLeavingRef.current = true;
      navigate();
    },
  };
}
