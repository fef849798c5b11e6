import type { StringTable } from '../en';

export const photos: StringTable['photos'] = {
  title: 'Fotos',
  counter: '{{number}} de {{total}}',
  photoLabel: 'Foto {{number}} de {{total}}',
  camera: 'Cámara',
  library: 'Galería',
  takePhoto: 'Hacer una foto',
  chooseFromLibrary: 'Elegir de la galería',
  importing: 'Añadiendo foto',
  cover: 'Portada',
  makeCover: 'Usar de portada',
  isCover: 'Foto de portada',
  limitReached: 'Una visita admite hasta {{max}} fotos. Elimina una para añadir otra.',
  unreadable_one: 'No se pudo leer {{count}} foto. Prueba con otra y revisa el espacio libre.',
  unreadable_other:
    'No se pudieron leer {{count}} fotos. Prueba con otras y revisa el espacio libre.',
  unavailable: {
    camera: 'No se pudo usar la cámara. Vuelve a intentarlo o usa la galería.',
    library: 'No se pudo obtener esa foto. Vuelve a intentarlo o elige otra.',
  },
  denied: {
    camera: {
      title: 'Sin acceso a la cámara',
      message:
        'Para hacer fotos, permite que Visitail use la cámara en los ajustes del teléfono. También puedes seguir sin foto.',
    },
    library: {
      title: 'Sin acceso a las fotos',
      message:
        'Para elegir fotos, permite el acceso a Visitail en los ajustes del teléfono. También puedes seguir sin foto.',
    },
  },
  deletion: {
    action: 'Eliminar foto',
    title: '¿Eliminar esta foto?',
    message: 'Se quitará de esta visita para siempre.',
  },
};
