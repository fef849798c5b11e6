import type { CardContent } from '@/domain/cardContent';
import type { Language } from '@/domain/types';
import { formatNameList } from '@/i18n/formatters';
import { getTranslator } from '@/i18n/i18n';

export function buildCardTitles(
  petNames: string[],
  language: Language
): Pick<CardContent, 'petNames' | 'title' | 'shortTitle'> {
  const [name = '', ...otherNames] = petNames;
  const count = otherNames.length;
  return {
    petNames,
    title: formatNameList(petNames, language),
    shortTitle: count === 0 ? name : getTranslator(language)('report.otherPets', { name, count }),
  };
}
