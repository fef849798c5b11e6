import { screen, userEvent } from '@testing-library/react-native';

import {
  createPhoneWithVisit,
  type PhoneWithVisit,
  type VisitOptions,
} from './createPhoneWithVisit';
import { launchApp } from './launchApp';

export async function openVisitLog(options?: VisitOptions): Promise<PhoneWithVisit> {
  const phone = await createPhoneWithVisit(options);
  await launchApp(phone, { name: 'VisitLog', params: { visitId: phone.visitId } });
  await screen.findByText('Tasks');
  return phone;
}

/** The button is disabled when the log has just opened. */
export async function pressFinishVisit(): Promise<void> {
  await userEvent.press(
    await screen.findByRole('button', { name: 'Finish visit', disabled: false })
  );
}
