import type { StringTable } from '../en';

export const card: StringTable['card'] = {
  title: 'Informe',
  subtitle: '{{language}} · para {{ownerName}}',
  preparing: 'Preparando el informe…',
  send: 'Enviar a {{ownerName}}',
  saveImage: 'Guardar imagen',
  editVisit: 'Editar visita',
  sent: 'Enviado',
  sendAgain: 'Reenviar',
  backToToday: 'Volver a Hoy',
  saved: 'Imagen guardada en tus fotos.',
  outdated: 'La visita acaba de cambiar. Revisa el nuevo informe y vuelve a intentarlo.',
  sendFailed:
    'No se pudo enviar. Vuelve a intentarlo, o guarda la imagen y envíala desde tus fotos.',
  missingPhotos_one: '{{count}} foto no se puede abrir y no aparece en el informe.',
  missingPhotos_other: '{{count}} fotos no se pueden abrir y no aparecen en el informe.',
  captureFailed: {
    title: 'No se pudo crear el informe',
    message:
      'La visita está guardada. Comprueba que queda espacio en tu teléfono y vuelve a intentarlo.',
  },
  saveDenied: {
    title: 'Permite guardar en tus fotos',
    message:
      'Visitail necesita tu permiso para añadir el informe a tus fotos. Puedes enviarlo igualmente.',
  },
  smsBody: 'Aquí tienes el informe de la visita a {{petNames}} ({{date}}). – {{businessName}}',
  sample: {
    label: 'Informe de ejemplo',
    placeLabel: 'Calle Mayor',
    note: 'A Bruno le encantó el paseo y Miso se lo comió todo antes de una siesta al sol.',
  },
};
