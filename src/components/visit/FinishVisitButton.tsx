import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { MedicationPromptSheet } from './MedicationPromptSheet';

import { Button } from '@/components/common/Button';
import { useGuardedPress } from '@/components/common/useGuardedPress';
import type { Visit } from '@/domain/types';
import { PHOTO_IMPORT_SCOPE } from '@/hooks/photo/usePhotoImport';
import { useAccountMutation } from '@/hooks/useAccountMutation';
import { useFinishRefusal } from '@/hooks/visit/useFinishRefusal';
import { useDependencies } from '@/providers/DependenciesContext';
import { finishVisit } from '@/services/visit/finishVisitService';

/** The button appears where "Start visit" was, and must not receive the second of two taps. */
const DOUBLE_TAP_INTERVAL_MS = 400;

export function FinishVisitButton({ visit }: { visit: Visit }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { haptics } = useDependencies();
  const { explainRefusal, medicationPrompt } = useFinishRefusal();
  // The scope queues it behind the imports in progress, so that the card has every photo.
  const { mutateAsync } = useAccountMutation(finishVisit, { scope: PHOTO_IMPORT_SCOPE });
  const [isEnabled, setIsEnabled] = useState(visit.status === 'finished');

  useEffect(() => {
    const timer = setTimeout(() => setIsEnabled(true), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, []);

  const { isPending, handlePress } = useGuardedPress(async () => {
    Keyboard.dismiss();
    const result = await mutateAsync(visit.id);
    if (!navigation.isFocused()) return;
    if (result.status !== 'finished') {
      explainRefusal(result);
      return;
    }
    haptics.playLightImpact();
    // `popTo` replaces this screen when the stack has no Card Preview.
    navigation.dispatch(StackActions.popTo('CardPreview', { visitId: visit.id }));
  });

  return (
    <>
      <Button
        icon="checkmark"
        label={visit.status === 'in_progress' ? t('visit.finish') : t('common.done')}
        disabled={!isEnabled}
        isLoading={isPending}
        onPress={handlePress}
      />
      <MedicationPromptSheet {...medicationPrompt} visitId={visit.id} onFinish={handlePress} />
    </>
  );
}
