import type { StringTable } from '../en';

export const visit: StringTable['visit'] = {
  startRefusals: {
    stay_ended: 'Ce séjour est terminé. Prolongez-le pour démarrer une autre visite.',
    visit_limit_reached:
      'Un séjour compte au plus {{maxVisits}} visites. Créez un nouveau séjour pour continuer.',
    stay_too_long:
      'En démarrant aujourd’hui, ce séjour dépasserait {{maxDays}} jours. Vérifiez ses dates et celle du téléphone.',
    stay_not_found: 'Ce séjour n’existe plus.',
  },
  findingLocation: 'Localisation en cours…',
  manualTimes: 'Saisi par vous',
  petNotes: 'Notes sur les animaux',
  finish: 'Terminer la visite',
  overdue: {
    message: 'Visite restée ouverte ?',
    action: 'Indiquer l’heure de fin',
  },
  tasks: {
    title: 'Tâches',
    repeat: 'Comme la dernière fois',
    more: 'Plus',
    moreTitle: 'Autres tâches',
    customLabel: 'Tâche personnalisée',
    customExample: 'Plantes arrosées',
    customHint: 'Écrivez-la {{inLanguage}}. Elle sera mémorisée pour ce client.',
    add: 'Ajouter la tâche',
    labelRequired: 'Donnez un nom à la tâche.',
    limitReached: 'Une visite compte au plus {{max}} tâches personnalisées. Décochez-en une.',
    labels: {
      fed: 'Repas',
      water: 'Eau',
      walk: 'Promenade',
      litter: 'Litière',
      play: 'Jeu',
      urination: 'Pipi',
      defecation: 'Selles',
      meds: 'Traitement',
      medication_given: 'Médicament donné',
    },
  },
  medication: {
    title: 'Médicaments',
    progress: '{{answered}} sur {{total}}',
    lastGiven: 'Dernière prise : {{time}}',
    lastGivenToday: 'Dernière prise : aujourd’hui, {{time}}',
    neverGiven: 'Aucune prise antérieure notée',
    answers: {
      given: 'Donné',
      not_given: 'Non donné',
      not_due: 'Non prévu cette fois',
    },
    limitReached:
      'Une visite compte au plus {{max}} prises. Marquez celle-ci comme non prévue et signalez-la dans la note.',
    promptTitle: 'Les médicaments ont-ils été donnés ?',
    promptSubtitle: 'Le client voit « Donné » et « Non donné ».',
  },
  note: {
    label: 'Note',
    title: 'Note pour {{ownerName}}',
    placeholder: 'Comment s’est passée la visite ?',
    tooLong_one: 'La note compte {{count}} caractère de trop. Raccourcissez-la.',
    tooLong_other: 'La note compte {{count}} caractères de trop. Raccourcissez-la.',
    shortenFirst: 'Ramenez d’abord la note à {{max}} caractères.',
    allPhrases: 'Toutes les phrases',
    phrasesSubtitle: 'Ajoutées à la note {{inLanguage}}.',
  },
  attention: {
    label: 'À surveiller',
    description: 'Alerte le client sur le compte rendu.',
    advice: 'Expliquez dans la note. En cas d’urgence, appelez.',
    call: 'Appeler le client',
  },
  menu: {
    title: 'Cette visite',
    correctTimes: 'Corriger les horaires',
  },
  removal: {
    in_progress: {
      action: 'Abandonner la visite',
      title: 'Abandonner cette visite ?',
      success: 'Visite abandonnée',
    },
    finished: {
      action: 'Supprimer la visite',
      title: 'Supprimer cette visite ?',
      success: 'Visite supprimée',
    },
    message:
      'Ses tâches, ses prises de médicaments, ses photos et sa note seront définitivement supprimées.',
  },
  times: {
    addTitle: 'Visite passée',
    add: 'Ajouter la visite',
    start: {
      date: 'Date de début',
      time: 'Heure de début',
    },
    end: {
      date: 'Date de fin',
      time: 'Heure de fin',
    },
    capturedStart: 'Début : {{time}}',
    capturedStartHint: 'Enregistré sur place, il n’est pas modifiable.',
    duration: 'Durée : {{duration}}',
    disclosure: 'Le client verra que vous avez saisi ces horaires vous-même.',
    errors: {
      in_future: 'Cet horaire n’est pas encore passé.',
      end_before_start:
        'La fin précède le début. Si la visite a dépassé minuit, changez la date de fin.',
      outside_stay: 'Choisissez un jour du séjour ({{dateRange}}).',
      overlap: 'Cet horaire chevauche une autre visite de ce séjour.',
    },
  },
};
