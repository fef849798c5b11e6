import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { SwitchRow } from '@/components/common/SwitchRow';
import { useContactOwner } from '@/hooks/client/useContactOwner';
import { useAccountMutation } from '@/hooks/useAccountMutation';
import { setNeedsAttention, type VisitLog } from '@/services/visit/visitLogService';

export function AttentionCard({ visit, client }: Pick<VisitLog, 'visit' | 'client'>) {
  const { t } = useTranslation();
  const { mutate } = useAccountMutation(setNeedsAttention);
  const contactOwner = useContactOwner(client.phone);

  return (
    <Card>
      <SwitchRow
        icon="alert-circle"
        tone="warning"
        label={t('visit.attention.label')}
        description={t('visit.attention.description')}
        value={visit.needsAttention}
        onChange={(needsAttention) => mutate({ visitId: visit.id, needsAttention })}
      />
      {visit.needsAttention && (
        <>
          <Banner tone="warning" icon="create" message={t('visit.attention.advice')} />
          <Button
            variant="soft"
            size="compact"
            icon="call"
            label={t('visit.attention.call')}
            onPress={() => contactOwner('call')}
          />
        </>
      )}
    </Card>
  );
}
