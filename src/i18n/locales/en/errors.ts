export const errors = {
  unreachable: 'Can’t reach Visitail. Check your connection and try again.',
  unavailable: 'Visitail’s server isn’t available right now. Try again in a moment.',
  refused: 'Visitail couldn’t accept that. If it keeps happening, update the app.',
  rateLimited_one: 'Too many attempts. Try again in {{count}} minute.',
  rateLimited_other: 'Too many attempts. Try again in {{count}} minutes.',
};
