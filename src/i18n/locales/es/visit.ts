import type { StringTable } from '../en';

export const visit: StringTable['visit'] = {
  startRefusals: {
    stay_ended: 'Esta estancia ha terminado. Prolóngala para iniciar otra visita.',
    visit_limit_reached:
      'Una estancia admite hasta {{maxVisits}} visitas. Crea otra estancia para continuar.',
    stay_too_long:
      'Si empiezas hoy, la estancia superará los {{maxDays}} días. Revisa sus fechas y la del teléfono.',
    stay_not_found: 'Esta estancia ya no existe.',
  },
  findingLocation: 'Buscando la ubicación…',
  manualTimes: 'Indicado por ti',
  petNotes: 'Notas de las mascotas',
  finish: 'Terminar visita',
  overdue: {
    message: '¿Olvidaste terminarla?',
    action: 'Indicar la hora de fin',
  },
  tasks: {
    title: 'Tareas',
    repeat: 'Como la última vez',
    more: 'Más',
    moreTitle: 'Más tareas',
    customLabel: 'Tarea personalizada',
    customExample: 'Plantas regadas',
    customHint: 'Escríbela {{inLanguage}}. Se recordará para este cliente.',
    add: 'Añadir tarea',
    labelRequired: 'Escribe un nombre para la tarea.',
    limitReached: 'Una visita admite hasta {{max}} tareas personalizadas. Desmarca una primero.',
    labels: {
      fed: 'Comida',
      water: 'Agua',
      walk: 'Paseo',
      litter: 'Arenero',
      play: 'Juego',
      urination: 'Pipí',
      defecation: 'Caca',
      meds: 'Medicinas',
      medication_given: 'Medicación dada',
    },
  },
  medication: {
    title: 'Medicación',
    progress: '{{answered}} de {{total}}',
    lastGiven: 'Última dosis: {{time}}',
    lastGivenToday: 'Última dosis: hoy, {{time}}',
    neverGiven: 'Sin dosis anteriores registradas',
    answers: {
      given: 'Dada',
      not_given: 'No dada',
      not_due: 'No toca esta vez',
    },
    limitReached:
      'Una visita admite hasta {{max}} dosis. Marca que esta no toca y menciónala en la nota.',
    promptTitle: '¿Has dado la medicación?',
    promptSubtitle: 'El cliente ve las dosis dadas y las no dadas.',
  },
  note: {
    label: 'Nota',
    title: 'Nota para {{ownerName}}',
    placeholder: '¿Qué tal ha ido?',
    tooLong_one: 'A la nota le sobra {{count}} carácter. Acórtala para que quepa.',
    tooLong_other: 'A la nota le sobran {{count}} caracteres. Acórtala para que quepa.',
    shortenFirst: 'Primero acorta la nota a {{max}} caracteres.',
    allPhrases: 'Todas las frases',
    phrasesSubtitle: 'Se añaden a la nota {{inLanguage}}.',
  },
  attention: {
    label: 'Requiere tu atención',
    description: 'Avisa al cliente en el informe.',
    advice: 'Explícalo en la nota. Si es urgente, llama.',
    call: 'Llamar al cliente',
  },
  menu: {
    title: 'Esta visita',
    correctTimes: 'Corregir el horario',
  },
  removal: {
    in_progress: {
      action: 'Descartar visita',
      title: '¿Descartar esta visita?',
      success: 'Visita descartada',
    },
    finished: {
      action: 'Eliminar visita',
      title: '¿Eliminar esta visita?',
      success: 'Visita eliminada',
    },
    message: 'Sus tareas, dosis, fotos y nota se eliminarán para siempre.',
  },
  times: {
    addTitle: 'Visita pasada',
    add: 'Añadir visita',
    start: {
      date: 'Fecha de inicio',
      time: 'Hora de inicio',
    },
    end: {
      date: 'Fecha de fin',
      time: 'Hora de fin',
    },
    capturedStart: 'Inicio: {{time}}',
    capturedStartHint: 'Se registró en el momento y no se puede cambiar.',
    duration: 'Duración: {{duration}}',
    disclosure: 'El cliente verá que has indicado este horario a mano.',
    errors: {
      in_future: 'Ese momento aún no ha llegado.',
      end_before_start:
        'El fin es anterior al inicio. Si la visita pasó de medianoche, cambia la fecha de fin.',
      outside_stay: 'Elige un día de la estancia: {{dateRange}}.',
      overlap: 'Este horario coincide con otra visita de la estancia.',
    },
  },
};
