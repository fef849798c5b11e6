import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_NOTE_LENGTH } from '@/config/limits';
import { useToast } from '@/providers/ToastProvider';
import type { FinishRefusal } from '@/services/visit/finishVisitService';

export interface MedicationPrompt {
  isVisible: boolean;
  medicationIds: string[];
  onClose: () => void;
}

interface FinishRefusalControls {
  explainRefusal: (refusal: FinishRefusal) => void;
  /** The props of `MedicationPromptSheet`. */
  medicationPrompt: MedicationPrompt;
}

export function useFinishRefusal(): FinishRefusalControls {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const [isVisible, setIsVisible] = useState(false);
  const [medicationIds, setMedicationIds] = useState<string[]>([]);

  function explainRefusal(refusal: FinishRefusal): void {
    if (refusal.status === 'note_too_long') {
      showToast({
        tone: 'danger',
        message: t('visit.note.shortenFirst', { max: MAX_NOTE_LENGTH }),
      });
      return;
    }
    setMedicationIds(refusal.medicationIds);
    setIsVisible(true);
  }

  return {
    explainRefusal,
    medicationPrompt: { isVisible, medicationIds, onClose: () => setIsVisible(false) },
  };
}
