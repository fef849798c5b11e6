import type { TFunction } from 'i18next';

import type { Phone } from './Phone';

import type { LocalDate } from '@/domain/types';
import { getTranslator } from '@/i18n/i18n';

export async function pickDate(
  phone: Phone,
  fieldLabel: string,
  date: LocalDate,
  confirmLabel = 'Done'
): Promise<void> {
  await phone.pressButton(new RegExp(`^${fieldLabel}`));
  await phone.page.getByLabel('System picker').fill(date);
  await phone.pressButton(confirmLabel);
}

/** Opens the stay on Today whose pets' names start with `petName`. */
export async function openStay(
  phone: Phone,
  petName = 'Miso',
  t: TFunction = getTranslator('en')
): Promise<void> {
  await phone.page.getByRole('button', { name: t('today.openStay', { pets: petName }) }).click();
  await phone.getButton(t('stays.exportPdf')).waitFor();
}

export async function endOpenStay(phone: Phone): Promise<void> {
  await phone.pressButton('More actions');
  await phone.pressButton('End stay');
  await phone.page.getByRole('alertdialog').getByRole('button', { name: 'End stay' }).click();
}
