import { useTranslation } from 'react-i18next';

import { CHANNEL_ICONS } from '@/components/client/channelIcons';
import { ActionSheet } from '@/components/common/ActionSheet';
import type { JournalLink } from '@/domain/journal';
import { preventLineBreaks } from '@/domain/text';
import { toDeviceTime } from '@/domain/time';
import type { Client } from '@/domain/types';
import { useAccountMutation } from '@/hooks/useAccountMutation';
import { useInterfaceLocale } from '@/hooks/useInterfaceLocale';
import { formatDateTime } from '@/i18n/formatters';
import { useToast } from '@/providers/ToastProvider';
import { deliverJournalLink } from '@/services/journal/deliverJournalLink';

interface ShareLinkSheetProps {
  link: JournalLink;
  client: Client;
  isVisible: boolean;
  onClose: () => void;
}

export function ShareLinkSheet({ link, client, ...sheetProps }: ShareLinkSheetProps) {
  const { t } = useTranslation();
  const locale = useInterfaceLocale();
  const { showToast } = useToast();
  const { mutateAsync: deliverLink } = useAccountMutation(deliverJournalLink, {
    meta: { handlesError: true },
    onError: () => showToast({ tone: 'danger', message: t('journal.shareSheet.failed') }),
    onSuccess({ status }) {
      if (status === 'copied') showToast({ message: t('journal.shareSheet.copied') });
      if (status === 'link_inactive')
        showToast({ tone: 'warning', message: t('journal.shareSheet.linkInactive') });
    },
  });
  const { stayId, expiresAt } = link;

  return (
    <ActionSheet
      {...sheetProps}
      title={t('journal.share')}
      subtitle={t('journal.shareSheet.subtitle', {
        time: preventLineBreaks(formatDateTime(toDeviceTime(expiresAt), locale)),
      })}
      actions={[
        {
          icon: CHANNEL_ICONS[client.channel],
          tone: 'success',
          label: t(`journal.shareSheet.${client.channel}`),
          description: t('journal.shareSheet.recipient', {
            ownerName: client.ownerName,
            inLanguage: t(`common.inLanguage.${client.lang}`),
          }),
          onPress: () => deliverLink({ stayId, destination: 'client_channel' }),
        },
        {
          icon: 'share-outline',
          tone: 'info',
          label: t('common.shareWithApp'),
          onPress: () => deliverLink({ stayId, destination: 'share_sheet' }),
        },
        {
          icon: 'copy-outline',
          label: t('journal.shareSheet.copy'),
          onPress: () => deliverLink({ stayId, destination: 'clipboard' }),
        },
      ]}
    />
  );
}
