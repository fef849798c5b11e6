import type { StringTable } from '../en';

export const errors: StringTable['errors'] = {
  unreachable: 'Impossible de joindre Visitail. Vérifiez votre connexion et réessayez.',
  unavailable: 'Le serveur de Visitail est indisponible. Réessayez dans un instant.',
  refused: 'Visitail n’a pas pu accepter cette demande. Si cela persiste, mettez l’appli à jour.',
  rateLimited_one: 'Trop de tentatives. Réessayez dans {{count}} minute.',
  rateLimited_other: 'Trop de tentatives. Réessayez dans {{count}} minutes.',
};
