import type { StringTable } from '../en';

export const common: StringTable['common'] = {
  save: 'Enregistrer',
  cancel: 'Annuler',
  delete: 'Supprimer',
  remove: 'Retirer',
  edit: 'Modifier',
  done: 'Terminé',
  continue: 'Continuer',
  retry: 'Réessayer',
  undo: 'Annuler',
  back: 'Retour',
  close: 'Fermer',
  notNow: 'Plus tard',
  moreActions: 'Plus d’actions',
  openSettings: 'Ouvrir les réglages',
  shareWithApp: 'Partager avec une autre appli',
  loading: 'Chargement',
  clearSearch: 'Effacer la recherche',
  increase: 'Augmenter : {{label}}',
  decrease: 'Diminuer : {{label}}',
  saveFailed:
    'Enregistrement impossible. Vérifiez qu’il reste de l’espace sur votre téléphone, puis réessayez.',
  tooLong: 'Utilisez {{max}} caractères au maximum.',
  inLanguage: {
    en: 'en anglais',
    fr: 'en français',
    es: 'en espagnol',
  },
  discardChanges: {
    title: 'Abandonner vos modifications ?',
    message: 'Ce que vous avez saisi ici n’est pas enregistré.',
    confirm: 'Abandonner',
    cancel: 'Continuer la saisie',
  },
  loadFailed: {
    title: 'Chargement impossible',
    message: 'Réessayez. Si le problème persiste, fermez puis rouvrez Visitail.',
  },
  notFound: {
    title: 'Cet élément n’existe plus',
    message: 'Il a peut-être été supprimé.',
    action: 'Revenir en arrière',
  },
  crash: {
    title: 'Un problème est survenu',
    message: 'Tout ce que vous avez enregistré est toujours sur ce téléphone.',
    action: 'Relancer Visitail',
  },
};
