import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { ActionSheet, type SheetAction } from '../common/ActionSheet';
import { ImageButton } from '../common/ImageButton';

import { useImagePicker } from '@/hooks/photo/useImagePicker';
import type { ImageEncoding } from '@/platform/imageProcessor';
import type { PhotoSource } from '@/services/photo/photoPickerService';

interface ImagePickerButtonProps {
  label: string;
  encoding: ImageEncoding;
  /** The button shows a spinner until a returned promise settles. */
  onPick: (temporaryUri: string) => void | Promise<void>;
  removeLabel: string;
  /** Undefined while there is no image to remove. */
  onRemove: (() => void) | undefined;
  children: ReactNode;
}

/** Shows `children` as an image that the sitter replaces from the camera or the library. */
export function ImagePickerButton({
  label,
  encoding,
  onPick,
  removeLabel,
  onRemove,
  children,
}: ImagePickerButtonProps) {
  const { t } = useTranslation();
  const pickImage = useImagePicker(encoding);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const [isPicking, setIsPicking] = useState(false);

  function handleOpenSheet() {
    Keyboard.dismiss();
    setIsSheetVisible(true);
  }

  async function handlePick(source: PhotoSource) {
    setIsPicking(true);
    try {
      const image = await pickImage(source);
      if (image) await onPick(image.uri);
    } finally {
      setIsPicking(false);
    }
  }

  const actions: SheetAction[] = [
    { icon: 'camera', label: t('photos.takePhoto'), onPress: () => handlePick('camera') },
    { icon: 'images', label: t('photos.chooseFromLibrary'), onPress: () => handlePick('library') },
  ];
  if (onRemove)
    actions.push({ icon: 'trash', tone: 'danger', label: removeLabel, onPress: onRemove });

  return (
    <>
      <ImageButton aria-label={label} isLoading={isPicking} onPress={handleOpenSheet}>
        {children}
      </ImageButton>
      <ActionSheet
        isVisible={isSheetVisible}
        title={label}
        actions={actions}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
