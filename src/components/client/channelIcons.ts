import type { IconName } from '@/components/common/Icon';
import type { Channel } from '@/domain/types';

export const CHANNEL_ICONS: Record<Channel, IconName> = {
  sms: 'chatbubble-outline',
  whatsapp: 'logo-whatsapp',
};
