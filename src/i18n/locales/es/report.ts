import type { StringTable } from '../en';

export const report: StringTable['report'] = {
  tasks: {
    fed: 'Comida',
    water: 'Agua fresca',
    walk: 'Paseo',
    litter: 'Arenero',
    play: 'Juego',
    urination: 'Pipí',
    defecation: 'Caca',
    meds: 'Medicinas',
    medication_given: 'Medicación dada',
  },
  attention: 'Requiere tu atención: lee la nota, por favor',
  attentionWithoutNote: 'Requiere tu atención: contáctame, por favor',
  given: 'Dosis dada',
  notGiven: 'Dosis no dada',
  manualTimes: 'Horario indicado por tu cuidador',
  manualEndTime: 'Hora de fin indicada por tu cuidador',
  visitCompleted: 'Visita realizada',
  since: 'Inicio: {{time}}',
  locationUnavailable: 'Ubicación no disponible',
  otherPets_one: '{{name}} y {{count}} más',
  otherPets_other: '{{name}} y {{count}} más',
};
