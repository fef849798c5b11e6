import { StackActions, useNavigation } from '@react-navigation/native';
import { useRef, type Ref } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { useCloseVisitScreens } from './useCloseVisitScreens';
import { useFinishRefusal, type MedicationPrompt } from './useFinishRefusal';

import { MAX_VISITS_PER_STAY } from '@/config/limits';
import type { WallClockTime } from '@/domain/time';
import {
  movePeriod,
  suggestPeriod,
  type EnteredPeriod,
  type PeriodError,
} from '@/domain/visitPeriod';
import { useAccountMutation } from '@/hooks/useAccountMutation';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useDependencies } from '@/providers/DependenciesContext';
import { useToast } from '@/providers/ToastProvider';
import { saveVisitTimes, type VisitTimesContext } from '@/services/visit/visitTimesService';

export interface VisitTimesForm {
  enteredPeriod: EnteredPeriod;
  periodError: PeriodError | null;
  medicationPrompt: MedicationPrompt;
  scrollRef: Ref<KeyboardAwareScrollViewRef>;
  changeBoundary: (boundary: keyof EnteredPeriod, time: WallClockTime) => void;
  submitForm: () => Promise<void>;
}

export function useVisitTimesForm({ stay, visit }: VisitTimesContext): VisitTimesForm {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { clock } = useDependencies();
  const { showToast } = useToast();
  const closeVisitScreens = useCloseVisitScreens();
  const { explainRefusal, medicationPrompt } = useFinishRefusal();
  const mutation = useAccountMutation(saveVisitTimes);
  const { control, setValue, formState } = useForm<EnteredPeriod>({
    defaultValues: suggestPeriod(stay, visit, clock.getCurrentTime()),
  });
  const { leaveScreen } = useDiscardGuard(formState.isDirty);
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const [start, end] = useWatch({ control, name: ['start', 'end'] });
  const enteredPeriod = { start, end };
  const isEndEdited = formState.touchedFields.end !== undefined;

  function changeBoundary(boundary: keyof EnteredPeriod, time: WallClockTime): void {
    mutation.reset();
    if (boundary === 'start' && !visit && !isEndEdited)
      setValue('end', movePeriod(enteredPeriod, time).end);
    setValue(boundary, time, { shouldDirty: true, shouldTouch: true });
  }

  function openNextScreen(visitId: string): void {
    if (!visit) {
      navigation.dispatch(StackActions.replace('VisitLog', { visitId }));
    } else if (visit.status === 'in_progress') {
      closeVisitScreens(visitId);
      navigation.navigate('CardPreview', { visitId });
    } else {
      navigation.goBack();
    }
  }

  async function submitForm(): Promise<void> {
    const result = await mutation.mutateAsync({
      stayId: stay.id,
      visitId: visit?.id,
      enteredPeriod,
    });
    if (result.status === 'saved') {
      leaveScreen(() => openNextScreen(result.visitId));
    } else if (result.status === 'visit_limit_reached') {
      showToast({
        tone: 'warning',
        message: t('visit.startRefusals.visit_limit_reached', { maxVisits: MAX_VISITS_PER_STAY }),
      });
    } else if (result.status === 'invalid') {
      if (result.error.boundary === 'start') scrollRef.current?.scrollTo({ y: 0 });
      else scrollRef.current?.scrollToEnd();
    } else {
      explainRefusal(result);
    }
  }

  const periodError = mutation.data?.status === 'invalid' ? mutation.data.error : null;
  return { enteredPeriod, periodError, medicationPrompt, scrollRef, changeBoundary, submitForm };
}
