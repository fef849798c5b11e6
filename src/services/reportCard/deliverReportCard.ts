import { readReportCard, type ReportCardDetails } from './readReportCard';

import { setCardSentAt } from '@/database/queries/cardQueries';
import { getContentSignature, type CardContent } from '@/domain/cardContent';
import { buildExportFileName } from '@/domain/exportFileName';
import { getTranslator } from '@/i18n/i18n';
import type { SharedFile } from '@/platform/sharing';
import type { AccountScope } from '@/services/accountScope';

const MAX_SMS_TITLE_LENGTH = 60;

export interface CapturedCard {
  uri: string;
  /** The signature of the content that the image shows. */
  signature: string;
}

export type CardDestination = 'client_channel' | 'share_sheet' | 'photo_library';

interface DeliveryRequest {
  visitId: string;
  card: CapturedCard;
  destination: CardDestination;
}

export interface DeliveryResult {
  /** `outdated` means that the visit changed after the capture, and nothing left the app. */
  status: 'sent' | 'cancelled' | 'saved' | 'denied' | 'outdated';
}

export async function deliverReportCard(
  scope: AccountScope,
  { visitId, card, destination }: DeliveryRequest
): Promise<DeliveryResult> {
  const details = readReportCard(scope, visitId);
  if (!details || getContentSignature(details.content) !== card.signature)
    return { status: 'outdated' };
  if (destination === 'photo_library')
    return { status: await scope.mediaLibrary.saveImage(card.uri) };

  const { petNames, report } = details.content;
  const fileName = buildExportFileName(petNames, [report.date], 'jpg');
  const file: SharedFile = { uri: card.uri, fileName, mimeType: 'image/jpeg' };
  const usesSms = destination === 'client_channel' && details.client.channel === 'sms';
  const status = usesSms
    ? await sendBySms(scope, details, file)
    : await sendByShareSheet(scope, file);
  if (status === 'sent') setCardSentAt(scope.database, visitId, scope.clock.getCurrentTime());
  return { status };
}

export function markCardUnsent({ database }: AccountScope, visitId: string): void {
  setCardSentAt(database, visitId, null);
}

async function sendByShareSheet({ shareSheet }: AccountScope, file: SharedFile): Promise<'sent'> {
  await shareSheet.shareFile(file);
  return 'sent';
}

async function sendBySms(
  scope: AccountScope,
  { client, content }: ReportCardDetails,
  attachment: SharedFile
): Promise<'sent' | 'cancelled'> {
  const outcome = await scope.smsComposer.composeMessage({
    phone: client.phone,
    body: buildSmsBody(content),
    attachment,
  });
  if (outcome === 'unavailable') return sendByShareSheet(scope, attachment);
  return outcome === 'cancelled' ? 'cancelled' : 'sent';
}

function buildSmsBody({ language, title, shortTitle, businessName, report }: CardContent): string {
  return getTranslator(language)('card.smsBody', {
    petNames: title.length > MAX_SMS_TITLE_LENGTH ? shortTitle : title,
    date: report.dayLabel,
    businessName,
  });
}
