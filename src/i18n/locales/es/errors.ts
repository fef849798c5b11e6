import type { StringTable } from '../en';

export const errors: StringTable['errors'] = {
  unreachable: 'No se puede conectar con Visitail. Revisa tu conexión y vuelve a intentarlo.',
  unavailable: 'El servidor de Visitail no está disponible. Vuelve a intentarlo en un momento.',
  refused: 'Visitail no pudo aceptar la solicitud. Si sigue pasando, actualiza la app.',
  rateLimited_one: 'Demasiados intentos. Vuelve a intentarlo en {{count}} minuto.',
  rateLimited_other: 'Demasiados intentos. Vuelve a intentarlo en {{count}} minutos.',
};
