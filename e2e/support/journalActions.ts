import type { TFunction } from 'i18next';

import type { Phone } from './Phone';

import { getTranslator } from '@/i18n/i18n';

/** Shares the journal of the open stay, and returns its URL. */
export async function copyJournalLink(
  phone: Phone,
  t: TFunction = getTranslator('en')
): Promise<string> {
  await phone.pressButton(t('journal.share'));
  await phone.pressButton(t('journal.shareSheet.copy'));
  await phone.pressButton('Return to Visitail');
  return (await phone.waitForEvent('text_copied')).text;
}

export async function revokeJournal(
  phone: Phone,
  t: TFunction = getTranslator('en')
): Promise<void> {
  await phone.pressButton(t('journal.revoke'));
  await phone.pressButton(t('journal.revokeDialog.confirm'));
}
