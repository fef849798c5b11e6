import { useTranslation } from 'react-i18next';

import { formatPhoneNumber, getWhatsAppUrl } from '@/domain/phoneNumber';
import type { Channel } from '@/domain/types';
import { useDependencies } from '@/providers/DependenciesContext';
import { useToast } from '@/providers/ToastProvider';

type ContactMethod = Channel | 'call';

function getContactUrl(method: ContactMethod, phone: string): string {
  return { call: `tel:${phone}`, sms: `sms:${phone}`, whatsapp: getWhatsAppUrl(phone) }[method];
}

/** Returns the function that opens the dialer or a conversation for an E.164 `phone`. */
export function useContactOwner(phone: string): (method: ContactMethod) => Promise<void> {
  const { t } = useTranslation();
  const { urlOpener } = useDependencies();
  const { showToast } = useToast();

  return async (method) => {
    try {
      await urlOpener.openUrl(getContactUrl(method, phone));
    } catch {
      showToast({
        tone: 'warning',
        message: t('clients.detail.noContactApp', { phone: formatPhoneNumber(phone) }),
      });
    }
  };
}
