import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { usePermissionDialog } from '../usePermissionDialog';

import { useAccountMutation } from '@/hooks/useAccountMutation';
import { useToast } from '@/providers/ToastProvider';
import {
  deliverReportCard,
  markCardUnsent,
  type CapturedCard,
  type CardDestination,
  type DeliveryResult,
} from '@/services/reportCard/deliverReportCard';

export interface CardDelivery {
  deliverCard: (destination: CardDestination) => Promise<void>;
  markUnsent: () => Promise<void>;
}

export function useCardDelivery(visitId: string, card: CapturedCard | null): CardDelivery {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const explainDenial = usePermissionDialog();
  // Shared by all destinations: the system rejects a second sheet while one is open.
  const isDeliveringRef = useRef(false);

  function handleResult({ status }: DeliveryResult): void {
    if (status === 'saved') showToast({ tone: 'success', message: t('card.saved') });
    if (status === 'outdated') showToast({ tone: 'warning', message: t('card.outdated') });
    if (status === 'denied') {
      void explainDenial({
        icon: 'images',
        title: t('card.saveDenied.title'),
        message: t('card.saveDenied.message'),
      });
    }
  }

  const undoMutation = useAccountMutation(markCardUnsent);
  const deliveryMutation = useAccountMutation(deliverReportCard, {
    meta: { handlesError: true },
    onSuccess: handleResult,
    onError(_error, { destination }) {
      const message = t(destination === 'photo_library' ? 'common.saveFailed' : 'card.sendFailed');
      showToast({ tone: 'danger', message });
    },
    onSettled() {
      isDeliveringRef.current = false;
    },
  });

  return {
    async deliverCard(destination) {
      if (!card || isDeliveringRef.current) return;
      isDeliveringRef.current = true;
      await deliveryMutation.mutateAsync({ visitId, card, destination });
    },
    markUnsent: () => undoMutation.mutateAsync(visitId),
  };
}
