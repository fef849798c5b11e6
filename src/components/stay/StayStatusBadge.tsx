import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/common/Badge';
import type { Tone } from '@/config/theme';
import type { StayStatus } from '@/domain/types';

export const STAY_STATUS_TONES: Record<StayStatus, Tone> = {
  planned: 'info',
  active: 'success',
  ended: 'neutral',
};

export function StayStatusBadge({ status }: { status: StayStatus }) {
  const { t } = useTranslation();
  return <Badge label={t(`stays.status.${status}`)} tone={STAY_STATUS_TONES[status]} />;
}
