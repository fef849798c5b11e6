import type { StringTable } from '../en';

export const photos: StringTable['photos'] = {
  title: 'Photos',
  counter: '{{number}} sur {{total}}',
  photoLabel: 'Photo {{number}} sur {{total}}',
  camera: 'Appareil photo',
  library: 'Galerie',
  takePhoto: 'Prendre une photo',
  chooseFromLibrary: 'Choisir dans la galerie',
  importing: 'Ajout de la photo',
  cover: 'À la une',
  makeCover: 'Mettre à la une',
  isCover: 'Photo à la une',
  limitReached: 'Une visite compte au plus {{max}} photos. Supprimez-en une pour en ajouter.',
  unreadable_one:
    'Impossible de lire {{count}} photo. Essayez-en une autre et vérifiez l’espace libre.',
  unreadable_other:
    'Impossible de lire {{count}} photos. Essayez-en d’autres et vérifiez l’espace libre.',
  unavailable: {
    camera: 'L’appareil photo n’a pas répondu. Réessayez ou utilisez la galerie.',
    library: 'Impossible d’obtenir cette photo. Réessayez ou choisissez-en une autre.',
  },
  denied: {
    camera: {
      title: 'Accès à l’appareil photo désactivé',
      message:
        'Pour prendre des photos, autorisez Visitail dans les réglages du téléphone. Vous pouvez aussi continuer sans photo.',
    },
    library: {
      title: 'Accès aux photos désactivé',
      message:
        'Pour choisir des photos, autorisez Visitail dans les réglages du téléphone. Vous pouvez aussi continuer sans photo.',
    },
  },
  deletion: {
    action: 'Supprimer la photo',
    title: 'Supprimer cette photo ?',
    message: 'Elle sera définitivement retirée de cette visite.',
  },
};
