import type { StringTable } from '../en';

export const report: StringTable['report'] = {
  tasks: {
    fed: 'Repas',
    water: 'Eau fraîche',
    walk: 'Promenade',
    litter: 'Litière',
    play: 'Jeu',
    urination: 'Pipi',
    defecation: 'Selles',
    meds: 'Traitement',
    medication_given: 'Médicament donné',
  },
  attention: 'À surveiller : merci de lire la note',
  attentionWithoutNote: 'À surveiller : merci de me contacter',
  given: 'Donné',
  notGiven: 'Non donné',
  manualTimes: 'Horaires saisis par votre pet-sitter',
  manualEndTime: 'Heure de fin saisie par votre pet-sitter',
  visitCompleted: 'Visite effectuée',
  since: 'Depuis {{time}}',
  locationUnavailable: 'Position indisponible',
  otherPets_one: '{{name}} et {{count}} autre',
  otherPets_other: '{{name}} et {{count}} autres',
};
