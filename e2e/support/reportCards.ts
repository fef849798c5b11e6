import type { ClientSeed } from '@dev/data/seedTypes';
import { expect, type Locator } from '@playwright/test';
import type { TFunction } from 'i18next';

import type { Phone } from './Phone';
import { API_URL } from './addresses';

import type { BusinessProfile } from '@/api/generated';
import { getMonogram } from '@/domain/monogram';
import { getTranslator } from '@/i18n/i18n';

export interface Branding extends Partial<BusinessProfile> {
  logo?: Buffer;
}

async function saveBranding(phone: Phone, profile: BusinessProfile, logo?: Buffer): Promise<void> {
  const { request } = phone.page;
  const { token } = await phone.saveServerAccount();
  const options = { headers: { Authorization: `Bearer ${token}` }, failOnStatusCode: true };
  await request.put(`${API_URL}/account`, { ...options, data: profile });
  if (!logo) return;
  const file = { name: 'logo.png', mimeType: 'image/png', buffer: logo };
  await request.put(`${API_URL}/account/logo`, { ...options, multipart: { file } });
}

/** Signs in with `client`, and opens its stay. */
export async function openSeededStay(
  phone: Phone,
  client: ClientSeed,
  { logo, ...overrides }: Branding = {},
  t: TFunction = getTranslator('en')
): Promise<void> {
  const profile: BusinessProfile = {
    businessName: 'Happy Tails Pet Care',
    defaultLang: 'en',
    accentColor: 'pink',
    ...overrides,
  };
  await saveBranding(phone, profile, logo);
  await phone.signIn({ businessName: profile.businessName, clients: [client] });
  const stayLink = phone.page.getByRole('button', { name: t('today.openStay', { pets: '' }) });
  await stayLink.waitFor();
  // Today shows the monogram until the logo is downloaded.
  const monogram = phone.page.getByText(getMonogram(profile.businessName), { exact: true });
  await expect(monogram).toHaveCount(logo ? 0 : 1);
  await stayLink.click();
}

export async function openLatestVisit(
  { page }: Phone,
  t: TFunction = getTranslator('en')
): Promise<void> {
  await page
    .getByRole('button', { name: t('stays.openVisit') })
    .first()
    .click();
}

export function getCardImage({ page }: Phone, t: TFunction = getTranslator('en')): Locator {
  return page.getByAltText(`${t('card.title')} · `);
}

export async function readCardFile(phone: Phone, t?: TFunction): Promise<Buffer> {
  return phone.readFile((await getCardImage(phone, t).getAttribute('src'))!);
}
