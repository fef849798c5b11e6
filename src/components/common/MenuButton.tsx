import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, type SheetAction } from './ActionSheet';
import { IconButton } from './IconButton';

interface MenuButtonProps {
  title: string;
  subtitle?: string;
  actions: SheetAction[];
}

/** The "More actions" button of a header, with the sheet that it opens. */
export function MenuButton(sheetProps: MenuButtonProps) {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        aria-label={t('common.moreActions')}
        onPress={() => setIsVisible(true)}
      />
      <ActionSheet {...sheetProps} isVisible={isVisible} onClose={() => setIsVisible(false)} />
    </>
  );
}
