import type { StringTable } from '../en';

export const card: StringTable['card'] = {
  title: 'Compte rendu',
  subtitle: '{{language}} · pour {{ownerName}}',
  preparing: 'Préparation du compte rendu…',
  send: 'Envoyer à {{ownerName}}',
  saveImage: 'Enregistrer',
  editVisit: 'Modifier',
  sent: 'Envoyé',
  sendAgain: 'Renvoyer',
  backToToday: 'Retour à ma journée',
  saved: 'Image enregistrée dans vos photos.',
  outdated: 'La visite vient de changer. Vérifiez le nouveau compte rendu, puis réessayez.',
  sendFailed:
    'Envoi impossible. Réessayez, ou enregistrez l’image et envoyez-la depuis vos photos.',
  missingPhotos_one: '{{count}} photo est illisible et ne figure pas sur le compte rendu.',
  missingPhotos_other: '{{count}} photos sont illisibles et ne figurent pas sur le compte rendu.',
  captureFailed: {
    title: 'Impossible de créer le compte rendu',
    message:
      'La visite est enregistrée. Vérifiez qu’il reste de l’espace sur votre téléphone, puis réessayez.',
  },
  saveDenied: {
    title: 'Autorisez l’ajout à vos photos',
    message:
      'Visitail a besoin de votre autorisation pour ajouter le compte rendu à vos photos. Vous pouvez toujours l’envoyer.',
  },
  smsBody: 'Voici le compte rendu de la visite pour {{petNames}} ({{date}}). – {{businessName}}',
  sample: {
    label: 'Exemple de compte rendu',
    placeLabel: 'Rue des Lilas',
    note: 'Bruno a adoré sa promenade, et Miso a tout mangé avant une sieste au soleil.',
  },
};
