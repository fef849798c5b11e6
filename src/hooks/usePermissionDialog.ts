import { useTranslation } from 'react-i18next';

import { useDependencies } from '@/providers/DependenciesContext';
import { useDialog } from '@/providers/DialogProvider';

interface DenialText {
  icon: 'camera' | 'images';
  title: string;
  message: string;
}

/** Returns the function that explains a denied permission and offers the system settings. */
export function usePermissionDialog(): (text: DenialText) => Promise<void> {
  const { t } = useTranslation();
  const { urlOpener } = useDependencies();
  const { confirmAction } = useDialog();

  return async (text) => {
    const isConfirmed = await confirmAction({
      ...text,
      confirmLabel: t('common.openSettings'),
      cancelLabel: t('common.notNow'),
    });
    if (isConfirmed) await urlOpener.openSystemSettings();
  };
}
