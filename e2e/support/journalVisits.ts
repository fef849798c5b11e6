import { randomUUID } from 'node:crypto';

import type { SnapshotPhoto, SnapshotVisit } from '@/api/generated';

const FIRST_VISIT_TIME_MS = Date.parse('2026-01-10T12:02:00Z');
const VISIT_INTERVAL_MS = 12 * 60 * 60 * 1000;
const VISIT_DURATION_MS = 32 * 60 * 1000;
/** UTC−5 all year. */
const TIME_ZONE = 'Etc/GMT+5';

const TEXTS = {
  en: {
    tasks: ['Fed', 'Fresh water', 'Litter'],
    note: 'Miso met me at the door and finished every bite. Pixel played, then napped in the sun.',
  },
  fr: {
    tasks: ['Repas', 'Eau fraîche', 'Litière'],
    note: 'Miso m’attendait à la porte et a tout mangé. Pixel a joué, puis a dormi au soleil.',
  },
} as const;

export function buildPhotos(count: number): SnapshotPhoto[] {
  return Array.from({ length: count }, () => ({ key: randomUUID(), width: 1600, height: 1200 }));
}

/** Index 0 is the stay's first visit. There are two visits a day. */
export function buildVisit(
  index: number,
  overrides: Partial<SnapshotVisit> = {},
  lang: keyof typeof TEXTS = 'en'
): SnapshotVisit {
  const startedAtMs = FIRST_VISIT_TIME_MS + index * VISIT_INTERVAL_MS;
  const startedAt = new Date(startedAtMs);
  const timeFormat = new Intl.DateTimeFormat(lang, { timeZone: TIME_ZONE, timeStyle: 'short' });
  const { tasks, note } = TEXTS[lang];
  return {
    id: randomUUID(),
    status: 'finished',
    startedAt: startedAt.toISOString(),
    utcOffsetMinutes: -300,
    date: startedAt.toLocaleDateString('sv', { timeZone: TIME_ZONE }),
    dayLabel: startedAt.toLocaleDateString(lang, {
      timeZone: TIME_ZONE,
      weekday: 'long',
      month: 'long',
      day: 'numeric',
    }),
    startTimeLabel: timeFormat.format(startedAt),
    timeRangeLabel: timeFormat.formatRange(startedAtMs, startedAtMs + VISIT_DURATION_MS),
    durationLabel: '32 min',
    manualTimeLabel: null,
    placeLabel: 'Rue Fabre, Montréal',
    attentionLabel: null,
    tasks: [
      { code: 'fed', label: tasks[0] },
      { code: 'water', label: tasks[1] },
      { code: 'litter', label: tasks[2] },
    ],
    medications: [],
    note,
    photos: [],
    ...overrides,
  };
}

/** Each note names its visit: "Note of visit 1." is the oldest. */
export function buildVisits(count: number, photosPerVisit: number): SnapshotVisit[] {
  return Array.from({ length: count }, (_, index) =>
    buildVisit(index, { note: `Note of visit ${index + 1}.`, photos: buildPhotos(photosPerVisit) })
  );
}

/** In French, whose labels are the longest. */
export function buildVisitWithEveryField(index: number): SnapshotVisit {
  return buildVisit(
    index,
    {
      attentionLabel: 'À surveiller : merci de lire la note',
      manualTimeLabel: 'Heure saisie par votre pet-sitter',
      placeLabel: 'Boulevard de la Côte-Vertu, Saint-Jean-sur-Richelieu',
      tasks: [
        { code: 'fed', label: 'Repas' },
        { code: 'water', label: 'Eau fraîche' },
        { code: 'walk', label: 'Promenade' },
        { code: 'litter', label: 'Litière' },
        { code: 'play', label: 'Jeu' },
        { code: 'urination', label: 'Pipi' },
        { code: 'defecation', label: 'Selles' },
        { code: 'meds', label: 'Traitement' },
        { code: 'medication_given', label: 'Médicament donné' },
        { code: 'custom', label: 'Plantes du balcon arrosées' },
      ],
      medications: [
        { outcome: 'given', label: 'Miso · Insuline, 2 unités · 07:10' },
        { outcome: 'not_given', label: 'Pixel · Méloxicam, 0,5 ml · non donné' },
      ],
      note: 'Miso n’a mangé que la moitié de sa pâtée et a bu plus que d’habitude. Je suis restée vingt minutes de plus pour le surveiller : il est alerte et ronronne.\nPixel a recraché son médicament. Je repasse ce soir et je vous appelle si l’appétit de Miso ne revient pas.',
      photos: buildPhotos(6),
    },
    'fr'
  );
}
