import { findActiveLink } from './linkService';
import type { AccountScope } from '../accountScope';

import { findStayDetails } from '@/database/queries/detailQueries';
import { getSitter } from '@/database/queries/sitterQueries';
import { getWhatsAppUrl } from '@/domain/phoneNumber';
import type { Client } from '@/domain/types';
import { formatPetNames } from '@/i18n/formatters';
import { getTranslator } from '@/i18n/i18n';

type LinkDestination = 'client_channel' | 'share_sheet' | 'clipboard';

interface LinkDelivery {
  stayId: string;
  destination: LinkDestination;
}

/** Falls back to the share sheet when the phone cannot open the client's channel. */
async function sendToClient(scope: AccountScope, client: Client, body: string): Promise<void> {
  const { shareSheet, smsComposer, urlOpener } = scope;
  if (client.channel === 'sms') {
    const outcome = await smsComposer.composeMessage({ phone: client.phone, body });
    if (outcome === 'unavailable') await shareSheet.shareText(body);
    return;
  }
  const url = `${getWhatsAppUrl(client.phone)}?text=${encodeURIComponent(body)}`;
  await urlOpener.openUrl(url).catch(() => shareSheet.shareText(body));
}

export async function deliverJournalLink(
  scope: AccountScope,
  { stayId, destination }: LinkDelivery
): Promise<{ status: 'opened' | 'copied' | 'link_inactive' }> {
  const link = findActiveLink(scope, stayId);
  const details = findStayDetails(scope.database, stayId);
  if (!link || !details) return { status: 'link_inactive' };

  if (destination === 'clipboard') {
    await scope.clipboard.copyText(link.url);
    return { status: 'copied' };
  }

  const { client, pets } = details;
  const body = getTranslator(client.lang)('journal.ownerMessage', {
    petNames: formatPetNames(pets, client.lang),
    businessName: getSitter(scope.database).businessName,
    url: link.url,
  });
  if (destination === 'client_channel') await sendToClient(scope, client, body);
  else await scope.shareSheet.shareText(body);
  return { status: 'opened' };
}
