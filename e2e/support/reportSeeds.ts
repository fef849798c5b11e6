import type { ClientSeed, DemoPhotoName, VisitSeed } from '@dev/data/seedTypes';

import { createCustomTask, TASK_CODES } from '@/domain/tasks';
import type { Language } from '@/domain/types';

export const SIX_PHOTOS: DemoPhotoName[] = [
  'miso-1',
  'pixel-1',
  'miso-2',
  'pixel-2',
  'nougat-2',
  'olive-2',
];

export const TYPICAL_NOTES: Record<Language, string> = {
  en: 'Miso met me at the door and finished every bite. Pixel came out for the feather wand, then napped in the sun.',
  fr: 'Miso m’attendait à la porte et a tout mangé. Pixel a joué avec le plumeau, puis a dormi au soleil.',
  es: 'Miso me esperaba en la puerta y se lo comió todo. Pixel jugó con la pluma y luego durmió al sol.',
};

export const LONGEST_BUSINESS_NAME = 'Les Compagnons à Quatre Pattes du Plateau-Mont-Royal et Cie.';

export const LONGEST_NOTES = {
  prose:
    'Miso n’a mangé que la moitié de sa pâtée ce matin et a bu plus que d’habitude. Je lui ai donné son insuline à l’heure prévue et je suis restée vingt minutes de plus pour le surveiller : il est alerte et ronronne. Pixel s’est enfin montrée et a joué avec le plumeau. Nougat a fait le grand tour du parc malgré la neige, pattes essuyées au retour. Il reste des croquettes pour trois jours, j’en rachète demain. Je repasse ce soir à 19 h et je vous appelle si l’appétit de Miso ne revient pas. À bientôt',
  lines: Array.from({ length: 30 }, (_, index) => `Point ${index + 1} : fait`).join('\n'),
  word: 'Miaou'.repeat(100),
};

const LONGEST_PET_NAMES =
  'Miso Pixel Nougat Olive Bruno Biscuit Moka Plume Sushi Tango Pépito Caramel'
    .split(' ')
    .map((name) => `${name} de la Rochefoucauld-Montmorency-Laval`.slice(0, 40));

export function createTypicalVisit(language: Language, overrides: VisitSeed = {}): VisitSeed {
  return {
    start: [-1, 7, 2],
    durationMinutes: 32,
    tasks: ['fed', 'water', 'litter', 'play'],
    note: TYPICAL_NOTES[language],
    photos: SIX_PHOTOS.slice(0, 3),
    ...overrides,
  };
}

export function createTypicalClient(visits: VisitSeed[], overrides: ClientSeed = {}): ClientSeed {
  const firstDayOffset = Math.min(-1, ...visits.map((visit) => visit.start?.[0] ?? 0));
  return {
    pets: [{ name: 'Miso' }, { name: 'Pixel' }],
    stays: [{ dayOffsets: [firstDayOffset, 1], visits }],
    ...overrides,
  };
}

/** Returns a French client with one visit that reaches every limit. */
export function createDensestClient(visitOverrides: VisitSeed = {}): ClientSeed {
  const customTasks = [
    'Plantes de la véranda arrosées',
    'Courrier et magazines ramassés',
    'Poubelles et compost descendus',
    'Chauffage et fenêtres vérifiés',
  ];
  const visit: VisitSeed = {
    start: [-2, 23, 22],
    durationMinutes: 68,
    timeSource: 'manual',
    needsAttention: true,
    placeLabel: 'Boulevard du Maréchal-de-Lattre-de-Tassigny, Saint-Rémy-lès-Chevreuse',
    tasks: [...TASK_CODES, ...customTasks.map(createCustomTask)],
    medicationOutcome: 'not_given',
    note: LONGEST_NOTES.prose,
    photos: SIX_PHOTOS,
    ...visitOverrides,
  };
  const medication = { name: 'Amoxicilline-clavulanate', dose: '1 comprimé de 250 mg' };
  return createTypicalClient([visit], {
    lang: 'fr',
    ownerName: 'Marie-Christine de La Tour d’Auvergne-Lauraguais et Jean-Baptiste de Montmorency',
    pets: LONGEST_PET_NAMES.map((name, index) => ({
      name,
      medications: index < 8 ? [medication] : [],
    })),
  });
}

/** Returns the densest client with every text replaced by the widest letter. */
export function createWidestClient(): ClientSeed {
  const createText = (length: number, index = 0) => String(index).padStart(length, 'W');
  const customTasks = [1, 2, 3, 4].map((index) => createCustomTask(createText(30, index)));
  const client = createDensestClient({
    note: createText(500),
    tasks: [...TASK_CODES, ...customTasks],
  });
  const pets = Array.from({ length: 8 }, (_, index) => ({
    name: createText(40, index),
    medications: [{ name: createText(24), dose: createText(20) }],
  }));
  return { ...client, pets };
}

/** Returns one typical visit a day until yesterday, each with its count of photos. */
export function createDailyVisits(language: Language, photoCounts: number[]): VisitSeed[] {
  return photoCounts.map((photoCount, index) =>
    createTypicalVisit(language, {
      start: [index - photoCounts.length, 7, 2],
      isCardSent: true,
      photos: SIX_PHOTOS.slice(0, photoCount),
    })
  );
}
