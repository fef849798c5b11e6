import type { Phone } from './Phone';

import type { LocalDate } from '@/domain/types';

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
