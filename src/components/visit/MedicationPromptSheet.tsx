import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { MedicationRow } from './MedicationRow';

import { BottomSheet } from '@/components/common/BottomSheet';
import { Button } from '@/components/common/Button';
import { useGuardedPress, type PressHandler } from '@/components/common/useGuardedPress';
import type { MedicationPrompt } from '@/hooks/visit/useFinishRefusal';
import { useVisitLog } from '@/hooks/visit/useVisitLog';

interface MedicationPromptSheetProps extends MedicationPrompt {
  visitId: string;
  /** Called after the sheet has left the screen. */
  onFinish: PressHandler;
}

/** Asks about the medications that were unanswered when the sitter pressed Finish. */
export function MedicationPromptSheet({
  visitId,
  medicationIds,
  isVisible,
  onClose,
  onFinish,
}: MedicationPromptSheetProps) {
  const { t } = useTranslation();
  const isConfirmedRef = useRef(false);
  const { handlePress: runFinish } = useGuardedPress(onFinish);
  const allEntries = useVisitLog(visitId).data?.medicationEntries ?? [];
  const entries = allEntries.filter(({ medicationId }) => medicationIds.includes(medicationId));

  function handleConfirm() {
    isConfirmedRef.current = true;
    onClose();
  }

  function handleDismissed() {
    if (isConfirmedRef.current) runFinish();
    isConfirmedRef.current = false;
  }

  return (
    <BottomSheet
      isVisible={isVisible}
      title={t('visit.medication.promptTitle')}
      subtitle={t('visit.medication.promptSubtitle')}
      onClose={onClose}
      onDismissed={handleDismissed}
      footer={
        <Button
          icon="checkmark"
          label={t('visit.finish')}
          disabled={entries.some(({ answer }) => answer === null)}
          onPress={handleConfirm}
        />
      }
    >
      {entries.map((entry) => (
        <MedicationRow key={entry.medicationId} visitId={visitId} entry={entry} />
      ))}
    </BottomSheet>
  );
}
