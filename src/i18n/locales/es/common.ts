import type { StringTable } from '../en';

export const common: StringTable['common'] = {
  save: 'Guardar',
  cancel: 'Cancelar',
  delete: 'Eliminar',
  remove: 'Quitar',
  edit: 'Editar',
  done: 'Listo',
  continue: 'Continuar',
  retry: 'Reintentar',
  undo: 'Deshacer',
  back: 'Atrás',
  close: 'Cerrar',
  notNow: 'Ahora no',
  moreActions: 'Más acciones',
  openSettings: 'Abrir ajustes',
  shareWithApp: 'Compartir con otra app',
  loading: 'Cargando',
  clearSearch: 'Borrar búsqueda',
  increase: 'Aumentar: {{label}}',
  decrease: 'Reducir: {{label}}',
  saveFailed:
    'No se pudo guardar. Comprueba que queda espacio en tu teléfono y vuelve a intentarlo.',
  tooLong: 'Usa {{max}} caracteres como máximo.',
  inLanguage: {
    en: 'en inglés',
    fr: 'en francés',
    es: 'en español',
  },
  discardChanges: {
    title: '¿Descartar los cambios?',
    message: 'Lo que escribiste aquí no se ha guardado.',
    confirm: 'Descartar',
    cancel: 'Seguir editando',
  },
  loadFailed: {
    title: 'No se pudo cargar',
    message: 'Vuelve a intentarlo. Si sigue pasando, cierra Visitail y ábrela de nuevo.',
  },
  notFound: {
    title: 'Esto ya no existe',
    message: 'Puede que se haya eliminado.',
    action: 'Volver',
  },
  crash: {
    title: 'Algo salió mal',
    message: 'Todo lo que guardaste sigue en este teléfono.',
    action: 'Reiniciar Visitail',
  },
};
