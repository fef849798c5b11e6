import type { Phone } from './Phone';

/** Starts from any tab. */
export async function deleteClient(phone: Phone, ownerName: string): Promise<void> {
  await phone.openTab('Clients');
  await phone.pressButton(new RegExp(`^${ownerName}`));
  await phone.pressButton('Edit client');
  await phone.pressButton('Delete client');
  await phone.pressButton('Delete');
}
