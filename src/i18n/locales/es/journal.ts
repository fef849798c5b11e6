import type { StringTable } from '../en';

export const journal: StringTable['journal'] = {
  share: 'Compartir diario',
  revoke: 'Revocar diario',
  retryNow: 'Reintentar ahora',
  renewPro: 'Renovar Pro',
  proBadge: 'Pro',
  opened: 'Abierto: {{time}}',
  notOpened: 'Aún sin abrir',
  ownerMessage: '{{businessName}}: sigue cada visita a {{petNames}} en tu diario privado. {{url}}',
  states: {
    locked: {
      title: 'Diario en directo',
      detail: 'Pásate a Pro para compartir un enlace privado con todas las visitas y fotos.',
    },
    proExpired: {
      title: 'Diario en directo',
      detail: 'Tu plan Pro ha terminado. Renuévalo para compartir este diario.',
    },
    notShared: {
      title: 'Diario en directo',
      detail: 'Un enlace privado muestra a tu cliente cada visita y cada foto, sin app ni cuenta.',
    },
    sharing: { title: 'Diario en directo', detail: 'Creando el enlace privado…' },
    unconfirmed: {
      title: 'No se terminó de compartir',
      detail: 'Vuelve a compartir para obtener el enlace.',
    },
    live: { title: 'Diario publicado', detail: 'Caduca el {{time}}' },
    paused: { title: 'Diario en pausa', detail: 'Caduca el {{time}}' },
    revoking: { title: 'Revocando el diario', detail: 'La página y sus fotos se eliminarán.' },
    revoked: {
      title: 'Diario revocado',
      detail: 'El enlace ya no funciona. Al compartir de nuevo se crea otro.',
    },
    expired: {
      title: 'Diario caducado',
      detail: 'El enlace ya no funciona. Al compartir de nuevo se crea otro.',
    },
    closed: {
      title: 'Diario cerrado',
      detail:
        'Un diario se cierra 3 días después de la estancia. El PDF conserva todas las visitas.',
    },
  },
  shareSheet: {
    subtitle: 'Cualquiera que tenga el enlace puede abrirlo hasta el {{time}}.',
    sms: 'Enviar por SMS',
    whatsapp: 'Enviar por WhatsApp',
    recipient: 'A {{ownerName}}, {{inLanguage}}',
    copy: 'Copiar enlace',
    copied: 'Enlace copiado',
    failed: 'No se pudo enviar el enlace. Vuelve a intentarlo o cópialo.',
    linkInactive: 'Este enlace ya no funciona.',
  },
  sync: {
    notUpToDate: 'Diario sin actualizar',
    uploading: 'Subiendo tus últimos cambios…',
    waiting: 'Tus cambios están guardados y se subirán cuando haya conexión con Visitail.',
    photoProgress_one: '{{uploaded}} de {{count}} foto subida',
    photoProgress_other: '{{uploaded}} de {{count}} fotos subidas',
    paused:
      'Las actualizaciones requieren Pro. La página muestra su último contenido hasta que la revoques.',
    conflict:
      'La página es más reciente que los datos de este teléfono, como ocurre al restaurar una copia de seguridad.',
    rejected:
      'Visitail no aceptó los últimos cambios de esta estancia. Si sigue pasando, actualiza la app.',
    failedPhotos_one:
      'Se omitió {{count}} foto que falta o está dañada. Todo lo demás está en la página.',
    failedPhotos_other:
      'Se omitieron {{count}} fotos que faltan o están dañadas. Todo lo demás está en la página.',
  },
  visitStates: { local: 'Pendiente de subir', uploaded: 'En el diario', failed: 'Error al subir' },
  pendingRevocations: {
    title_one: 'Enlace aún activo',
    title_other: 'Enlaces aún activos',
    message_one:
      '{{count}} enlace de diario dejará de funcionar cuando haya conexión con Visitail.',
    message_other:
      '{{count}} enlaces de diario dejarán de funcionar cuando haya conexión con Visitail.',
  },
  notices: {
    review: 'Revisar',
    outlastsPlanTitle: 'Pro termina el {{date}}',
    outlastsPlan_one:
      'El diario de {{names}} dejará de actualizarse antes de que acabe la estancia.',
    outlastsPlan_other:
      'Los diarios de {{names}} dejarán de actualizarse antes de que acaben las estancias.',
    paused: 'Las actualizaciones requieren Pro. Sigue visible el último contenido de {{names}}.',
  },
  replaceDialog: {
    title: '¿Reemplazar el diario?',
    message:
      'La página es más reciente que los datos de este teléfono. Se quitarán las visitas y fotos que no estén en él.',
    open: 'Reemplazar diario',
    confirm: 'Reemplazar',
  },
  revokeDialog: {
    title: '¿Revocar este diario?',
    message:
      'El enlace dejará de funcionar y la página se eliminará. Tus visitas siguen en este teléfono.',
    confirm: 'Revocar',
  },
  revokeAll: {
    label: 'Revocar todos los diarios',
    description: 'Si pierdes o cambias el teléfono',
    title: '¿Revocar todos los diarios?',
    message:
      'Todos los enlaces compartidos, desde cualquier teléfono, dejarán de funcionar. Tus visitas siguen en este teléfono.',
    confirm: 'Revocar todos',
    done: 'Todos los diarios revocados',
    pending: 'Los enlaces aún funcionan. Dejarán de hacerlo cuando haya conexión con Visitail.',
  },
};
