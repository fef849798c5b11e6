import type { StringTable } from '../en';

export const stays: StringTable['stays'] = {
  title: 'Séjour',
  status: { planned: 'Prévu', active: 'En cours', ended: 'Terminé' },
  dayProgress: 'jour {{dayNumber}} sur {{dayCount}}',
  dayCount_one: '{{count}} jour',
  dayCount_other: '{{count}} jours',
  visitCount_one: '{{count}} visite',
  visitCount_other: '{{count}} visites',
  newStay: 'Nouveau séjour',
  startVisit: 'Démarrer la visite',
  continueVisit: 'Reprendre la visite',
  openVisit: 'Ouvrir la visite',
  exportPdf: 'Exporter le PDF',
  exportDisabled: 'Terminez une visite pour exporter le PDF.',
  changeDates: 'Modifier les dates',
  changeDatesHint: 'Ainsi que les animaux et le rythme',
  addPastVisit: 'Ajouter une visite passée',
  repeatStay: 'Renouveler',
  extendStay: 'Prolonger',
  openClient: 'Voir le client',
  endStay: 'Terminer le séjour',
  deleteStay: 'Supprimer le séjour',
  deleted: 'Séjour supprimé',
  endDialog: {
    title: 'Terminer ce séjour ?',
    message: 'Plus aucune visite ne sera prévue. Un journal partagé reste ouvert 72 heures.',
    messageInProgress:
      'Vous pourrez encore terminer la visite en cours. Un journal partagé reste ouvert 72 heures.',
  },
  deleteDialog: {
    title: 'Supprimer ce séjour ?',
    message:
      'Ses visites et ses photos seront supprimées, et le lien du journal révoqué. C’est définitif.',
  },
  noVisits: {
    title: 'Pas encore de visite',
    message: 'Chaque visite apparaîtra ici avec ses photos et son compte rendu.',
  },
  timeline: {
    inProgress: 'En cours',
    cardSent: 'Envoyé',
    cardNotSent: 'À envoyer',
    needsAttention: 'Attention requise',
    notGiven: 'Médicament non donné',
    manualTime: 'Saisi par le pet-sitter',
  },
  form: {
    editTitle: 'Modifier le séjour',
    startDate: 'Date de début',
    endDate: 'Date de fin',
    pets: 'Animaux gardés',
    visitsPerDay: 'Visites par jour',
    weekdays: 'Jours de visite',
    save: 'Enregistrer le séjour',
    reopens: 'Une fois enregistré, ce séjour reprend jusqu’à sa date de fin.',
    noPets: {
      title: 'Ajoutez d’abord un animal',
      message: 'Il faut au moins un animal à garder pour créer un séjour.',
    },
  },
  errors: {
    noPets: 'Choisissez au moins un animal.',
    endBeforeStart: 'La date de fin ne peut pas précéder la date de début.',
    endInPast: 'Choisissez une date de fin qui n’est pas passée.',
    tooManyDays: 'Un séjour dure au plus {{max}} jours.',
    tooManyVisits:
      'Un séjour compte au plus {{max}} visites. Raccourcissez-le ou prévoyez moins de visites.',
    noVisitDays: 'Choisissez au moins un jour compris dans le séjour.',
    visitBeforeStart: 'Une visite a eu lieu le {{date}} : le séjour ne peut pas commencer après.',
    visitAfterEnd: 'Une visite a eu lieu le {{date}} : le séjour ne peut pas finir avant.',
  },
};
