import { useTranslation } from 'react-i18next';

import { MedicationRow } from './MedicationRow';

import { Card } from '@/components/common/Card';
import { Text } from '@/components/common/Text';
import type { MedicationEntry } from '@/services/visit/medicationService';

interface MedicationCardProps {
  visitId: string;
  entries: MedicationEntry[];
}

export function MedicationCard({ visitId, entries }: MedicationCardProps) {
  const { t } = useTranslation();
  if (entries.length === 0) return null;

  const answered = entries.filter(({ answer }) => answer !== null).length;
  const progress = (
    <Text variant="detail" tone="secondary">
      {t('visit.medication.progress', { answered, total: entries.length })}
    </Text>
  );

  return (
    <Card title={t('visit.medication.title')} accessory={progress}>
      {entries.map((entry) => (
        <MedicationRow key={entry.medicationId} visitId={visitId} entry={entry} />
      ))}
    </Card>
  );
}
