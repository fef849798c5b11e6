import type { AppDependencies } from '../dependencies';

import type { Language } from '@/domain/types';

export type LegalPage = 'terms' | 'privacy';

export function openLegalPage(
  { httpClient, urlOpener }: AppDependencies,
  page: LegalPage,
  language: Language
): Promise<void> {
  return urlOpener.openUrl(httpClient.getUri({ url: `/${page}`, params: { lang: language } }));
}
